import { StyleSheet, View } from 'react-native';
import type { TeamIndex } from '../domain/pair';
import { AppText } from './AppText';
import { getTeamColors, TEAM_COLOR_NAMES } from './theme/colors';
import { RADII } from './theme/metrics';
import { useColors } from './theme/ThemeContext';

/** The first character, with both halves of a flag or with an emoji's skin tone. */
const INITIAL_PATTERN = /^([\u{1F1E6}-\u{1F1FF}]{2}|.[\u{1F3FB}-\u{1F3FF}]?)/u;

interface AvatarProps {
  name: string;
  size?: number;
  teamIndex?: TeamIndex;
}

/** A player's initial in a circle. */
export function Avatar({ name, size = 40, teamIndex }: AvatarProps) {
  const colors = useColors();
  const initial = INITIAL_PATTERN.exec(name)?.[0] ?? '';
  const backgroundColor =
    teamIndex === undefined ? colors.surfaceMuted : getTeamColors(colors, teamIndex).tint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color={teamIndex === undefined ? 'text' : TEAM_COLOR_NAMES[teamIndex]}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
