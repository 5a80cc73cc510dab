import type { FieldIssue, HandIssue } from '../handIssue';
import { TEAM_INDEXES, type Pair } from '../pair';
import type { ClassicRuleSet } from './classicRules';
import { countClassicCanastas, type ClassicTeamHand } from './classicTeamHand';

const FIELDS_REQUIRING_MELD = ['naturalCanastas', 'mixedCanastas', 'wildCanastas', 'meldedPoints'] as const;

function validateGoingOut(teamHand: ClassicTeamHand, rules: ClassicRuleSet): FieldIssue[] {
  if (teamHand.wentOut === 'no') {
    return teamHand.partnerHandPoints === 0
      ? []
      : [{ field: 'partnerHandPoints', code: 'partnerCardsWithoutOut' }];
  }

  const issues: FieldIssue[] = [];
  if (!teamHand.melded) issues.push({ field: 'wentOut', code: 'outWithoutMeld' });
  if (countClassicCanastas(teamHand) < rules.canastasToGoOut) {
    issues.push({ field: 'wentOut', code: 'outWithoutCanastas' });
  }
  if (teamHand.inHandPoints !== 0) issues.push({ field: 'inHandPoints', code: 'outWithCardsInHand' });
  return issues;
}

function validateTeamHand(teamHand: ClassicTeamHand, rules: ClassicRuleSet): FieldIssue[] {
  const issues = validateGoingOut(teamHand, rules);
  for (const field of FIELDS_REQUIRING_MELD) {
    if (!teamHand.melded && teamHand[field] !== 0) issues.push({ field, code: 'requiresMeld' });
  }
  if (rules.wildCanastaBonus === 0 && teamHand.wildCanastas !== 0) {
    issues.push({ field: 'wildCanastas', code: 'invalidValue' });
  }
  return issues;
}

export function validateClassicHand(entries: Pair<ClassicTeamHand>, rules: ClassicRuleSet): HandIssue[] {
  return TEAM_INDEXES.flatMap((teamIndex) =>
    validateTeamHand(entries[teamIndex], rules).map((issue) => ({ teamIndex, ...issue })),
  );
}
