import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';

/** An explanation under a control. */
export function Note({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 2 },
});
