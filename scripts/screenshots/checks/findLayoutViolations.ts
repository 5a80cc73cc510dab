import type { Page } from 'playwright-core';

// The functions that receive elements run in the page, so they cannot refer to anything in this module.

/** Absorbs subpixel rounding. */
const TOLERANCE_PX = 1;

function findWideContent(elements: Element[], tolerance: number): string[] {
  const wideElements = elements.filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -tolerance || right > innerWidth + tolerance;
  });
  return wideElements
    .filter((element) => !wideElements.some((other) => other === element.parentElement))
    .map(
      (element) =>
        `Content wider than the screen: tag=${element.localName}, text="${element.textContent.slice(0, 60)}"`,
    );
}

/** Compares each text with its ancestors, up to one that scrolls or is positioned absolutely. */
function findOverflowingText(elements: Element[], tolerance: number): string[] {
  return elements
    .filter((element) => {
      const isCut = element.scrollWidth > element.clientWidth + tolerance;
      if (isCut && getComputedStyle(element).textOverflow !== 'ellipsis') return true;

      const box = element.getBoundingClientRect();
      // The display font's negative margins remove the empty part of its line from the layout.
      const emptyHeight = Math.max(0, -parseFloat(getComputedStyle(element).marginTop));
      for (let child = element; child.parentElement; child = child.parentElement) {
        if (getComputedStyle(child).position === 'absolute') return false;
        const container = child.parentElement.getBoundingClientRect();
        const { display, overflowY } = getComputedStyle(child.parentElement);
        if (display === 'contents') continue;
        if (Math.max(container.left - box.left, box.right - container.right) > tolerance) return true;
        if (overflowY === 'auto' || overflowY === 'scroll') return false;
        if (Math.max(container.top - box.top, box.bottom - container.bottom) > emptyHeight + tolerance)
          return true;
      }
      return false;
    })
    .map((element) => `Text overflows its container: text="${element.textContent}"`);
}

function findTruncatedText(elements: Element[], tolerance: number): string[] {
  return elements
    .filter((element) => {
      const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
      if (webkitLineClamp !== 'none')
        return element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
      return textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth + tolerance;
    })
    .map((element) => `Text is truncated: text="${element.textContent}"`);
}

/** React Native breaks a word that is wider than its container, so such a word never overflows. */
function findBrokenWords(elements: Element[]): string[] {
  const textNodes = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text);
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(/[\p{Script=Latin}\d]+/gu)]
      .filter(({ index, 0: word }) => {
        const range = new Range();
        // The rectangles of a range that starts right after a soft hyphen include that hyphen.
        range.setStart(node, node.data[index - 1] === '\u00AD' ? index + 1 : index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
      })
      .map(([word]) => `Word is broken across lines: word="${word}"`),
  );
}

/** `hasLongNames` permits the ellipses and broken words that a name of the maximum length needs. */
export async function findLayoutViolations(page: Page, hasLongNames: boolean): Promise<string[]> {
  const elements = page.locator('css=body *');
  // React Native for Web renders each outermost `Text` with a `dir` attribute.
  const texts = page.locator('css=[dir="auto"]:not(input)');
  const violations = [
    ...(await elements.evaluateAll(findWideContent, TOLERANCE_PX)),
    ...(await texts.evaluateAll(findOverflowingText, TOLERANCE_PX)),
  ];
  if (hasLongNames) return violations;
  return [
    ...violations,
    ...(await texts.evaluateAll(findTruncatedText, TOLERANCE_PX)),
    ...(await texts.evaluateAll(findBrokenWords)),
  ];
}
