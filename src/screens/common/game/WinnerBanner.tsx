import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../../domain/game';
import { isWonByDreamHand } from '../../../domain/gameOutcome';
import { calculateTotals } from '../../../domain/gameTotals';
import type { TeamIndex } from '../../../domain/pair';
import { useI18n } from '../../../i18n/I18nContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ScoreChart } from '../../../ui/chart/ScoreChart';
import { fitNameFontSize } from '../../../ui/fitFontSize';
import { ScoreText } from '../../../ui/ScoreText';
import { TeamColumns } from '../../../ui/TeamColumns';
import { TeamLabel } from '../../../ui/TeamLabel';
import { getTeamColors, TEAM_COLOR_NAMES } from '../../../ui/theme/colors';
import { COLUMN_GAP } from '../../../ui/theme/metrics';
import { useColors } from '../../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE, TYPOGRAPHY } from '../../../ui/theme/typography';
import { useColumnWidth, useContentWidth } from '../../../ui/useContentWidth';
import { RematchButton } from '../RematchButton';
import { useAppNavigation } from '../useAppNavigation';
import { usePlayerNames } from '../usePlayerNames';
import { describeTeamTotal } from '../describeTeamTotal';

function WinnerName({ name }: { name: string }) {
  const fontSize = fitNameFontSize(name, TYPOGRAPHY.largeTitle.fontSize, useContentWidth());
  return (
    <AppText
      variant="largeTitle"
      align="center"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={{ fontSize }}
    >
      {name}
    </AppText>
  );
}

export function WinnerBanner({ game, winnerTeamIndex }: { game: Game; winnerTeamIndex: TeamIndex }) {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  const navigation = useAppNavigation();
  const columnWidth = useColumnWidth();
  const winner = game.teams[winnerTeamIndex];
  const players = usePlayerNames().getPartnerNames(winner);
  const totals = calculateTotals(game);
  const summary = isWonByDreamHand(game)
    ? t('result.dreamHand')
    : t('result.margin', { players, points: Math.abs(totals[0] - totals[1]), count: game.hands.length });

  return (
    <>
      <View>
        <View accessible role="heading" aria-label={t('result.winnerIs', { team: winner.name })}>
          <View style={styles.badge}>
            <Trophy size={22} color={getTeamColors(colors, winnerTeamIndex).accent} />
            <AppText variant="heading" color={TEAM_COLOR_NAMES[winnerTeamIndex]}>
              {t('result.winner')}
            </AppText>
          </View>
          <WinnerName name={winner.name} />
        </View>
        <AppText variant="secondary" color="textMuted" align="center">
          {summary}
        </AppText>
      </View>
      <TeamColumns>
        {(teamIndex) => (
          <View accessible aria-label={describeTeamTotal(game, teamIndex, t)} style={styles.total}>
            <TeamLabel teamIndex={teamIndex} name={game.teams[teamIndex].name} />
            <ScoreText
              size={42}
              maxWidth={columnWidth}
              color={teamIndex === winnerTeamIndex ? 'text' : 'textMuted'}
            >
              {formatNumber(totals[teamIndex])}
            </ScoreText>
          </View>
        )}
      </TeamColumns>
      <ScoreChart game={game} />
      <View style={styles.buttons}>
        <Button
          label={t('common.share')}
          icon={Share}
          variant="secondary"
          onPress={() => navigation.navigate('SharePreview', { gameId: game.id })}
          style={styles.button}
        />
        <RematchButton gameId={game.id} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  total: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: COLUMN_GAP },
  button: { flexGrow: 1, minWidth: '45%' },
});
