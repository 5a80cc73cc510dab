import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getNameKey, validateName } from '../../domain/validateName';
import { useI18n } from '../../i18n/I18nContext';
import type { ActionError } from '../../store/AppActions';
import { selectCurrentPlayers } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';

interface FormState {
  text: string;
  error: ActionError | null;
  /** Names whose write failed after the user had started typing the next one. */
  unsavedNames: readonly string[];
}

export interface AddPlayerForm extends FormState {
  changeText: (text: string) => void;
  submitText: () => void;
  retryName: (name: string) => void;
}

function omitUnsavedName(state: FormState, name: string): FormState {
  const unsavedNames = state.unsavedNames.filter((other) => getNameKey(other) !== getNameKey(name));
  return { ...state, unsavedNames };
}

/** Returns `name` to the field when the field is empty, so that newer text is never overwritten. */
function restoreFailedName(state: FormState, name: string, error: ActionError): FormState {
  if (state.text === '') return { ...state, text: name, error };
  // A name that passed validation on submit is invalid only when an earlier pending write has added it.
  if (error.code === 'invalidName') return state;
  return { ...state, unsavedNames: [...omitUnsavedName(state, name).unsavedNames, name] };
}

/** Clears the field before the write completes, so that the next name can be typed at once. */
export function useAddPlayerForm(): AddPlayerForm {
  const { t } = useI18n();
  const store = useAppStore();
  const [state, setState] = useState<FormState>({ text: '', error: null, unsavedNames: [] });

  async function saveName(name: string) {
    setState((current) => omitUnsavedName(current, name));
    const result = await store.actions.addPlayer(name);
    if (result.ok) AccessibilityInfo.announceForAccessibility(t('players.added', { name }));
    else setState((current) => restoreFailedName(current, name, result.error));
  }

  function changeText(text: string) {
    setState((current) => ({ ...current, text, error: null }));
  }

  function submitText() {
    const existingNames = selectCurrentPlayers(store.getState()).map((player) => player.name);
    const name = validateName(state.text, 'player', existingNames);
    if (!name.ok) {
      setState((current) => ({ ...current, error: { code: 'invalidName', issue: name.error } }));
      return;
    }
    changeText('');
    void saveName(name.value);
  }

  return { ...state, changeText, submitText, retryName: (name) => void saveName(name) };
}
