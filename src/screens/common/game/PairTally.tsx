import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculatePairTally } from '../../../domain/calculatePairTally';
import type { Game } from '../../../domain/game';
import { useI18n } from '../../../i18n/I18nContext';
import { selectCurrentGames } from '../../../store/selectors';
import { useAppState } from '../../../store/StoreContext';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { ScoreText } from '../../../ui/ScoreText';
import { usePlayerNames } from '../usePlayerNames';

/** The wins of each pair over the other, up to `game`. Renders nothing until all games are loaded. */
export function PairTally({ game }: { game: Game }) {
  const { t, formatNumber } = useI18n();
  const { getPartnerNames } = usePlayerNames();
  const games = useAppState(selectCurrentGames);
  const isLoaded = useAppState((state) => state.gameLoadStatus === 'complete');
  const [firstWins, secondWins] = useMemo(() => calculatePairTally(game, games), [game, games]);
  if (!isLoaded) return null;

  const firstPair = getPartnerNames(game.teams[0]);
  const secondPair = getPartnerNames(game.teams[1]);
  return (
    <Card>
      <View
        accessible
        aria-label={t('result.tallySummary', { firstPair, firstWins, secondPair, secondWins })}
        style={styles.content}
      >
        <AppText variant="caption" color="textMuted" align="center">
          {t('result.tally')}
        </AppText>
        <View style={styles.row}>
          <AppText variant="label" color="teamA" align="right" style={styles.pair}>
            {firstPair}
          </AppText>
          <ScoreText>{[formatNumber(firstWins), formatNumber(secondWins)].join(' – ')}</ScoreText>
          <AppText variant="label" color="teamB" style={styles.pair}>
            {secondPair}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 12, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  pair: { flex: 1 },
});
