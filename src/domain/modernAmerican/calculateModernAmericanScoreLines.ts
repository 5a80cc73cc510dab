import { createScoreLine, excludeScoreLine, negateScoreLine, type ScoreLine } from '../scoreLine';
import type { ModernAmericanRuleSet } from './modernAmericanRules';
import { countModernAmericanCanastas, type ModernAmericanTeamHand } from './modernAmericanTeamHand';

function calculateThreeLine(
  field: 'redThrees' | 'blackThrees',
  teamHand: ModernAmericanTeamHand,
  { threes }: ModernAmericanRuleSet,
): ScoreLine {
  const pointsByCount = [0, threes.one, threes.two, threes.three, threes.four];
  const line = createScoreLine(field, pointsByCount[teamHand[field]] ?? 0);
  const canastaCount = countModernAmericanCanastas(teamHand);

  if (canastaCount === 0) return negateScoreLine(line, 'threesWithoutCanasta');
  if (canastaCount === 1) return excludeScoreLine(line, 'threesWithOneCanasta');
  return line;
}

function calculateMeldedLine(teamHand: ModernAmericanTeamHand): ScoreLine {
  const line = createScoreLine('meldedPoints', teamHand.meldedPoints);
  return countModernAmericanCanastas(teamHand) === 0 ? negateScoreLine(line, 'meldsWithoutCanasta') : line;
}

export function calculateModernAmericanScoreLines(
  teamHand: ModernAmericanTeamHand,
  rules: ModernAmericanRuleSet,
): ScoreLine[] {
  if (teamHand.specialHand !== null) {
    return [createScoreLine('specialHand', rules.specialHands[teamHand.specialHand])];
  }

  const wildCanastaBonuses = { none: 0, ...rules.wildCanastas };
  return [
    createScoreLine('naturalCanastas', rules.naturalCanasta, teamHand.naturalCanastas),
    createScoreLine('mixedCanastas', rules.mixedCanasta, teamHand.mixedCanastas),
    createScoreLine('sevensCanastas', rules.sevensCanasta, teamHand.sevensCanastas),
    createScoreLine('acesCanastas', rules.acesCanasta, teamHand.acesCanastas),
    createScoreLine('wildCanastas', wildCanastaBonuses[teamHand.wildCanastaType]),
    calculateThreeLine('redThrees', teamHand, rules),
    calculateThreeLine('blackThrees', teamHand, rules),
    createScoreLine('goingOut', teamHand.wentOut === 'no' ? 0 : rules.goOut),
    calculateMeldedLine(teamHand),
    createScoreLine('inHandPoints', -teamHand.inHandPoints),
    createScoreLine('incompleteSevens', teamHand.hasIncompleteSevens ? -rules.incompleteSevensPenalty : 0),
    createScoreLine('incompleteAces', teamHand.hasIncompleteAces ? -rules.incompleteAcesPenalty : 0),
    createScoreLine('incompleteWilds', teamHand.hasIncompleteWilds ? -rules.incompleteWildsPenalty : 0),
    createScoreLine('heldSets', -rules.heldSetPenalty, teamHand.heldSetCount),
    createScoreLine('adjustmentPoints', teamHand.adjustmentPoints),
  ];
}
