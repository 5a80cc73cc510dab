import type { TeamIndex } from './pair';
import type { TeamHandField } from './teamHand';

export type HandIssueCode =
  | 'invalidValue'
  | 'notWholeNumber'
  | 'outOfRange'
  | 'notMultipleOfFive'
  | 'bothTeamsOut'
  | 'outWithoutCanastas'
  | 'outWithoutMeld'
  | 'outWithCardsInHand'
  | 'partnerCardsWithoutOut'
  | 'requiresMeld'
  | 'tooManyThrees'
  | 'outWithIncompleteMeld'
  | 'completeAndIncomplete'
  | 'twoSpecialHands'
  | 'outWithSpecialHand'
  | 'dreamHandNotLast';

export interface FieldIssue {
  field: TeamHandField;
  code: HandIssueCode;
}

/** A validation error that blocks saving a hand. */
export interface HandIssue extends FieldIssue {
  teamIndex: TeamIndex;
}

export function createIssuesForBothTeams(field: TeamHandField, code: HandIssueCode): HandIssue[] {
  return [
    { teamIndex: 0, field, code },
    { teamIndex: 1, field, code },
  ];
}
