import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from './theme/metrics';
import { useBottomPadding } from './useBottomPadding';
import { TapShield } from './TapShield';

/** Holds a screen's main action under its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return (
    <View style={[styles.footer, { paddingBottom: useBottomPadding() }]}>
      {children}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, gap: 8, paddingTop: 8 },
});
