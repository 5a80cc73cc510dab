import { StyleSheet } from 'react-native';
import type { Game } from '../../domain/game';
import type { TeamIndex } from '../../domain/pair';
import { AppText } from '../../ui/AppText';
import { TeamColumns } from '../../ui/TeamColumns';
import { TeamLabel } from '../../ui/TeamLabel';
import { getTeamColors } from '../../ui/theme/colors';
import { BUTTON_HEIGHT, RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';

interface TeamPickerProps {
  game: Game;
  value: TeamIndex;
  onChange: (teamIndex: TeamIndex) => void;
  /** Returns what is currently set for a team. */
  describeTeam: (teamIndex: TeamIndex) => string;
}

/** Chooses the team that a sheet's options apply to. */
export function TeamPicker({ game, value, onChange, describeTeam }: TeamPickerProps) {
  const colors = useColors();
  return (
    <TeamColumns>
      {(teamIndex) => {
        const { accent, tint } = getTeamColors(colors, teamIndex);
        const { name } = game.teams[teamIndex];
        const isSelected = teamIndex === value;
        const fill = isSelected
          ? { backgroundColor: tint, borderColor: accent }
          : { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <Touchable
            role="radio"
            label={[name, describeTeam(teamIndex)].join(', ')}
            aria-checked={isSelected}
            onPress={() => onChange(teamIndex)}
            style={[styles.tile, fill]}
          >
            <TeamLabel teamIndex={teamIndex} name={name} variant="label" numberOfLines={1} />
            <AppText variant="heading" align="center">
              {describeTeam(teamIndex)}
            </AppText>
          </Touchable>
        );
      }}
    </TeamColumns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 8,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
});
