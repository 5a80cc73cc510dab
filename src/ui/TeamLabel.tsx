import { StyleSheet, View } from 'react-native';
import type { TeamIndex } from '../domain/pair';
import { AppText } from './AppText';
import { Suit } from './cards/Suit';
import { TEAM_SUITS } from './cards/suits';
import { TEAM_COLOR_NAMES } from './theme/colors';
import { useColors } from './theme/ThemeContext';
import { TYPOGRAPHY, type TextVariant } from './theme/typography';

interface TeamLabelProps {
  teamIndex: TeamIndex;
  name: string;
  variant?: TextVariant;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
}

/** A team's suit and name in the team's colour. */
export function TeamLabel({ teamIndex, name, variant = 'heading', ...textProps }: TeamLabelProps) {
  const colorName = TEAM_COLOR_NAMES[teamIndex];
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Suit
        suit={TEAM_SUITS[teamIndex]}
        size={TYPOGRAPHY[variant].fontSize * 0.75}
        color={colors[colorName]}
      />
      <AppText variant={variant} color={colorName} {...textProps}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1, maxWidth: '100%' },
});
