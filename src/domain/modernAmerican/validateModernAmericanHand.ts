import { createIssuesForBothTeams, type FieldIssue, type HandIssue } from '../handIssue';
import { TEAM_INDEXES, type Pair } from '../pair';
import { THREES_PER_COLOR } from '../sharedTeamHand';
import type { ModernAmericanRuleSet } from './modernAmericanRules';
import { countModernAmericanCanastas, type ModernAmericanTeamHand } from './modernAmericanTeamHand';

function validateGoingOut(
  teamHand: ModernAmericanTeamHand,
  rules: ModernAmericanRuleSet,
  isEndedBySpecialHand: boolean,
): FieldIssue[] {
  if (teamHand.wentOut === 'no') return [];
  if (isEndedBySpecialHand) return [{ field: 'wentOut', code: 'outWithSpecialHand' }];

  const issues: FieldIssue[] = [];
  if (countModernAmericanCanastas(teamHand) < rules.canastasToGoOut) {
    issues.push({ field: 'wentOut', code: 'outWithoutCanastas' });
  }
  if (teamHand.hasIncompleteSevens || teamHand.hasIncompleteAces || teamHand.hasIncompleteWilds) {
    issues.push({ field: 'wentOut', code: 'outWithIncompleteMeld' });
  }
  return issues;
}

function validateSpecialMelds(teamHand: ModernAmericanTeamHand): FieldIssue[] {
  const specialMelds = [
    { field: 'hasIncompleteSevens', isComplete: teamHand.sevensCanastas > 0 },
    { field: 'hasIncompleteAces', isComplete: teamHand.acesCanastas > 0 },
    { field: 'hasIncompleteWilds', isComplete: teamHand.wildCanastaType !== 'none' },
  ] as const;
  return specialMelds
    .filter(({ field, isComplete }) => isComplete && teamHand[field])
    .map(({ field }) => ({ field, code: 'completeAndIncomplete' }));
}

export function validateModernAmericanHand(
  entries: Pair<ModernAmericanTeamHand>,
  rules: ModernAmericanRuleSet,
): HandIssue[] {
  const specialHandCount = entries.filter((teamHand) => teamHand.specialHand !== null).length;
  const issues = TEAM_INDEXES.flatMap((teamIndex): HandIssue[] => {
    const teamHand = entries[teamIndex];
    const teamIssues = [
      ...validateGoingOut(teamHand, rules, specialHandCount > 0),
      ...validateSpecialMelds(teamHand),
    ];
    return teamIssues.map((issue) => ({ teamIndex, ...issue }));
  });

  if (entries[0].blackThrees + entries[1].blackThrees > THREES_PER_COLOR) {
    issues.push(...createIssuesForBothTeams('blackThrees', 'tooManyThrees'));
  }
  if (specialHandCount === 2) issues.push(...createIssuesForBothTeams('specialHand', 'twoSpecialHands'));
  return issues;
}
