import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

export function Card({ children, style }: CardProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      {children}
    </View>
  );
}

/** A card with a divider between its child elements. */
export function ListCard({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && [styles.divided, { borderColor: colors.border }]}>
            {child}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
});
