import type { CardPointsField } from '../../domain/cardCounts';
import { TEAM_INDEXES, type Pair, type TeamIndex } from '../../domain/pair';
import { isClassicTeamHand, type TeamHand } from '../../domain/teamHand';

export interface PointsFieldId {
  teamIndex: TeamIndex;
  field: CardPointsField;
}

const FIELD_ORDER: PointsFieldId[] = (['meldedPoints', 'inHandPoints', 'partnerHandPoints'] as const).flatMap(
  (field) => TEAM_INDEXES.map((teamIndex) => ({ teamIndex, field })),
);

export function isSameField(first: PointsFieldId, second: PointsFieldId): boolean {
  return first.teamIndex === second.teamIndex && first.field === second.field;
}

/** In Classic, the team that went out enters its held cards as `partnerHandPoints`. */
export function hasPartnerField(teamHand: TeamHand): boolean {
  return isClassicTeamHand(teamHand) && teamHand.wentOut !== 'no';
}

function isInNextOrder({ teamIndex, field }: PointsFieldId, entries: Pair<TeamHand>): boolean {
  const heldCardsField = hasPartnerField(entries[teamIndex]) ? 'partnerHandPoints' : 'inHandPoints';
  return field === 'meldedPoints' || field === heldCardsField;
}

/** Returns the field that the keypad's Next key focuses, or undefined after the last one. */
export function findNextField(current: PointsFieldId, entries: Pair<TeamHand>): PointsFieldId | undefined {
  const currentIndex = FIELD_ORDER.findIndex((fieldId) => isSameField(fieldId, current));
  return FIELD_ORDER.slice(currentIndex + 1).find((fieldId) => isInNextOrder(fieldId, entries));
}
