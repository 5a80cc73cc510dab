import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../../domain/game';
import { calculateTotalsBeforeHand, hasStartingTotals } from '../../../domain/gameTotals';
import { TEAM_INDEXES } from '../../../domain/pair';
import { useI18n } from '../../../i18n/I18nContext';
import { AppText } from '../../../ui/AppText';
import { ListCard } from '../../../ui/Card';
import { ScoreText } from '../../../ui/ScoreText';
import { useColors } from '../../../ui/theme/ThemeContext';
import { HandRow } from './HandRow';
import { HAND_NUMBER_WIDTH, useHandCellWidth } from './handRowLayout';

function StartingTotalsRow({ game }: { game: Game }) {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  const width = useHandCellWidth();
  const label = t('handDetails.row', {
    label: t('scoreboard.fromPaper'),
    firstTeam: game.teams[0].name,
    firstValue: formatNumber(game.startingTotals[0]),
    secondTeam: game.teams[1].name,
    secondValue: formatNumber(game.startingTotals[1]),
  });
  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.icon}>
        <NotebookPen size={18} color={colors.textMuted} />
      </View>
      {TEAM_INDEXES.map((teamIndex) => (
        <View key={teamIndex} style={{ width }}>
          <ScoreText color="textMuted" maxWidth={width}>
            {formatNumber(game.startingTotals[teamIndex])}
          </ScoreText>
          <AppText variant="caption" color="textMuted">
            {t('scoreboard.fromPaper')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The hands of `game`, newest first, followed by its starting totals. */
export function HandList({ game, isEditable }: { game: Game; isEditable: boolean }) {
  return (
    <ListCard>
      {[...game.hands].reverse().map((hand) => (
        <HandRow
          key={hand.id}
          game={game}
          hand={hand}
          runningTotals={calculateTotalsBeforeHand(game, hand.index + 1)}
          isEditable={isEditable}
        />
      ))}
      {hasStartingTotals(game.startingTotals) && <StartingTotalsRow game={game} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  icon: { width: HAND_NUMBER_WIDTH, alignItems: 'center' },
});
