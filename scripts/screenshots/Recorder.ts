import path from 'node:path';
import type { Page } from 'playwright-core';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/theme/colors';
import { findLayoutViolations } from './checks/findLayoutViolations';
import type { Configuration, Theme } from './configurations';
import { waitForStableLayout } from './waitForStableLayout';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const BACKGROUND_COLORS = { light: LIGHT_COLORS.background, dark: DARK_COLORS.background };

/** Writes the screenshots of one page and records its violations. */
export class Recorder {
  readonly violations: string[] = [];
  screenshotCount = 0;

  constructor(
    private readonly page: Page,
    private readonly configuration: Configuration,
    private readonly hasLongNames: boolean,
  ) {}

  getFilePath(name: string, theme: Theme = 'light'): string {
    const { language, device } = this.configuration;
    return path.join(OUTPUT_DIRECTORY, `${language}-${device}-${theme}`, `${name}.png`);
  }

  /** Checks the layout and writes one screenshot per theme. */
  async captureScreen(name: string): Promise<void> {
    await waitForStableLayout(this.page);
    const violations = await findLayoutViolations(this.page, this.hasLongNames);
    this.violations.push(...new Set(violations.map((violation) => `${name}: ${violation}`)));

    for (const theme of this.configuration.themes) {
      await this.setTheme(theme);
      await this.page.screenshot({ path: this.getFilePath(name, theme), animations: 'disabled' });
      this.screenshotCount += 1;
    }
  }

  /** The preview paints the body in the background colour once the app has rendered `theme`. */
  private async setTheme(theme: Theme): Promise<void> {
    await this.page.emulateMedia({ colorScheme: theme });
    await this.page.waitForFunction((expectedColor) => {
      const { style } = document.createElement('div');
      style.color = expectedColor;
      return document.body.style.backgroundColor === style.color;
    }, BACKGROUND_COLORS[theme]);
  }
}
