import { StyleSheet } from 'react-native';
import type { TeamIndex } from '../domain/pair';
import { AppText } from './AppText';
import { ControlFrame } from './ControlFrame';
import { TEAM_COLOR_NAMES, type ColorName } from './theme/colors';
import { CONTROL_HEIGHT } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses the team's colour, sizes segments by their labels, and treats the first segment as "none". */
  teamIndex?: TeamIndex;
  /** Uses a smaller font, for a narrow column. */
  isCompact?: boolean;
  hasError?: boolean;
}

function getSelectionColors(
  index: number,
  teamIndex?: TeamIndex,
): { background: ColorName; text: ColorName } {
  if (teamIndex === undefined) return { background: 'primary', text: 'onPrimary' };
  const accent = TEAM_COLOR_NAMES[teamIndex];
  return index === 0 ? { background: `${accent}Tint`, text: accent } : { background: accent, text: 'onTeam' };
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  teamIndex,
  isCompact = false,
  hasError,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <ControlFrame role="radiogroup" aria-label={label} hasError={hasError} style={styles.frame}>
      {segments.map((segment, index) => {
        const isSelected = segment.value === value;
        const selection = getSelectionColors(index, teamIndex);
        return (
          <Touchable
            key={index}
            role="radio"
            label={segment.accessibleName ?? segment.label}
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              teamIndex === undefined && styles.equalWidth,
              isSelected && { backgroundColor: colors[selection.background] },
            ]}
          >
            <AppText
              variant={isCompact ? 'caption' : 'secondaryStrong'}
              color={isSelected ? selection.text : 'text'}
              align="center"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  // Segments that do not fit beside each other continue on a second line.
  frame: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  equalWidth: { flexBasis: 0 },
});
