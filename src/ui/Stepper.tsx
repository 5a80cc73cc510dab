import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { TeamIndex } from '../domain/pair';
import { useI18n } from '../i18n/I18nContext';
import { ControlFrame } from './ControlFrame';
import { ScoreText } from './ScoreText';
import { getTeamColors } from './theme/colors';
import { useColors } from './theme/ThemeContext';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 46;
const VALUE_WIDTH = 44;

interface Step {
  icon: LucideIcon;
  name: string;
  nextValue: number;
  isEnabled: boolean;
}

interface StepperProps {
  /** The accessible name. */
  label: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
  teamIndex: TeamIndex;
  hasError?: boolean;
  /** Makes the value a button that starts typed input. */
  onPressValue?: () => void;
  isFocused?: boolean;
}

export function Stepper({
  label,
  value,
  maxValue,
  onChange,
  teamIndex,
  hasError,
  onPressValue,
  isFocused = false,
}: StepperProps) {
  const { t, formatNumber } = useI18n();
  const { accent, tint } = getTeamColors(useColors(), teamIndex);
  const decrement: Step = {
    icon: Minus,
    nextValue: value - 1,
    isEnabled: value > 0,
    name: t('controls.decrease', { label }),
  };
  const increment: Step = {
    icon: Plus,
    nextValue: value + 1,
    isEnabled: value < maxValue,
    name: t('controls.increase', { label }),
  };

  // A screen reader treats the stepper as one element, so the value's button is also an action.
  const typeAction = { name: 'typeCount', label: t('controls.typeCount', { label }) };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'typeCount') {
      onPressValue?.();
      return;
    }
    const step = nativeEvent.actionName === 'increment' ? increment : decrement;
    if (step.isEnabled) onChange(step.nextValue);
  }

  function renderStepButton({ icon: Icon, nextValue, isEnabled, name }: Step) {
    return (
      <Touchable
        label={name}
        hasHaptic
        disabled={!isEnabled}
        onPress={() => onChange(nextValue)}
        style={[styles.button, { backgroundColor: tint }]}
      >
        <Icon size={22} color={accent} opacity={isEnabled ? 1 : 0.35} />
      </Touchable>
    );
  }

  const valueText = (
    <ScoreText color={value === 0 ? 'textMuted' : 'text'} size={22} maxWidth={VALUE_WIDTH}>
      {formatNumber(value)}
    </ScoreText>
  );

  return (
    <ControlFrame
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatNumber(value)}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        ...(onPressValue ? [typeAction] : []),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      hasError={hasError}
      focusColor={isFocused ? accent : undefined}
    >
      {renderStepButton(decrement)}
      {onPressValue ? (
        <Touchable label={typeAction.label} onPress={onPressValue} style={styles.value}>
          {valueText}
        </Touchable>
      ) : (
        <View style={styles.value}>{valueText}</View>
      )}
      {renderStepButton(increment)}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
  value: { flexGrow: 3, flexBasis: VALUE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
