import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchChromium } from './launchChromium';
import { runExpo } from './release/runExpo';
import { servePreview } from './servePreview';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../dev');

/** Exports and serves a production build of the browser preview, and calls `task` with Chromium and its URL. */
export async function runWithPreview(
  task: (browser: Browser, previewUrl: string) => Promise<void>,
): Promise<void> {
  const browser = await launchChromium();
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'canasta-preview-'));
  try {
    runExpo(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--output-dir', exportDirectory]);
    await task(browser, await servePreview(exportDirectory));
  } finally {
    await browser.close();
    rmSync(exportDirectory, { recursive: true });
  }
}
