import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Game } from '../../domain/game';
import { calculateTotals } from '../../domain/gameTotals';
import { getOpeningMinimum } from '../../domain/getOpeningMinimum';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Suit } from '../../ui/cards/Suit';
import { TEAM_SUITS } from '../../ui/cards/suits';
import { ScoreText } from '../../ui/ScoreText';
import { TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { describeTeamTotal } from '../common/describeTeamTotal';
import { fitNameFontSize } from '../../ui/fitFontSize';

/** One team's total and minimum. The text is sized by the window, so the system text size does not apply. */
export function TableHalf({ game, teamIndex }: { game: Game; teamIndex: TeamIndex }) {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { name } = game.teams[teamIndex];
  const total = calculateTotals(game)[teamIndex];
  const minimum = getOpeningMinimum(total, game.rulesSnapshot);
  const colorName = TEAM_COLOR_NAMES[teamIndex];
  const maxWidth = width - 2 * SCREEN_MARGIN;
  const labelSize = height * 0.032;
  const labelStyle = { fontSize: labelSize, lineHeight: labelSize * 1.3 };

  return (
    <View style={styles.half}>
      <View accessible role="heading" aria-label={describeTeamTotal(game, teamIndex, t)} style={styles.total}>
        <View style={styles.row}>
          <Suit suit={TEAM_SUITS[teamIndex]} size={labelSize * 0.75} color={colors[colorName]} />
          <AppText
            variant="heading"
            color={colorName}
            allowFontScaling={false}
            numberOfLines={2}
            style={[labelStyle, { fontSize: fitNameFontSize(name, labelSize, maxWidth) }]}
          >
            {name}
          </AppText>
        </View>
        <ScoreText size={height * 0.14} maxWidth={maxWidth} isScalable={false}>
          {formatNumber(total)}
        </ScoreText>
      </View>
      <View accessible aria-label={t('scoreboard.teamOpensWith', { team: name, minimum })} style={styles.row}>
        <AppText color="textMuted" allowFontScaling={false} style={labelStyle}>
          {t('scoreboard.opensWith')}
        </AppText>
        <ScoreText size={height * 0.056} color={colorName} isScalable={false}>
          {formatNumber(minimum)}
        </ScoreText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  total: { maxWidth: '100%', alignItems: 'center' },
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
});
