import { Switch } from 'react-native';
import { CARD_COLORS, type ColorName } from './theme/colors';
import { useColors } from './theme/ThemeContext';

interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  color?: ColorName;
}

export function AppSwitch({ label, value, onChange, color = 'primary' }: AppSwitchProps) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ false: colors.textMuted, true: colors[color] }}
      thumbColor={CARD_COLORS.face}
    />
  );
}
