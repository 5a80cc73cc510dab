import type { Theme } from '@react-navigation/native';
import { DARK_COLORS, type Colors } from '../ui/theme/colors';
import { TYPOGRAPHY } from '../ui/theme/typography';

export function createNavigationTheme(colors: Colors): Theme {
  // Each font file has one weight, so `fontWeight` must not request a synthetic one.
  const font = { fontFamily: TYPOGRAPHY.caption.fontFamily, fontWeight: 'normal' } as const;
  return {
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}
