import { createScoreLine, negateScoreLine, type ScoreLine } from '../scoreLine';
import { THREES_PER_COLOR } from '../sharedTeamHand';
import type { ClassicRuleSet } from './classicRules';
import { countClassicCanastas, type ClassicTeamHand } from './classicTeamHand';

function calculateRedThreeLine(teamHand: ClassicTeamHand, rules: ClassicRuleSet): ScoreLine {
  const line =
    teamHand.redThrees === THREES_PER_COLOR
      ? createScoreLine('redThrees', rules.allFourRedThrees)
      : createScoreLine('redThrees', rules.redThree, teamHand.redThrees);

  if (!teamHand.melded) return negateScoreLine(line, 'threesWithoutMeld');
  if (rules.redThreesRequireCanasta && countClassicCanastas(teamHand) === 0) {
    return negateScoreLine(line, 'threesWithoutCanasta');
  }
  return line;
}

export function calculateClassicScoreLines(teamHand: ClassicTeamHand, rules: ClassicRuleSet): ScoreLine[] {
  const goingOutBonuses = { no: 0, out: rules.goOut, concealed: rules.goOutConcealed };
  return [
    createScoreLine('naturalCanastas', rules.naturalCanasta, teamHand.naturalCanastas),
    createScoreLine('mixedCanastas', rules.mixedCanasta, teamHand.mixedCanastas),
    createScoreLine('wildCanastas', rules.wildCanastaBonus, teamHand.wildCanastas),
    calculateRedThreeLine(teamHand, rules),
    createScoreLine('goingOut', goingOutBonuses[teamHand.wentOut]),
    createScoreLine('meldedPoints', teamHand.meldedPoints),
    createScoreLine('inHandPoints', -teamHand.inHandPoints),
    createScoreLine('partnerHandPoints', -teamHand.partnerHandPoints),
    createScoreLine('adjustmentPoints', teamHand.adjustmentPoints),
  ];
}
