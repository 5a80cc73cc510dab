import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  /** The state of a button that toggles. */
  isSelected?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'text',
  size = 24,
  isSelected,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.button}>
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
