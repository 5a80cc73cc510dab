import { EMPTY_SHARED_TEAM_HAND, type SharedTeamHand } from '../sharedTeamHand';
import type { SpecialHand } from './modernAmericanRules';

export const SCORING_WILD_CANASTA_TYPES = ['mixed', 'allJokers', 'allTwos'] as const;

export const WILD_CANASTA_TYPES = ['none', ...SCORING_WILD_CANASTA_TYPES] as const;

type WildCanastaType = (typeof WILD_CANASTA_TYPES)[number];

export const MAX_HELD_SET_COUNT = 4;

export interface ModernAmericanTeamHand extends SharedTeamHand {
  sevensCanastas: number;
  acesCanastas: number;
  wildCanastaType: WildCanastaType;
  hasIncompleteSevens: boolean;
  hasIncompleteAces: boolean;
  hasIncompleteWilds: boolean;
  /** Sets of three or more sevens, or aces, in one player's hand. */
  heldSetCount: number;
  blackThrees: number;
  /** When set, replaces the score of every other field. */
  specialHand: SpecialHand | null;
}

export const EMPTY_MODERN_AMERICAN_TEAM_HAND: ModernAmericanTeamHand = {
  ...EMPTY_SHARED_TEAM_HAND,
  sevensCanastas: 0,
  acesCanastas: 0,
  wildCanastaType: 'none',
  hasIncompleteSevens: false,
  hasIncompleteAces: false,
  hasIncompleteWilds: false,
  heldSetCount: 0,
  blackThrees: 0,
  specialHand: null,
};

export function countModernAmericanCanastas(teamHand: ModernAmericanTeamHand): number {
  const wildCanastaCount = teamHand.wildCanastaType === 'none' ? 0 : 1;
  const specialCanastaCount = teamHand.sevensCanastas + teamHand.acesCanastas + wildCanastaCount;
  return teamHand.naturalCanastas + teamHand.mixedCanastas + specialCanastaCount;
}
