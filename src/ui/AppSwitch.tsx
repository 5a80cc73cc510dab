import { StyleSheet, Switch } from 'react-native';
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
      // Unlike other components, `Switch` does not translate `aria-label` for the native side.
      accessibilityLabel={label}
      style={styles.switch}
      value={value}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ false: colors.textMuted, true: colors[color] }}
      thumbColor={CARD_COLORS.face}
    />
  );
}

const styles = StyleSheet.create({
  // Overrides the `flex-start` that React Native sets on iOS.
  switch: { alignSelf: 'center' },
});
