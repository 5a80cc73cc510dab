import type { Browser } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import { AppDriver } from './AppDriver';
import { collectPageErrors } from './checks/collectPageErrors';
import type { Configuration } from './configurations';
import { openPage } from './openPage';
import { Recorder } from './Recorder';
import type { Scenario } from './Scenario';

export interface ScenarioResult {
  screenshotCount: number;
  violations: string[];
}

/** A step that fails is reported as a violation, with a screenshot named `failed-<scenario>`. */
export async function runScenario(
  browser: Browser,
  previewUrl: string,
  scenario: Scenario,
  configuration: Configuration,
): Promise<ScenarioResult> {
  const { language } = configuration;
  const { t } = createI18n({ language, formatLocale: language });
  const page = await openPage(browser, configuration);
  const pageErrors = collectPageErrors(page);
  const recorder = new Recorder(page, configuration, scenario.options.data === 'extreme');

  try {
    await page.goto(`${previewUrl}?${new URLSearchParams({ ...scenario.options, language })}`);
    await scenario.run(new AppDriver(page, recorder, scenario.forbidsScrolling ?? false), t);
  } catch (error) {
    recorder.violations.push(`Step failed: ${String(error)}`);
    await page.screenshot({ path: recorder.getFilePath(`failed-${scenario.name}`) });
  }
  await page.close();

  const unexpectedErrors = pageErrors.filter((message) => !scenario.expectedError?.test(message));
  return {
    screenshotCount: recorder.screenshotCount,
    violations: [...recorder.violations, ...unexpectedErrors],
  };
}
