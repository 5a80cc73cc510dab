import type { FontFamily } from '../../services/FontService';

interface TextVariantStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
}

function createTextStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): TextVariantStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TYPOGRAPHY = {
  largeTitle: createTextStyle('Besley-Bold', 32, 44),
  title: createTextStyle('Besley-Bold', 24, 34),
  score: createTextStyle('Besley-Bold', 21, 28),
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
