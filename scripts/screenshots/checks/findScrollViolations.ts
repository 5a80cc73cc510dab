import type { Locator } from 'playwright-core';

/** Reports `control` when its top or bottom edge is off the screen or covered. */
export async function findScrollViolations(control: Locator): Promise<string[]> {
  return control.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    const isReachable = [top + 2, bottom - 2].every((y) =>
      element.contains(document.elementFromPoint(left + width / 2, y)),
    );
    return isReachable ? [] : [`Control needs a scroll: name="${element.ariaLabel ?? element.textContent}"`];
  });
}
