import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import type { Browser } from 'playwright-core';
import { runWithPreview } from '../runWithPreview';
import { verifyChecks } from './checks/verifyChecks';
import { listJobs, type Job } from './listJobs';
import { OUTPUT_DIRECTORY } from './Recorder';
import { runScenario } from './runScenario';

const MAX_PAGE_COUNT = 4;

async function runJobs(browser: Browser, previewUrl: string, jobs: Job[]): Promise<void> {
  const pendingJobs = jobs.values();
  let screenshotCount = 0;
  let violationCount = 0;

  async function runPendingJobs(): Promise<void> {
    for (const { name, scenario, configuration } of pendingJobs) {
      const result = await runScenario(browser, previewUrl, scenario, configuration);
      screenshotCount += result.screenshotCount;
      violationCount += result.violations.length;
      console.log(`${result.violations.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
      for (const violation of result.violations) console.log(`       ${violation}`);
    }
  }

  const pageCount = Math.min(availableParallelism() + 1, MAX_PAGE_COUNT);
  await Promise.all(Array.from({ length: pageCount }, runPendingJobs));
  console.log(`${screenshotCount} screenshots in ${OUTPUT_DIRECTORY}, ${violationCount} violations`);
  if (violationCount > 0) process.exitCode = 1;
}

/** `filter` is a regular expression for job names, such as `^pro-` or `de-small`. */
async function takeScreenshots(filter: string | undefined): Promise<void> {
  const jobs = listJobs().filter(({ name }) => new RegExp(filter ?? '').test(name));
  if (jobs.length === 0) throw new Error(`No job name matches: filter=${String(filter)}`);
  if (filter === undefined) rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  await runWithPreview(async (browser, previewUrl) => {
    await verifyChecks(browser);
    await runJobs(browser, previewUrl, jobs);
  });
}

void takeScreenshots(process.argv[2]);
