import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';

/** `fraction` is in the range 0 to 1. */
export function RestoreProgress({ label, fraction }: { label: string; fraction: number }) {
  const { formatPercent } = useI18n();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.container}
    >
      <ProgressBar fraction={fraction} trackColor="border" />
      <AppText variant="secondaryStrong" color="textMuted" align="center">
        {formatPercent(fraction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
});
