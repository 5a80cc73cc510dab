import { StyleSheet, View } from 'react-native';
import { LightStatusBar } from './LightStatusBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { BRAND_COLORS } from './theme/colors';
import { ThemeContext, useColors } from './theme/ThemeContext';

/** The header of a screen that starts with a `HeroPanel`. */
export function BrandHeader(props: ScreenHeaderProps) {
  const colors = useColors();
  return (
    <View style={[styles.header, { backgroundColor: colors.brandStart }]}>
      <LightStatusBar />
      <ThemeContext value={BRAND_COLORS}>
        <ScreenHeader {...props} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the seam that a fractional pixel ratio leaves above the panel.
  header: { marginBottom: -1, zIndex: 1 },
});
