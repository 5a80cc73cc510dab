import { StyleSheet, View } from 'react-native';
import type { PairRecord } from '../../domain/statistics/calculatePlayerStatistics';
import { getWinRate } from '../../domain/statistics/winRecord';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScoreText } from '../../ui/ScoreText';
import { Section } from '../../ui/Section';
import { useHasRoomForAvatar } from '../../ui/useHasRoomForAvatar';
import { usePlayerNames } from '../common/usePlayerNames';

const WIN_RATE_WIDTH = 72;

function PairRecordRow({ record }: { record: PairRecord }) {
  const { t, formatPercent } = useI18n();
  const name = usePlayerNames().getPlayerName(record.otherPlayerId);
  const hasAvatar = useHasRoomForAvatar();
  const winRate = getWinRate(record) ?? 0;
  const recordText = t('statistics.winsOfGames', { winCount: record.winCount, count: record.gameCount });

  return (
    <View accessible aria-label={[name, recordText].join(', ')} style={styles.row}>
      {hasAvatar && <Avatar name={name} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.record}>
          {recordText}
        </AppText>
        <ProgressBar fraction={winRate} />
      </View>
      <View style={styles.winRate}>
        <ScoreText maxWidth={WIN_RATE_WIDTH}>{formatPercent(winRate)}</ScoreText>
      </View>
    </View>
  );
}

export function PairRecordSection({ title, records }: { title: string; records: readonly PairRecord[] }) {
  return (
    <Section title={title}>
      <ListCard>
        {records.map((record) => (
          <PairRecordRow key={record.otherPlayerId} record={record} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  texts: { flex: 1 },
  record: { marginBottom: 4 },
  winRate: { minWidth: WIN_RATE_WIDTH, alignItems: 'flex-end' },
});
