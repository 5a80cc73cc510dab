import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../AppText';
import { ControlFrame } from '../ControlFrame';
import { ScoreText } from '../ScoreText';
import { getTeamColors } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { Touchable } from '../Touchable';
import { useColumnWidth } from '../useContentWidth';
import type { NumberInput } from './numberInput';
import { MINUS_SIGN } from '../../i18n/createFormatters';

/** The part of a column that padding and `trailing` take. */
const RESERVED_WIDTH = 60;

/** Shows the terms before the current one as their subtotal, so a long sum always fits. */
function formatInput(input: NumberInput, formatNumber: (value: number) => string): string {
  if (input.completedTerms.length === 0)
    return (input.isNegative ? MINUS_SIGN : '') + formatNumber(Number(input.currentTerm));
  const subtotal = input.completedTerms.reduce((total, term) => total + Number(term), 0);
  return `${formatNumber(subtotal)} + ${input.currentTerm}`.trimEnd();
}

interface NumberFieldProps {
  /** The accessible name. */
  label: string;
  teamIndex: TeamIndex;
  value: number;
  /** What is being typed; null when the field is not focused. */
  input: NumberInput | null;
  onPress: () => void;
  hasPlusSign?: boolean;
  /** A short warning under the number. It fits in the field's height, so the form does not move. */
  warning?: string;
  hasError?: boolean;
  trailing?: ReactNode;
}

/** A number in a team's column that is typed on the `Keypad`. */
export function NumberField({
  label,
  teamIndex,
  value,
  input,
  onPress,
  hasPlusSign = false,
  warning,
  hasError,
  trailing,
}: NumberFieldProps) {
  const { formatNumber, formatSignedNumber } = useI18n();
  const { accent, tint } = getTeamColors(useColors(), teamIndex);
  const maxWidth = useColumnWidth() - RESERVED_WIDTH;
  const formatValue = hasPlusSign ? formatSignedNumber : formatNumber;
  const text = input ? formatInput(input, formatValue) : formatValue(value);

  return (
    <ControlFrame hasError={hasError} focusColor={input ? accent : undefined}>
      <Touchable
        label={label}
        aria-valuetext={text}
        accessibilityHint={warning}
        aria-selected={input !== null}
        onPress={onPress}
        style={styles.field}
      >
        <View style={[styles.selection, input?.isPristine && { backgroundColor: tint }]}>
          <ScoreText size={22} maxWidth={maxWidth} color={value === 0 ? 'textMuted' : 'text'}>
            {text}
          </ScoreText>
        </View>
        {warning !== undefined && (
          <AppText variant="caption" color="textMuted" align="center" style={styles.warning}>
            {warning}
          </AppText>
        )}
      </Touchable>
      {trailing}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  warning: { marginTop: -3 },
  selection: { paddingHorizontal: 4, borderRadius: 6 },
});
