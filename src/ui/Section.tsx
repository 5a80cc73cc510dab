import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.inset}>
      {children}
    </AppText>
  );
}

export function Section({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title: string; footnote?: string }>) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 4 },
  inset: { paddingHorizontal: 4 },
});
