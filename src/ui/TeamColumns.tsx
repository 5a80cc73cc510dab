import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEAM_INDEXES, type TeamIndex } from '../domain/pair';
import { COLUMN_GAP } from './theme/metrics';

/** Two equal columns, one per team. */
export function TeamColumns({ children }: { children: (teamIndex: TeamIndex) => ReactNode }) {
  return (
    <View style={styles.row}>
      {TEAM_INDEXES.map((teamIndex) => (
        <View key={teamIndex} style={styles.column}>
          {children(teamIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
});
