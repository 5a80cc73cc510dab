import { validateClassicHand } from './classic/validateClassicHand';
import { createIssuesForBothTeams, type HandIssue, type HandIssueCode } from './handIssue';
import { validateModernAmericanHand } from './modernAmerican/validateModernAmericanHand';
import { mapPair, TEAM_INDEXES, type Pair, type TeamIndex } from './pair';
import type { RuleSet } from './ruleSet';
import { THREES_PER_COLOR } from './sharedTeamHand';
import { STRICT_PREFERENCES } from './strictPreferences';
import {
  requireClassicTeamHand,
  requireModernAmericanTeamHand,
  type TeamHand,
  type TeamHandField,
} from './teamHand';
import { TEAM_HAND_SCHEMAS } from './teamHandSchemas';

const ISSUE_CODES_BY_JOI_TYPE: Record<string, HandIssueCode> = {
  'number.integer': 'notWholeNumber',
  'number.min': 'outOfRange',
  'number.max': 'outOfRange',
  'number.multiple': 'notMultipleOfFive',
};

/** Returns the first type or range error of each field. */
function validateFieldValues(teamHand: TeamHand, teamIndex: TeamIndex, rules: RuleSet): HandIssue[] {
  const details =
    TEAM_HAND_SCHEMAS[rules.variant].validate(teamHand, STRICT_PREFERENCES).error?.details ?? [];
  const issues = details.map((detail) => ({
    teamIndex,
    field: detail.path[0] as TeamHandField,
    code: ISSUE_CODES_BY_JOI_TYPE[detail.type] ?? 'invalidValue',
  }));
  return issues.filter((issue) => issue === issues.find(({ field }) => field === issue.field));
}

function validateSharedRules(entries: Pair<TeamHand>): HandIssue[] {
  const issues: HandIssue[] = [];
  if (entries.every((teamHand) => teamHand.wentOut !== 'no')) {
    issues.push(...createIssuesForBothTeams('wentOut', 'bothTeamsOut'));
  }
  if (entries[0].redThrees + entries[1].redThrees > THREES_PER_COLOR) {
    issues.push(...createIssuesForBothTeams('redThrees', 'tooManyThrees'));
  }
  return issues;
}

/** Returns every error of a hand; empty when it is valid. Throws if `entries` has the other variant's fields. */
export function validateHand(entries: Pair<TeamHand>, rules: RuleSet): HandIssue[] {
  const variantIssues =
    rules.variant === 'classic'
      ? validateClassicHand(mapPair(entries, requireClassicTeamHand), rules)
      : validateModernAmericanHand(mapPair(entries, requireModernAmericanTeamHand), rules);

  return [
    ...TEAM_INDEXES.flatMap((teamIndex) => validateFieldValues(entries[teamIndex], teamIndex, rules)),
    ...validateSharedRules(entries),
    ...variantIssues,
  ];
}
