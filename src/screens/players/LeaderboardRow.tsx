import type { TFunction } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Variant } from '../../domain/ruleSet';
import type { LeaderboardEntry } from '../../domain/statistics/calculateLeaderboard';
import type { PlayerTotals } from '../../domain/statistics/playerTotals';
import { getWinRate, type WinRecord } from '../../domain/statistics/winRecord';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { EMPTY_VALUE } from '../../ui/emptyValue';
import { IconBadge } from '../../ui/IconBadge';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScoreText } from '../../ui/ScoreText';
import { Touchable } from '../../ui/Touchable';
import { useHasRoomForAvatar } from '../../ui/useHasRoomForAvatar';
import { useAppNavigation } from '../common/useAppNavigation';

/** Widths at a font scale of 1. The wins move under the name when both do not fit in one line. */
const MIN_NAME_WIDTH = 120;
const MIN_WINS_WIDTH = 76;

function describeHands(totals: PlayerTotals, variant: Variant, t: TFunction): string {
  if (totals.gameCount === 0) return t('statistics.noGames');
  const count = totals.canastaCount;
  const score = totals.bestHandScores[variant];
  return score === undefined
    ? t('statistics.canastaCount', { count })
    : t('statistics.canastasAndBestHand', { count, score });
}

function WinSummary({ record }: { record: WinRecord }) {
  const { t, formatNumber, formatPercent } = useI18n();
  const winRate = getWinRate(record);
  if (winRate === null) return <ScoreText color="textMuted">{EMPTY_VALUE}</ScoreText>;
  return (
    <>
      <View style={styles.winCount}>
        <ScoreText>{formatNumber(record.winCount)}</ScoreText>
        <AppText variant="label">{t('statistics.winUnit', { count: record.winCount })}</AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {t('statistics.winRateOfGames', { winRate: formatPercent(winRate), gameCount: record.gameCount })}
      </AppText>
    </>
  );
}

export function LeaderboardRow({ entry, variant }: { entry: LeaderboardEntry; variant: Variant }) {
  const { t, formatNumber } = useI18n();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const hasAvatar = useHasRoomForAvatar();
  const { player, rank, totals } = entry;
  const winRate = getWinRate(totals);
  const handsText = describeHands(totals, variant, t);
  const labelParts =
    rank === null
      ? [player.name, handsText]
      : [
          t('statistics.rank', { rank }),
          player.name,
          t('statistics.winsOfGames', { winCount: totals.winCount, count: totals.gameCount }),
          handsText,
        ];

  return (
    <Touchable
      label={labelParts.join(', ')}
      onPress={() => navigation.navigate('PlayerDetails', { playerId: player.id })}
      style={styles.row}
    >
      <View style={styles.rank}>
        <ScoreText size={17} color="textMuted">
          {rank === null ? EMPTY_VALUE : formatNumber(rank)}
        </ScoreText>
      </View>
      {hasAvatar && rank === 1 && <IconBadge icon={Crown} size={40} color="teamB" background="teamBTint" />}
      {hasAvatar && rank !== 1 && <Avatar name={player.name} />}
      <View style={styles.columns}>
        <View style={[styles.nameColumn, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <AppText variant="heading">{player.name}</AppText>
          <AppText variant="caption" color="textMuted" style={styles.hands}>
            {handsText}
          </AppText>
          {winRate !== null && <ProgressBar fraction={winRate} />}
        </View>
        <View style={[styles.winsColumn, { minWidth: MIN_WINS_WIDTH * fontScale }]}>
          <WinSummary record={totals} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, paddingRight: 16 },
  rank: { minWidth: 20, alignItems: 'center' },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  nameColumn: { flexGrow: 1, maxWidth: '100%' },
  hands: { marginBottom: 4 },
  winsColumn: { alignItems: 'flex-end' },
  winCount: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
