import { CONFIGURATIONS_BY_COVERAGE, type Configuration } from './configurations';
import type { Scenario } from './Scenario';
import { COUNTED_TASK_SCENARIOS } from './scenarios/countedTaskScenarios';
import { EXTREME_SCENARIOS } from './scenarios/extremeScenarios';
import { FAILURE_SCENARIOS } from './scenarios/failureScenarios';
import { GAME_SCENARIOS } from './scenarios/gameScenarios';
import { HAND_SCENARIOS } from './scenarios/handScenarios';
import { MAIN_SCENARIOS } from './scenarios/mainScenarios';
import { MODERN_AMERICAN_SCENARIOS } from './scenarios/modernAmericanScenarios';
import { PLAYER_SCENARIOS } from './scenarios/playerScenarios';
import { PRO_SCENARIOS } from './scenarios/proScenarios';
import { RESTORE_SCENARIOS } from './scenarios/restoreScenarios';

const SCENARIOS = [
  ...MAIN_SCENARIOS,
  ...EXTREME_SCENARIOS,
  ...MODERN_AMERICAN_SCENARIOS,
  ...COUNTED_TASK_SCENARIOS,
  ...GAME_SCENARIOS,
  ...HAND_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...PRO_SCENARIOS,
  ...RESTORE_SCENARIOS,
  ...FAILURE_SCENARIOS,
];

export interface Job {
  /** The scenario, language and device, such as `main-game/de-small`. */
  name: string;
  scenario: Scenario;
  configuration: Configuration;
}

export function listJobs(): Job[] {
  return SCENARIOS.flatMap((scenario) =>
    CONFIGURATIONS_BY_COVERAGE[scenario.coverage ?? 'reference'].map((configuration) => ({
      name: `${scenario.name}/${configuration.language}-${configuration.device}`,
      scenario,
      configuration,
    })),
  );
}
