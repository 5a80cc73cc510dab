import { VARIANTS } from '../../domain/ruleSet';
import type { PlayerTotals } from '../../domain/statistics/playerTotals';
import { getWinRate } from '../../domain/statistics/winRecord';
import type { I18n } from '../../i18n/createI18n';
import type { Statistic } from './StatisticGrid';

/** Returns one best hand per variant played, and names the variant only when there are several. */
function listBestHands({ bestHandScores }: PlayerTotals, { t, formatNumber }: I18n): Statistic[] {
  const bestHands = VARIANTS.flatMap((variant) => {
    const score = bestHandScores[variant];
    if (score === undefined) return [];
    const label = t('statistics.bestHandInVariant', { variant: t(`variants.${variant}`) });
    return { label, value: formatNumber(score) };
  });
  if (bestHands.length > 1) return bestHands;
  return [{ label: t('statistics.bestHand'), value: bestHands[0]?.value ?? null }];
}

/** Every value is null for a player without games. */
export function listStatistics(totals: PlayerTotals, longestWinStreak: number, i18n: I18n): Statistic[] {
  const { t, formatNumber, formatPercent } = i18n;
  const winRate = getWinRate(totals);
  const formatCount = (count: number) => (totals.gameCount === 0 ? null : formatNumber(count));
  return [
    { label: t('statistics.games'), value: formatCount(totals.gameCount) },
    { label: t('statistics.wins'), value: formatCount(totals.winCount) },
    { label: t('statistics.winRate'), value: winRate === null ? null : formatPercent(winRate) },
    { label: t('statistics.canastas'), value: formatCount(totals.canastaCount) },
    { label: t('statistics.longestStreak'), value: formatCount(longestWinStreak) },
    ...listBestHands(totals, i18n),
  ];
}
