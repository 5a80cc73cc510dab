import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Game } from '../../domain/game';
import { AppText } from '../../ui/AppText';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { useNextDealerText } from '../common/useNextDealerText';

/** Like `TableHalf`, sized by the screen height. */
export function DealerPill({ game }: { game: Game }) {
  const colors = useColors();
  const fontSize = useWindowDimensions().height * 0.025;
  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
      <AppText
        variant="bodyStrong"
        align="center"
        allowFontScaling={false}
        numberOfLines={2}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {useNextDealerText(game)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', paddingHorizontal: 20, paddingVertical: 8, borderRadius: RADII.panel },
});
