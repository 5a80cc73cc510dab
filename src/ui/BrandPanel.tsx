import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { BRAND_COLORS } from './theme/colors';
import { ThemeContext, useColors } from './theme/ThemeContext';

/** The green gradient. Its descendants use `BRAND_COLORS`, so any component can be placed on it. */
export function BrandPanel({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.brandStart, colors.brandEnd]} style={style}>
      <ThemeContext value={BRAND_COLORS}>{children}</ThemeContext>
    </LinearGradient>
  );
}
