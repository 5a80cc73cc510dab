import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { CardFan } from '../../ui/cards/CardFan';

export function NoHandsHint() {
  const { t } = useI18n();
  return (
    <View style={styles.hint}>
      <CardFan width={150} />
      <AppText variant="heading" align="center">
        {t('scoreboard.emptyTitle')}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center" style={styles.message}>
        {t('scoreboard.emptyMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, paddingVertical: 12 },
  message: { maxWidth: 260 },
});
