import type { CardCounts, CardPointsField } from './cardCounts';
import { findHand, type Game } from './game';
import { isDeepEqual } from './isDeepEqual';
import { mapPair, type Pair } from './pair';
import { createEmptyTeamHand, type TeamHand } from './teamHand';

/** A hand that is being entered or edited. Its values may be invalid. */
export interface HandDraft {
  gameId: string;
  /** `Game.updatedAt` when the draft was opened. A draft of an earlier game version is obsolete. */
  gameUpdatedAt: string;
  /** Saving upserts by this ID, so a draft cannot be counted twice. */
  handId: string;
  entries: Pair<TeamHand>;
  /** The Card Counter's counts, per team and field. */
  cardCounts: Pair<Partial<Record<CardPointsField, CardCounts>>>;
}

function getInitialEntries(game: Game, handId: string): Pair<TeamHand> {
  const emptyTeamHand = createEmptyTeamHand(game.rulesSnapshot);
  return findHand(game, handId)?.entries ?? mapPair(game.teams, () => emptyTeamHand);
}

/** Starts from the hand with `handId`, or from an empty hand when `game` has none. */
export function createHandDraft(game: Game, handId: string): HandDraft {
  return {
    gameId: game.id,
    gameUpdatedAt: game.updatedAt,
    handId,
    entries: getInitialEntries(game, handId),
    cardCounts: [{}, {}],
  };
}

export function hasDraftChanges(draft: HandDraft, game: Game): boolean {
  return !isDeepEqual(draft, createHandDraft(game, draft.handId));
}
