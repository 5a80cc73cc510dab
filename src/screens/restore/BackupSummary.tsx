import { StyleSheet, View } from 'react-native';
import type { RestorePlan } from '../../domain/restore/planRestore';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { BrandPanel } from '../../ui/BrandPanel';
import { RADII } from '../../ui/theme/metrics';
import { useAnnouncement } from '../../ui/useAnnouncement';

function AddedCount({ count, kind }: { count: number; kind: 'groups' | 'players' | 'games' }) {
  const { t, formatSignedNumber } = useI18n();
  const label = t(`restore.${kind}`, { count });
  return (
    <View accessible aria-label={t('restore.addedCount', { label, value: count })} style={styles.count}>
      <AppText variant="title">{formatSignedNumber(count)}</AppText>
      <AppText variant="secondaryStrong" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

/** Shows the backup's date and how many records it adds. */
export function BackupSummary({ plan }: { plan: RestorePlan }) {
  const { t, formatDate } = useI18n();
  const title = t('restore.backupDate', { date: formatDate(plan.backup.createdAt) });
  // No screen lists abandoned games, so counting them would suggest missing games after the restore.
  const gameCount = plan.addedGames.filter((game) => game.status !== 'abandoned').length;
  useAnnouncement(title);

  return (
    <BrandPanel style={styles.panel}>
      <AppText role="heading" variant="score" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('restore.previewMessage')}
      </AppText>
      <View style={styles.counts}>
        <AddedCount count={plan.addedGroupCount} kind="groups" />
        <AddedCount count={plan.addedPlayerCount} kind="players" />
        <AddedCount count={gameCount} kind="games" />
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingHorizontal: 16, paddingVertical: 20, borderRadius: RADII.card },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  count: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
