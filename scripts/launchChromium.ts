import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    (path) => path !== null,
  );
  if (executablePath === undefined) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH, or add one of ${EXECUTABLE_NAMES.join(', ')} to PATH`,
    );
  }
  return executablePath;
}

/** Launches the headless Chromium at `CHROMIUM_PATH`, or else the one on `PATH`. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
}
