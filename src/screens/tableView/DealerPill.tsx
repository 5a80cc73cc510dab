import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game';
import { AppText } from '../../ui/AppText';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { useNextDealerText } from '../common/useNextDealerText';

export function DealerPill({ game }: { game: Game }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
      <AppText
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {useNextDealerText(game)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', paddingHorizontal: 20, paddingVertical: 9, borderRadius: RADII.panel },
  text: { fontSize: 20, lineHeight: 26 },
});
