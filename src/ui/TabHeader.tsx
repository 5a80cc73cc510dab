import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { CONTENT_COLUMN } from './theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography';
import { useContentWidth } from './useContentWidth';

/** Below this width, a large title leaves no room for the group's name. */
const MIN_LARGE_TITLE_WIDTH = 320;

/** The large title of a tab's first screen. */
export function TabHeader({ title, right }: { title: string; right?: ReactNode }) {
  const isNarrow = useContentWidth() < MIN_LARGE_TITLE_WIDTH;
  return (
    <View style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      <AppText
        role="heading"
        variant={isNarrow ? 'title' : 'largeTitle'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 10,
  },
  title: { flexShrink: 0 },
});
