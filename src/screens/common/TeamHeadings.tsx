import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game';
import { TeamColumns } from '../../ui/TeamColumns';
import { TeamLabel } from '../../ui/TeamLabel';

/** The team names above a sheet's two columns. */
export function TeamHeadings({ game }: { game: Game }) {
  return (
    <TeamColumns>
      {(teamIndex) => (
        <View style={styles.heading}>
          <TeamLabel teamIndex={teamIndex} name={game.teams[teamIndex].name} numberOfLines={1} />
        </View>
      )}
    </TeamColumns>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
});
