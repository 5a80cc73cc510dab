import { useMemo } from 'react';
import { calculatePlayerStatistics } from '../../domain/statistics/calculatePlayerStatistics';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentGames } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { Notice } from '../../ui/Notice';
import { listStatistics } from './listStatistics';
import { PairRecordSection } from './PairRecordSection';
import { RecentResultSection } from './RecentResultSection';
import { StatisticGrid } from './StatisticGrid';

/** Requires every game to be loaded. */
export function PlayerStatisticsView({ playerId }: { playerId: string }) {
  const i18n = useI18n();
  const { t } = i18n;
  const games = useAppState(selectCurrentGames);
  const { totals, longestWinStreak, recentResults, partnerRecords, opponentRecords } = useMemo(
    () => calculatePlayerStatistics(playerId, games),
    [playerId, games],
  );

  return (
    <>
      {totals.gameCount === 0 && <Notice tone="info" message={t('statistics.emptyPlayerMessage')} />}
      <StatisticGrid statistics={listStatistics(totals, longestWinStreak, i18n)} />
      {totals.gameCount > 0 && (
        <>
          <RecentResultSection results={recentResults} />
          <PairRecordSection title={t('statistics.partners')} records={partnerRecords} />
          <PairRecordSection title={t('statistics.opponents')} records={opponentRecords} />
        </>
      )}
    </>
  );
}
