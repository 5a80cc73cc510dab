import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';

interface IconBadgeProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

/** An icon in a circle. */
export function IconBadge({
  icon: Icon,
  size = 48,
  color = 'primary',
  background = 'surfaceMuted',
}: IconBadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon size={size * 0.46} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
