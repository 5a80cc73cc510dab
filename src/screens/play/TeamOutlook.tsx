import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { calculateTotals } from '../../domain/gameTotals';
import { getOpeningMinimum } from '../../domain/getOpeningMinimum';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { ScoreText } from '../../ui/ScoreText';
import { TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { useColumnWidth } from '../../ui/useContentWidth';
import { COLUMN_PADDING, type TeamProps } from './TeamStanding';

/** Estimates of the pill's parts at the default text size. */
const LETTER_WIDTH = 7.8;
const MINIMUM_WIDTH = 42;
const PILL_SPACING = 30;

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
