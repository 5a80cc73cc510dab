import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/IconBadge';
import { useAppNavigation } from './useAppNavigation';

/** Explains locked statistics and leads to the Pro screen. The caller supplies the background. */
export function LockedStatisticsPanel({ title, message }: { title: string; message: string }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <View style={styles.panel}>
      <View style={styles.titleRow}>
        <IconBadge icon={Crown} size={40} color="teamB" />
        <AppText role="heading" variant="score">
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textMuted">
        {message}
      </AppText>
      <Button label={t('statistics.unlock')} onPress={() => navigation.navigate('Pro')} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
