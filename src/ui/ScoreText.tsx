import { useWindowDimensions } from 'react-native';
import { AppText } from './AppText';
import { fitFontSize } from './fitFontSize';
import type { ColorName } from './theme/colors';
import { createDisplayStyle, MAX_FONT_SCALE, TYPOGRAPHY } from './theme/typography';

/** The height that a number occupies, relative to its font size. */
const HEIGHT_RATIO = 1.22;

interface ScoreTextProps {
  /** A formatted number. */
  children: string;
  size?: number;
  /** The font shrinks to fit this width, so a score is never cut or wrapped. */
  maxWidth?: number;
  color?: ColorName;
  /** Whether `size` follows the system text size. */
  isScalable?: boolean;
}

export function ScoreText({
  children,
  size = TYPOGRAPHY.score.fontSize,
  maxWidth = Infinity,
  color,
  isScalable = true,
}: ScoreTextProps) {
  const { fontScale } = useWindowDimensions();
  const scaledSize = isScalable ? size * Math.min(fontScale, MAX_FONT_SCALE) : size;
  const fontSize = fitFontSize(children, scaledSize, maxWidth);
  const height = Math.ceil(Math.max(size, fontSize) * HEIGHT_RATIO);
  return (
    <AppText
      color={color}
      allowFontScaling={false}
      style={[createDisplayStyle(fontSize, height), { flexShrink: 0 }]}
    >
      {children}
    </AppText>
  );
}
