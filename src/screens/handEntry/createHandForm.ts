import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Game } from '../../domain/game';
import { validateHandInGame } from '../../domain/gameTransitions';
import { changeDraftEntry, type HandDraft, type TeamHandChanges } from '../../domain/handDraft';
import type { HandIssue } from '../../domain/handIssue';
import type { TeamIndex } from '../../domain/pair';
import { getNumericField, type TeamHand, type TeamHandField } from '../../domain/teamHand';
import type { AppStore } from '../../store/createAppStore';
import {
  applyKey,
  createNumberInput,
  getInputValue,
  type KeypadKey,
  type NumberInput,
} from '../../ui/keypad/numberInput';
import { findNextField, hasPartnerField, type PointsFieldId } from './fieldOrder';
import { selectDraft } from '../../store/selectors';

const MAX_DIGIT_COUNT = 4;

interface Focus extends PointsFieldId {
  input: NumberInput;
}

export interface HandFormState {
  /** The store's draft. It outlives a save or discard, so the exit transition shows the same values. */
  draft: HandDraft;
  /** The field that the keypad types into; null while the keypad is hidden. */
  focus: Focus | null;
  /** Null until the first Save, then updated with every change. */
  issues: HandIssue[] | null;
  /** Counts the rejected saves, so that each one announces the errors again. */
  rejectionCount: number;
  /** The topmost row with one of these fields is scrolled into view. */
  revealedFields: readonly TeamHandField[];
}

/** The state of Hand Entry. Each control subscribes to its own part, so a key press renders few of them. */
export interface HandForm {
  game: Game;
  store: StoreApi<HandFormState>;
  /** Follows the draft in the app store, which sheets also change. Returns the function that unsubscribes. */
  subscribeToDraft: () => () => void;
  getEntry: (teamIndex: TeamIndex) => TeamHand;
  changeEntry: (teamIndex: TeamIndex, changes: TeamHandChanges) => void;
  focusField: (fieldId: PointsFieldId) => void;
  focusNextField: () => void;
  hideKeypad: () => void;
  pressKey: (key: KeypadKey) => void;
  showIssues: (issues: HandIssue[]) => void;
}

function createFocus({ teamIndex, field }: PointsFieldId, draft: HandDraft): Focus {
  return { teamIndex, field, input: createNumberInput(getNumericField(draft.entries[teamIndex], field)) };
}

/** Returns `focus` adapted to a `draft` in which its field may have been changed or hidden by another control. */
function reconcileFocus(focus: Focus | null, draft: HandDraft): Focus | null {
  if (focus === null) return null;
  const entry = draft.entries[focus.teamIndex];
  if (focus.field === 'partnerHandPoints' && !hasPartnerField(entry)) return null;
  return getInputValue(focus.input) === getNumericField(entry, focus.field)
    ? focus
    : createFocus(focus, draft);
}

function hasAdjustmentChanged(previous: HandDraft, next: HandDraft): boolean {
  return next.entries.some(
    (entry, index) => entry.adjustmentPoints !== previous.entries[index]?.adjustmentPoints,
  );
}

const NO_FIELDS: readonly TeamHandField[] = [];

export function createHandForm(appStore: AppStore, game: Game): HandForm {
  const store = createStore<HandFormState>(() => ({
    draft: selectDraft(appStore.getState(), game.id),
    focus: null,
    issues: null,
    rejectionCount: 0,
    revealedFields: NO_FIELDS,
  }));

  function applyDraft(draft: HandDraft | undefined) {
    const state = store.getState();
    if (!draft || draft === state.draft) return;
    store.setState({
      draft,
      focus: reconcileFocus(state.focus, draft),
      issues: state.issues && validateHandInGame(game, draft.handId, draft.entries),
      revealedFields: hasAdjustmentChanged(state.draft, draft) ? ['adjustmentPoints'] : NO_FIELDS,
    });
  }

  function changeEntry(teamIndex: TeamIndex, changes: TeamHandChanges) {
    appStore.actions.updateDraft(game.id, (draft) => changeDraftEntry(draft, teamIndex, changes));
  }

  function focusField(fieldId: PointsFieldId) {
    store.setState(({ draft }) => ({ focus: createFocus(fieldId, draft), revealedFields: [fieldId.field] }));
  }

  function hideKeypad() {
    store.setState({ focus: null, revealedFields: NO_FIELDS });
  }

  return {
    game,
    store,
    changeEntry,
    focusField,
    hideKeypad,
    subscribeToDraft: () => appStore.subscribe((state) => applyDraft(state.draftsByGameId[game.id])),
    getEntry: (teamIndex) => store.getState().draft.entries[teamIndex],
    showIssues: (issues) =>
      store.setState(({ rejectionCount }) => ({
        issues,
        rejectionCount: rejectionCount + 1,
        focus: null,
        revealedFields: issues.map((issue) => issue.field),
      })),

    focusNextField() {
      const { focus, draft } = store.getState();
      const nextField = focus && findNextField(focus, draft.entries);
      if (nextField) focusField(nextField);
      else hideKeypad();
    },

    pressKey(key) {
      const { focus } = store.getState();
      if (!focus) return;
      const input = applyKey(focus.input, key, MAX_DIGIT_COUNT);
      store.setState({ focus: { ...focus, input } });
      changeEntry(focus.teamIndex, { [focus.field]: getInputValue(input) });
    },
  };
}
