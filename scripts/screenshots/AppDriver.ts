import type { Download, Locator, Page } from 'playwright-core';
import { findScrollViolations } from './checks/findScrollViolations';
import { createNamePattern } from './createNamePattern';
import type { Recorder } from './Recorder';
import { waitForStableLayout } from './waitForStableLayout';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' | 'textbox';

/** Excludes the content of a screen that another screen or a sheet covers. */
const UNCOVERED_SELECTOR = ':not([aria-hidden="true"] *)';

/** Operates the preview by role and accessible name. A name may contain `ANY`; the first match is used. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly recorder: Recorder,
    private readonly forbidsScrolling: boolean,
  ) {}

  async tapControl(name: string, role: Role = 'button'): Promise<void> {
    if (this.forbidsScrolling) await this.checkNoScroll(name, role);
    await this.findControl(name, role).click();
  }

  async tapButtons(...names: string[]): Promise<void> {
    for (const name of names) await this.tapControl(name);
  }

  async tapDialogButton(name: string): Promise<void> {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: createNamePattern(name) })
      .click();
  }

  /** Holds the button until a dialog opens. */
  async longPressButton(name: string): Promise<void> {
    await this.findControl(name, 'button').hover();
    await this.page.mouse.down();
    await this.page.getByRole('alertdialog').waitFor();
    await this.page.mouse.up();
  }

  async fillText(name: string, text: string): Promise<void> {
    await this.findControl(name, 'textbox').fill(text);
  }

  /** Types into the focused field and presses Return. */
  async submitText(text: string): Promise<void> {
    await this.page.locator('input:focus').fill(text);
    await this.page.keyboard.press('Enter');
  }

  async pickFile(buttonName: string, text: string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapControl(buttonName)]);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  /** Resolves to the file that the button shares. */
  async shareFile(buttonName: string): Promise<Download> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapControl(buttonName)]);
    return download;
  }

  /** Writes the PNG that the button shares beside the screenshots. */
  async captureSharedImage(name: string, buttonName: string): Promise<void> {
    const download = await this.shareFile(buttonName);
    await download.saveAs(this.recorder.getFilePath(name));
  }

  /** Waits for a visible element that has `text` as its content or accessible name. */
  async waitForText(text: string): Promise<void> {
    const pattern = createNamePattern(text);
    await this.page
      .getByText(pattern)
      .or(this.page.getByLabel(pattern))
      .and(this.page.locator(UNCOVERED_SELECTOR))
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  /** `expectedText` identifies the state, so a screenshot cannot show the previous one. */
  async captureScreen(name: string, expectedText: string): Promise<void> {
    await this.waitForText(expectedText);
    await this.recorder.captureScreen(name);
  }

  /** Scrolls the current screen to its end and captures it. */
  async captureScreenEnd(name: string): Promise<void> {
    await this.page.locator(UNCOVERED_SELECTOR).evaluateAll((elements) => {
      for (const element of elements) {
        if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
      }
    });
    await this.recorder.captureScreen(name);
  }

  /** Records a violation when the control is not completely on the screen. */
  async checkNoScroll(name: string, role: Role = 'button'): Promise<void> {
    const control = this.findControl(name, role);
    await control.waitFor();
    await waitForStableLayout(this.page);
    this.recorder.violations.push(...(await findScrollViolations(control)));
  }

  private findControl(name: string, role: Role): Locator {
    return this.page.getByRole(role, { name: createNamePattern(name) }).first();
  }
}
