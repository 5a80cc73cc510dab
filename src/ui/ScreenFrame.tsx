import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useColors } from './theme/ThemeContext';

/** The root of a screen. Android is edge-to-edge, so both platforms need padding for the keyboard. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor: colors.background }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
