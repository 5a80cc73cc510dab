import { format } from 'node:util';
import type { Browser } from 'playwright-core';
import { openPage } from '../openPage';
import { collectPageErrors } from './collectPageErrors';
import { findLayoutViolations } from './findLayoutViolations';
import { findScrollViolations } from './findScrollViolations';

const NARROW_TEXT = '<div dir="auto" style="width: 20px; %s">Canasta</div>';

/** The start of a violation message, and markup that must cause it when it precedes a button. */
const DEFECTS = [
  ['Page error', '<script>throw new Error("defect")</script>'],
  ['Console error', '<script>console.error("defect")</script>'],
  ['Content wider than the screen', '<div style="width: 400px; height: 10px"></div>'],
  ['Text overflows its container', format(NARROW_TEXT, '')],
  ['Text overflows its container', '<div style="height: 5px"><div dir="auto">Canasta</div></div>'],
  ['Text is truncated', format(NARROW_TEXT, 'overflow: hidden; text-overflow: ellipsis')],
  ['Word is broken across lines', format(NARROW_TEXT, 'overflow-wrap: break-word')],
  ['Control needs a scroll', '<div style="height: 844px"></div>'],
  ['Control needs a scroll', '<div style="position: fixed; inset: 0"></div>'],
] as const;

/** Throws unless each check reports a page that has its defect. */
export async function verifyChecks(browser: Browser): Promise<void> {
  const page = await openPage(browser, { language: 'en', device: 'phone' });
  const pageErrors = collectPageErrors(page);
  for (const [expectedMessage, markup] of DEFECTS) {
    await page.goto(`data:text/html,${encodeURIComponent(`<!doctype html>${markup}<button>Save</button>`)}`);
    const violations = [
      ...(await findLayoutViolations(page, false)),
      ...(await findScrollViolations(page.getByRole('button'))),
      ...pageErrors.splice(0),
    ];
    if (!violations.some((violation) => violation.startsWith(expectedMessage))) {
      throw new Error(`Check missed a defect: expectedMessage="${expectedMessage}", markup=${markup}`);
    }
  }
  await page.close();
}
