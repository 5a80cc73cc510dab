import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { CONTENT_COLUMN } from './theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography';

/** The large title of a tab's first screen. */
export function TabHeader({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <View style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      <AppText
        role="heading"
        variant="largeTitle"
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
