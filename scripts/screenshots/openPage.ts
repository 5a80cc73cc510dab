import type { Browser, Page } from 'playwright-core';
import type { Configuration } from './configurations';
import { DEVICES } from './devices';

const CURRENT_TIME = '2026-10-15T20:30:00Z';
const TIMEOUT_MS = 30_000;

/** Opens a blank page with the device's size and insets, a fixed clock and reduced motion. */
export async function openPage(
  browser: Browser,
  { language, device }: Omit<Configuration, 'themes'>,
): Promise<Page> {
  const { insets, ...screen } = DEVICES[device];
  const page = await browser.newPage({
    ...screen,
    locale: language,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  await page.clock.setFixedTime(CURRENT_TIME);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}
