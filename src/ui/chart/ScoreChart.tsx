import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import type { Game } from '../../domain/game';
import { calculateRunningTotals } from '../../domain/gameTotals';
import { TEAM_INDEXES } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../AppText';
import { getTeamColors } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { useContentWidth } from '../useContentWidth';
import { calculateChartGeometry } from './calculateChartGeometry';

const HEIGHT = 92;
const MARKER_RADIUS = 4;
const LABEL_HEIGHT = 20;

/** Both teams' totals after each hand, with a dashed line at the target. */
export function ScoreChart({ game }: { game: Game }) {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  const width = useContentWidth();
  const { target } = game.rulesSnapshot;
  const { lines, targetY, zeroY, hasRoomForMarkers } = calculateChartGeometry(
    calculateRunningTotals(game),
    target,
    {
      width,
      height: HEIGHT,
      inset: MARKER_RADIUS + 1,
    },
  );
  // The lines start below the target, so a label above it never collides with them.
  const labelTop = targetY - LABEL_HEIGHT;

  return (
    <View
      accessible
      role="img"
      aria-label={t('result.chart', { count: game.hands.length })}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={targetY}
          y2={targetY}
          stroke={colors.textMuted}
          strokeOpacity={0.5}
          strokeDasharray="4 4"
        />
        {zeroY !== null && <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.border} />}
        {TEAM_INDEXES.map((teamIndex) => {
          const points = lines[teamIndex];
          const { accent } = getTeamColors(colors, teamIndex);
          return (
            <G key={teamIndex}>
              <Polyline
                points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={accent}
                strokeWidth={3}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              {(hasRoomForMarkers ? points : points.slice(-1)).map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={MARKER_RADIUS} fill={accent} />
              ))}
            </G>
          );
        })}
      </Svg>
      <AppText
        variant="caption"
        color="textMuted"
        allowFontScaling={false}
        style={[styles.label, { top: labelTop }]}
      >
        {formatNumber(target)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 4 },
  label: { position: 'absolute', left: 0 },
});
