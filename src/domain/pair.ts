/** One value per team, indexed by `TeamIndex`. */
export type Pair<T> = readonly [T, T];

export type TeamIndex = 0 | 1;

export const TEAM_INDEXES: Pair<TeamIndex> = [0, 1];

export function getOtherTeamIndex(teamIndex: TeamIndex): TeamIndex {
  return teamIndex === 0 ? 1 : 0;
}

export function mapPair<T, U>(pair: Pair<T>, transform: (item: T, teamIndex: TeamIndex) => U): Pair<U> {
  return [transform(pair[0], 0), transform(pair[1], 1)];
}

export function replacePairItem<T>(pair: Pair<T>, teamIndex: TeamIndex, item: T): Pair<T> {
  return teamIndex === 0 ? [item, pair[1]] : [pair[0], item];
}
