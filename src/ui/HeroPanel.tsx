import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandPanel } from './BrandPanel';
import { CONTENT_COLUMN, RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';

const OVERSCROLL_HEIGHT = 1000;

/** The gradient that continues a `BrandHeader` at the top of the scrolling content. */
export function HeroPanel({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.overscrollFill, { backgroundColor: colors.brandStart }]} />
      <BrandPanel style={styles.panel}>
        <View style={styles.content}>{children}</View>
      </BrandPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 8 },
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  panel: { borderBottomLeftRadius: RADII.panel, borderBottomRightRadius: RADII.panel },
  content: { ...CONTENT_COLUMN, gap: 12, paddingTop: 8, paddingBottom: 20 },
});
