import { calculateCardPoints, getDeckCardCounts } from './cardCounts';
import { TEAM_INDEXES, type Pair, type TeamIndex } from './pair';
import type { RuleSet } from './ruleSet';
import { getSpecialHand, isClassicTeamHand, type TeamHand } from './teamHand';

const CANASTA_CARD_COUNT = 7;

/** A hand that the deck cannot produce. It does not block saving. */
export type HandWarning =
  | { code: 'meldedBelowCanastas'; teamIndex: TeamIndex; minimumPoints: number }
  | { code: 'aboveDeckTotal'; deckPoints: number };

/** Returns the lowest card value that the canastas of `teamHand` can have. */
function calculateMinimumMeldedPoints(teamHand: TeamHand, rules: RuleSet): number {
  const naturalCardPoints = Math.min(rules.lowCard, rules.highCard, rules.twoAce);
  const wildCardPoints = Math.min(rules.twoAce, rules.joker);
  const ordinaryPoints =
    teamHand.naturalCanastas * CANASTA_CARD_COUNT * naturalCardPoints +
    teamHand.mixedCanastas * ((CANASTA_CARD_COUNT - 1) * naturalCardPoints + wildCardPoints);

  if (isClassicTeamHand(teamHand)) {
    return ordinaryPoints + teamHand.wildCanastas * CANASTA_CARD_COUNT * wildCardPoints;
  }
  const specialCardPoints =
    teamHand.sevensCanastas * rules.lowCard +
    teamHand.acesCanastas * rules.twoAce +
    (teamHand.wildCanastaType === 'none' ? 0 : wildCardPoints);
  return ordinaryPoints + CANASTA_CARD_COUNT * specialCardPoints;
}

function sumCardPoints(teamHand: TeamHand): number {
  const partnerHandPoints = isClassicTeamHand(teamHand) ? teamHand.partnerHandPoints : 0;
  return teamHand.meldedPoints + teamHand.inHandPoints + partnerHandPoints;
}

function calculateDeckPoints(rules: RuleSet): number {
  const deck = getDeckCardCounts(rules);
  return Math.max(
    calculateCardPoints(deck, 'meldedPoints', rules),
    calculateCardPoints(deck, 'inHandPoints', rules),
  );
}

export function getHandWarnings(entries: Pair<TeamHand>, rules: RuleSet): HandWarning[] {
  const warnings: HandWarning[] = [];
  for (const teamIndex of TEAM_INDEXES) {
    const teamHand = entries[teamIndex];
    const minimumPoints = calculateMinimumMeldedPoints(teamHand, rules);
    if (getSpecialHand(teamHand) === null && teamHand.meldedPoints < minimumPoints) {
      warnings.push({ code: 'meldedBelowCanastas', teamIndex, minimumPoints });
    }
  }

  const deckPoints = calculateDeckPoints(rules);
  if (sumCardPoints(entries[0]) + sumCardPoints(entries[1]) > deckPoints) {
    warnings.push({ code: 'aboveDeckTotal', deckPoints });
  }
  return warnings;
}
