/** Upper bounds of the advance widths of Besley Bold's digits, in em. */
const GLYPH_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.3;

/** Returns `fontSize`, reduced until `text`, a formatted number or one word, fits in `maxWidth` on one line. */
export function fitFontSize(text: string, fontSize: number, maxWidth: number): number {
  const separatorCount = text.replace(/[^\s.,’']/g, '').length;
  const widthInEm = (text.length - separatorCount) * GLYPH_WIDTH + separatorCount * SEPARATOR_WIDTH;
  return Math.min(fontSize, Math.floor(maxWidth / widthInEm));
}

/** Returns `fontSize`, reduced until no word of `name` has to be split to fit in `maxWidth`. */
export function fitNameFontSize(name: string, fontSize: number, maxWidth: number): number {
  return Math.min(...name.split(' ').map((word) => fitFontSize(word, fontSize, maxWidth)));
}
