import type { Page } from 'playwright-core';

const MAX_FRAME_COUNT = 600;

/** Resolves when the images are decoded, and for two consecutive frames nothing moved or was shielded. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (maxFrameCount) => {
    await Promise.all([...document.images].map((image) => image.decode()));
    let previousLayout = '';
    let stableFrameCount = 0;
    for (let frameCount = 0; stableFrameCount < 2; frameCount += 1) {
      if (frameCount === maxFrameCount) throw new Error(`Layout keeps changing: frameCount=${frameCount}`);
      await new Promise(requestAnimationFrame);
      // An activity indicator rotates forever.
      const elements = document.querySelectorAll('div:not([role="progressbar"] *)');
      const layout = Array.from(elements, (element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x, y, width, height];
      }).join();
      const isShielded = document.querySelector('[data-testid="tap-shield"]') !== null;
      stableFrameCount = layout === previousLayout && !isShielded ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, MAX_FRAME_COUNT);
}
