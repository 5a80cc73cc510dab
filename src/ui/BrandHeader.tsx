import { View } from 'react-native';
import { LightStatusBar } from './LightStatusBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { BRAND_COLORS } from './theme/colors';
import { ThemeContext, useColors } from './theme/ThemeContext';

/** The header of a screen that starts with a `HeroPanel`. */
export function BrandHeader(props: ScreenHeaderProps) {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.brandStart }}>
      <LightStatusBar />
      <ThemeContext value={BRAND_COLORS}>
        <ScreenHeader {...props} />
      </ThemeContext>
    </View>
  );
}
