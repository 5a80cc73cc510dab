import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { useBottomPadding } from './useBottomPadding';

/** The root of a screen. Android is edge-to-edge, so both platforms need padding for the keyboard. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor: colors.background }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main action under its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return <View style={[styles.footer, { paddingBottom: useBottomPadding() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { ...CONTENT_COLUMN, gap: 8, paddingTop: 8 },
});
