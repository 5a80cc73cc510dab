import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { CONTENT_COLUMN } from './theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography';

export const HEADER_HEIGHT = 48;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, subtitle, left, right }: ScreenHeaderProps) {
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  } as const;
  return (
    <View style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      <View style={styles.side}>{left}</View>
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" {...textProps}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" {...textProps} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  side: { flex: 1, minWidth: 48, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
