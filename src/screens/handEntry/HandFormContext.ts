import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { TeamIndex } from '../../domain/pair';
import { getNumericField, type NumericField, type TeamHandField } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import type { HandForm, HandFormState } from './createHandForm';

export const HandFormContext = createContext<HandForm | null>(null);

export function useHandForm(): HandForm {
  const form = use(HandFormContext);
  if (form === null) throw new Error('useHandForm requires a HandFormContext provider');
  return form;
}

export function useHandFormState<T>(selector: (state: HandFormState) => T): T {
  return useStore(useHandForm().store, selector);
}

export function useNumericField(teamIndex: TeamIndex, field: NumericField): number {
  return useHandFormState(({ draft }) => getNumericField(draft.entries[teamIndex], field));
}

export function useHasIssue(teamIndex: TeamIndex, fields: readonly TeamHandField[]): boolean {
  return useHandFormState(
    ({ issues }) =>
      issues?.some((issue) => issue.teamIndex === teamIndex && fields.includes(issue.field)) ?? false,
  );
}

/** Returns the accessible name of a control, such as "Aces, Red threes". */
export function useControlName(teamIndex: TeamIndex, field: string): string {
  return useI18n().t('controls.teamField', { team: useHandForm().game.teams[teamIndex].name, field });
}
