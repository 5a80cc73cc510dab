import { StyleSheet, View, type ViewProps } from 'react-native';
import { CONTROL_HEIGHT, RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';

interface ControlFrameProps extends ViewProps {
  hasError?: boolean;
  /** The outline colour of a focused control. */
  focusColor?: string;
}

/** The rounded outline of a form control. It overlays the content, so its width never moves the layout. */
export function ControlFrame({
  hasError = false,
  focusColor,
  style,
  children,
  ...viewProps
}: ControlFrameProps) {
  const colors = useColors();
  const highlightColor = hasError ? colors.danger : focusColor;
  const outline = { borderColor: highlightColor ?? colors.border, borderWidth: highlightColor ? 2 : 1 };
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]} {...viewProps}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.outline, outline]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', borderRadius: RADII.control, overflow: 'hidden' },
  outline: { borderRadius: RADII.control, pointerEvents: 'none' },
});
