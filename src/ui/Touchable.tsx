import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, an accessible name and a pressed state. */
export function Touchable({
  label,
  onPress,
  hasHaptic = false,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  const { device } = useServices();

  function handlePress() {
    if (hasHaptic) device.playHaptic('tap');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
