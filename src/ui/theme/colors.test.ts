import { BRAND_COLORS, CARD_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const CONTENT_COLOR_NAMES = ['text', 'textMuted', 'primary', 'teamA', 'teamB', 'danger'];
const TEXT_COLOR_NAMES_BY_BACKGROUND = {
  background: CONTENT_COLOR_NAMES,
  sheetBackground: CONTENT_COLOR_NAMES,
  surface: CONTENT_COLOR_NAMES,
  surfaceMuted: CONTENT_COLOR_NAMES,
  teamATint: ['text', 'textMuted', 'teamA', 'danger'],
  teamBTint: ['text', 'textMuted', 'teamB', 'danger'],
  dangerTint: ['text', 'danger'],
  primary: ['onPrimary'],
  teamA: ['onTeam'],
  teamB: ['onTeam'],
  text: ['background'],
};

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('calculates the ratio of %s on white as %p', (hexColor, expectedRatio) => {
  expect(calculateContrastRatio(hexColor, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  describe.each(Object.entries(TEXT_COLOR_NAMES_BY_BACKGROUND))('on %s', (backgroundName, textColorNames) => {
    test.each(textColorNames)('%s reaches 4.5:1', (name) => {
      expect(calculateContrastRatio(colors[name], colors[backgroundName])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  });

  describe.each(['brandStart', 'brandEnd'])('on the gradient at %s', (stopName) => {
    test.each(['text', 'textMuted', 'primary', 'teamA', 'teamB'])('%s reaches 4.5:1', (name) => {
      expect(calculateContrastRatio(BRAND_COLORS[name], colors[stopName])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  });
});

test.each([
  ['text', 'surfaceMuted'],
  ['textMuted', 'surfaceMuted'],
  ['teamA', 'surfaceMuted'],
  ['teamB', 'surfaceMuted'],
  ['onPrimary', 'primary'],
])('%s on %s reaches 4.5:1 inside the gradient', (name, backgroundName) => {
  expect(calculateContrastRatio(BRAND_COLORS[name], BRAND_COLORS[backgroundName])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});

test.each(['red', 'black'])('%s reaches 4.5:1 on a playing card', (name) => {
  expect(calculateContrastRatio(CARD_COLORS[name], CARD_COLORS.face)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
