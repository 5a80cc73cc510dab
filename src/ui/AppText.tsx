import { Text, type TextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/ThemeContext';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from './theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'auto' | 'center' | 'right';
}

/** Text in the app's type scale. It shrinks inside a row, so a long label wraps instead of overflowing. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
