import { calculateClassicScoreLines } from './classic/calculateClassicScoreLines';
import { calculateModernAmericanScoreLines } from './modernAmerican/calculateModernAmericanScoreLines';
import type { RuleSet } from './ruleSet';
import type { ScoreLine } from './scoreLine';
import { requireClassicTeamHand, requireModernAmericanTeamHand, type TeamHand } from './teamHand';

/** Itemizes a team's hand. Omits lines worth 0 points, unless a `reason` explains the 0. */
export function calculateScoreLines(teamHand: TeamHand, rules: RuleSet): ScoreLine[] {
  const lines =
    rules.variant === 'classic'
      ? calculateClassicScoreLines(requireClassicTeamHand(teamHand), rules)
      : calculateModernAmericanScoreLines(requireModernAmericanTeamHand(teamHand), rules);
  return lines.filter((line) => line.points !== 0 || line.reason !== null);
}

export function calculateHandScore(teamHand: TeamHand, rules: RuleSet): number {
  return calculateScoreLines(teamHand, rules).reduce((score, line) => score + line.points, 0);
}
