import type { FontFamily } from '../../services/FontService';

interface TextVariantStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  marginVertical?: number;
}

function createTextStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): TextVariantStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** Besley's own line height. iOS does not centre a shorter line: it removes the difference from the top. */
const NATURAL_LINE_RATIO = 1.68;

/** The tightest line at which iOS still shows the accent of a Besley capital. For text that may wrap. */
const WRAPPING_LINE_RATIO = 1.47;

/** Returns Besley text whose line occupies `height` in the layout. Negative margins absorb the excess. */
export function createDisplayStyle(
  fontSize: number,
  height: number,
  lineRatio = NATURAL_LINE_RATIO,
): TextVariantStyle {
  const lineHeight = Math.ceil(fontSize * lineRatio);
  return { fontFamily: 'Besley-Bold', fontSize, lineHeight, marginVertical: (height - lineHeight) / 2 };
}

export const TYPOGRAPHY = {
  largeTitle: createDisplayStyle(32, 44, WRAPPING_LINE_RATIO),
  title: createDisplayStyle(24, 34, WRAPPING_LINE_RATIO),
  score: createDisplayStyle(21, 28, WRAPPING_LINE_RATIO),
  heading: createTextStyle('Figtree-Bold', 17, 22),
  bodyStrong: createTextStyle('Figtree-SemiBold', 17, 22),
  body: createTextStyle('Figtree-Medium', 17, 22),
  label: createTextStyle('Figtree-Bold', 15, 20),
  secondaryStrong: createTextStyle('Figtree-SemiBold', 15, 20),
  secondary: createTextStyle('Figtree-Medium', 15, 20),
  caption: createTextStyle('Figtree-SemiBold', 13, 17),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** The limit for text inside a control that shares its row with others, such as a key or a segment. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
