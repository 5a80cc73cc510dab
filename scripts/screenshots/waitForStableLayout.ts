import type { Page } from 'playwright-core';

/** Resolves when the images are decoded and no element has moved for two consecutive frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await Promise.all([...document.images].map((image) => image.decode()));
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 2) {
      await new Promise(requestAnimationFrame);
      // An activity indicator rotates forever.
      const elements = document.querySelectorAll('div:not([role="progressbar"] *)');
      const layout = Array.from(elements, (element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x, y, width, height];
      }).join();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}
