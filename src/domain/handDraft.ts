import type { CardCounts, CardPointsField } from './cardCounts';
import type { ClassicTeamHand } from './classic/classicTeamHand';
import type { ModernAmericanTeamHand } from './modernAmerican/modernAmericanTeamHand';
import { findHand, type Game } from './game';
import { isDeepEqual } from './isDeepEqual';
import { mapPair, replacePairItem, type Pair, type TeamIndex } from './pair';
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

export type TeamHandChanges = Partial<ClassicTeamHand & ModernAmericanTeamHand>;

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

export function isEmptyNewHand(draft: HandDraft, game: Game): boolean {
  return !findHand(game, draft.handId) && isDeepEqual(draft.entries, getInitialEntries(game, draft.handId));
}

export function changeDraftEntry(
  draft: HandDraft,
  teamIndex: TeamIndex,
  changes: TeamHandChanges,
): HandDraft {
  return {
    ...draft,
    entries: replacePairItem(draft.entries, teamIndex, { ...draft.entries[teamIndex], ...changes }),
  };
}

export function setDraftCardCounts(
  draft: HandDraft,
  teamIndex: TeamIndex,
  field: CardPointsField,
  counts: CardCounts,
): HandDraft {
  const teamCounts = { ...draft.cardCounts[teamIndex], [field]: counts };
  return { ...draft, cardCounts: replacePairItem(draft.cardCounts, teamIndex, teamCounts) };
}
