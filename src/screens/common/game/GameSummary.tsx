import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { getGameDate, type Game } from '../../../domain/game';
import { calculateTotals } from '../../../domain/gameTotals';
import { TEAM_INDEXES } from '../../../domain/pair';
import { useI18n } from '../../../i18n/I18nContext';
import { AppText } from '../../../ui/AppText';
import { ScoreText } from '../../../ui/ScoreText';
import { TeamLabel } from '../../../ui/TeamLabel';
import { getTeamColors } from '../../../ui/theme/colors';
import { useColors } from '../../../ui/theme/ThemeContext';
import { Touchable } from '../../../ui/Touchable';
import { usePlayerNames } from '../usePlayerNames';
import { describeTeamTotal } from '../describeTeamTotal';
import { isWonByDreamHand } from '../../../domain/gameOutcome';

const MAX_TOTAL_WIDTH = 120;

/** A finished game's date, teams, totals and winner, as the pressable content of a `Card`. */
export function GameSummary({ game, onPress }: { game: Game; onPress: () => void }) {
  const { t, formatDate, formatNumber } = useI18n();
  const colors = useColors();
  const { getPartnerNames } = usePlayerNames();
  const totals = calculateTotals(game);
  const date = formatDate(getGameDate(game));
  const variantName = t(`variants.${game.rulesSnapshot.variant}`);
  const labelParts = [
    date,
    ...TEAM_INDEXES.map((index) => describeTeamTotal(game, index, t)),
    ...(game.winnerTeamIndex === null
      ? []
      : [t('result.winnerIs', { team: game.teams[game.winnerTeamIndex].name })]),
    variantName,
  ];

  return (
    <Touchable label={labelParts.join(', ')} onPress={onPress} style={styles.summary}>
      <View style={styles.captions}>
        <AppText variant="caption" color="textMuted">
          {[date, t('common.handCount', { count: game.hands.length })].join(' · ')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {variantName}
        </AppText>
      </View>
      {TEAM_INDEXES.map((teamIndex) => {
        const team = game.teams[teamIndex];
        const isWinner = game.winnerTeamIndex === teamIndex;
        return (
          <View key={teamIndex} style={styles.team}>
            <View style={styles.names}>
              <TeamLabel teamIndex={teamIndex} name={team.name} numberOfLines={2} />
              <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                {getPartnerNames(team)}
              </AppText>
            </View>
            {isWinner && <Trophy size={24} color={getTeamColors(colors, teamIndex).accent} />}
            <ScoreText size={25} maxWidth={MAX_TOTAL_WIDTH} color={isWinner ? 'text' : 'textMuted'}>
              {formatNumber(totals[teamIndex])}
            </ScoreText>
          </View>
        );
      })}
      {isWonByDreamHand(game) && (
        <AppText variant="caption" color="primary">
          {t('result.dreamHand')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
});
