import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Game } from '../../domain/game';
import { calculateTotals } from '../../domain/gameTotals';
import { getOpeningMinimum } from '../../domain/getOpeningMinimum';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScoreText } from '../../ui/ScoreText';
import { TeamLabel } from '../../ui/TeamLabel';
import { TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { useColumnWidth } from '../../ui/useContentWidth';
import { usePlayerNames } from '../common/usePlayerNames';

const COLUMN_PADDING = 4;
const MIN_TOTAL_SIZE = 50;
/** Enlarges the totals on a tablet. */
const TOTAL_SIZE_PER_WIDTH = 0.29;
const LETTER_WIDTH = 7.8;
const MINIMUM_WIDTH = 42;
const PILL_SPACING = 30;

interface TeamProps {
  game: Game;
  teamIndex: TeamIndex;
}

/** A team's names, total and progress. The total is bottom-aligned, so both totals share a line. */
export function TeamStanding({ game, teamIndex }: TeamProps) {
  const { t, formatNumber } = useI18n();
  const { getPartnerNames } = usePlayerNames();
  const maxWidth = useColumnWidth() - 2 * COLUMN_PADDING;
  const team = game.teams[teamIndex];
  const total = calculateTotals(game)[teamIndex];
  const { target } = game.rulesSnapshot;

  return (
    <View style={styles.standing}>
      <View style={styles.names}>
        <TeamLabel teamIndex={teamIndex} name={team.name} />
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {getPartnerNames(team)}
        </AppText>
      </View>
      <View
        accessible
        aria-label={t('scoreboard.teamTotal', { team: team.name, total })}
        style={styles.total}
      >
        <ScoreText size={Math.max(MIN_TOTAL_SIZE, maxWidth * TOTAL_SIZE_PER_WIDTH)} maxWidth={maxWidth}>
          {formatNumber(total)}
        </ScoreText>
      </View>
      <ProgressBar fraction={total / target} color={TEAM_COLOR_NAMES[teamIndex]} />
    </View>
  );
}

/** What a team needs next: the points to win and its opening minimum. */
export function TeamOutlook({ game, teamIndex }: TeamProps) {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  const total = calculateTotals(game)[teamIndex];
  const missingPoints = game.rulesSnapshot.target - total;
  const minimum = getOpeningMinimum(total, game.rulesSnapshot);
  const label = t('scoreboard.opensWith');
  // The estimate ignores the digit count of `minimum`, so both teams' pills have the same layout.
  const singleLineWidth =
    (label.length * LETTER_WIDTH + MINIMUM_WIDTH) * useWindowDimensions().fontScale + PILL_SPACING;
  const isSingleLine = singleLineWidth <= useColumnWidth() - 2 * COLUMN_PADDING;

  return (
    <View style={styles.outlook}>
      <AppText variant="caption" color="textMuted">
        {missingPoints > 0 ? t('scoreboard.toWin', { points: missingPoints }) : t('scoreboard.targetReached')}
      </AppText>
      <View
        accessible
        aria-label={t('scoreboard.teamOpensWith', { team: game.teams[teamIndex].name, minimum })}
        style={[styles.minimum, isSingleLine && styles.singleLine, { backgroundColor: colors.surfaceMuted }]}
      >
        <AppText variant="secondaryStrong">{label}</AppText>
        <ScoreText size={22} color={TEAM_COLOR_NAMES[teamIndex]}>
          {formatNumber(minimum)}
        </ScoreText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { flexGrow: 1, paddingHorizontal: COLUMN_PADDING },
  names: { flexGrow: 1 },
  total: { marginTop: 2, marginBottom: 4 },
  outlook: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 8,
    paddingTop: 6,
    paddingHorizontal: COLUMN_PADDING,
  },
  minimum: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.card + 3,
  },
  singleLine: { flexDirection: 'row', gap: 6 },
});
