import { StyleSheet, View } from 'react-native';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { CardRank } from '../../ui/cards/CardRank';
import { Suit } from '../../ui/cards/Suit';
import { ControlFrame } from '../../ui/ControlFrame';
import { ScoreText } from '../../ui/ScoreText';
import { CARD_COLORS, getTeamColors, SHADOWS, TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { FieldRow } from './FieldRow';
import { useControlName, useHandForm, useHasIssue, useNumericField } from './HandFormContext';
import { ScoreReasonNote } from './ScoreReasonNote';

const SUITS_BY_FIELD = {
  redThrees: ['heart', 'diamond', 'heart', 'diamond'],
  blackThrees: ['spade', 'club', 'spade', 'club'],
} as const;

const THREE_RANK = '3';
const MAX_COUNT_WIDTH = 18;

type ThreesField = keyof typeof SUITS_BY_FIELD;

/** A tap on the nth card selects n threes; a second tap on it selects none. */
function ThreesPicker({ teamIndex, field }: { teamIndex: TeamIndex; field: ThreesField }) {
  const { t, formatNumber } = useI18n();
  const form = useHandForm();
  const { tint } = getTeamColors(useColors(), teamIndex);
  const label = useControlName(teamIndex, t(`scoreLines.${field}`));
  const selectedCount = useNumericField(teamIndex, field);
  const hasError = useHasIssue(teamIndex, [field]);

  return (
    <ControlFrame
      role="radiogroup"
      aria-label={label}
      hasError={hasError}
      focusColor={tint}
      style={[styles.picker, { backgroundColor: tint }]}
    >
      {SUITS_BY_FIELD[field].map((suit, index) => {
        const count = index + 1;
        return (
          <Touchable
            key={count}
            role="radio"
            label={t('handEntry.option', { label, option: formatNumber(count) })}
            aria-checked={count === selectedCount}
            hasHaptic
            onPress={() => form.changeEntry(teamIndex, { [field]: count === selectedCount ? 0 : count })}
            style={styles.cell}
          >
            {count <= selectedCount ? (
              <View style={[styles.content, styles.card]}>
                <CardRank rank={THREE_RANK} suit={suit} size={18} />
                <Suit suit={suit} size={11} />
              </View>
            ) : (
              <View style={styles.content}>
                <ScoreText size={17} maxWidth={MAX_COUNT_WIDTH} color={TEAM_COLOR_NAMES[teamIndex]}>
                  {formatNumber(count)}
                </ScoreText>
              </View>
            )}
          </Touchable>
        );
      })}
    </ControlFrame>
  );
}

export function ThreesRow({ field }: { field: ThreesField }) {
  const { t } = useI18n();
  return (
    <FieldRow field={field} label={t(`scoreLines.${field}`)}>
      {(teamIndex) => (
        <>
          <ThreesPicker teamIndex={teamIndex} field={field} />
          <ScoreReasonNote teamIndex={teamIndex} field={field} />
        </>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: 3 },
  cell: { flex: 1, paddingHorizontal: 1, paddingVertical: 4 },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  card: {
    borderWidth: 1,
    borderRadius: 10,
    borderColor: CARD_COLORS.edge,
    backgroundColor: CARD_COLORS.face,
    boxShadow: SHADOWS.card,
  },
});
