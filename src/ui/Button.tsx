import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import type { ColorName } from './theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName | null; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  plain: { background: null, foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background } = VARIANT_COLORS[isDisabled && variant !== 'plain' ? 'secondary' : variant];
  const foreground = isDisabled ? 'textMuted' : VARIANT_COLORS[variant].foreground;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, background && [styles.filled, { backgroundColor: colors[background] }], style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && Icon && <Icon size={22} color={colors[foreground]} />}
      <AppText variant="heading" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  filled: { minHeight: BUTTON_HEIGHT },
});
