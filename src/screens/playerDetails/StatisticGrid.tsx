import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EMPTY_VALUE } from '../../ui/emptyValue';
import { ScoreText } from '../../ui/ScoreText';
import { useColors } from '../../ui/theme/ThemeContext';
import { useContentWidth } from '../../ui/useContentWidth';

const TILE_GAP = 8;
const TILE_PADDING = 12;
const MAX_COLUMN_COUNT = 3;
/** At a font scale of 1. */
const MIN_TILE_WIDTH = 108;

export interface Statistic {
  label: string;
  /** A formatted number, or null when there is none. */
  value: string | null;
}

interface StatisticGridProps {
  statistics: readonly Statistic[];
  /** Shows a lock instead of each value. */
  isLocked?: boolean;
}

function useTileWidth(): number {
  const contentWidth = useContentWidth();
  const fittingColumnCount = Math.floor(contentWidth / (MIN_TILE_WIDTH * useWindowDimensions().fontScale));
  const columnCount = Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT));
  return Math.floor((contentWidth - (columnCount - 1) * TILE_GAP) / columnCount);
}

export function StatisticGrid({ statistics, isLocked = false }: StatisticGridProps) {
  const { t } = useI18n();
  const colors = useColors();
  const tileWidth = useTileWidth();
  const missingValueText = t(isLocked ? 'statistics.lockedValue' : 'statistics.noValue');

  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={t('statistics.labeledValue', { label, value: value ?? missingValueText })}
          style={[styles.cell, { flexBasis: tileWidth }]}
        >
          <Card style={styles.tile}>
            {isLocked ? (
              <View style={styles.lock}>
                <Lock size={20} color={colors.textMuted} />
              </View>
            ) : (
              <ScoreText
                size={26}
                maxWidth={tileWidth - 2 * TILE_PADDING}
                color={value === null ? 'textMuted' : 'text'}
              >
                {value ?? EMPTY_VALUE}
              </ScoreText>
            )}
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  cell: { flexGrow: 1 },
  tile: { flexGrow: 1, padding: TILE_PADDING },
  lock: { paddingVertical: 6 },
});
