import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

type EmptyStateProps = PropsWithChildren<{ illustration: ReactNode; title: string; message: string }>;

/** Fills the remaining space with an explanation. `children` are the buttons that lead on. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, paddingBottom: 32 },
  title: { maxWidth: 340 },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 300, gap: 8, marginTop: 12 },
});
