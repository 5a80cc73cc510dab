import Joi from 'joi';
import { getDealerSeat } from './dealer';
import type { Game, GameSetup } from './game';
import { TEAM_INDEXES, type TeamIndex } from './pair';
import type { RuleSet } from './ruleSet';
import { POINT_STEP } from './sharedTeamHand';
import { STRICT_PREFERENCES } from './strictPreferences';
import { validateName, type NameIssue } from './validateName';

export const MIN_STARTING_TOTAL = -50000;

const STARTING_TOTAL_SCHEMA = Joi.number().multiple(POINT_STEP).min(MIN_STARTING_TOTAL);

export type SetupIssue =
  | { field: 'teamName'; teamIndex: TeamIndex; nameIssue: NameIssue }
  | { field: 'startingTotal'; teamIndex: TeamIndex }
  | { field: 'players' }
  | { field: 'firstDealerSeat' };

function isValidStartingTotal(total: number, rules: RuleSet): boolean {
  return (
    STARTING_TOTAL_SCHEMA.validate(total, STRICT_PREFERENCES).error === undefined && total < rules.target
  );
}

/** Returns every error of `setup`; empty when it is valid. `groupPlayerIds` are the players it may use. */
export function validateGameSetup(
  setup: GameSetup,
  rules: RuleSet,
  groupPlayerIds: readonly string[],
): SetupIssue[] {
  const issues: SetupIssue[] = [];
  for (const teamIndex of TEAM_INDEXES) {
    const precedingNames = setup.teams.slice(0, teamIndex).map((team) => team.name);
    const name = validateName(setup.teams[teamIndex].name, 'team', precedingNames);
    if (!name.ok) issues.push({ field: 'teamName', teamIndex, nameIssue: name.error });
    if (!isValidStartingTotal(setup.startingTotals[teamIndex], rules)) {
      issues.push({ field: 'startingTotal', teamIndex });
    }
  }

  const playerIds = setup.teams.flatMap((team) => team.playerIds);
  const areDistinct = new Set(playerIds).size === playerIds.length;
  if (!areDistinct || !playerIds.every((playerId) => groupPlayerIds.includes(playerId))) {
    issues.push({ field: 'players' });
  }
  if (![0, 1, 2, 3].includes(setup.firstDealerSeat)) issues.push({ field: 'firstDealerSeat' });
  return issues;
}

/** Keeps the teams of `game` and continues its dealer rotation. */
export function createRematchSetup(game: Game): GameSetup {
  return {
    teams: game.teams,
    firstDealerSeat: getDealerSeat(game, game.hands.length),
    startingTotals: [0, 0],
  };
}
