import { SEAT_COUNT } from '../../domain/dealer';
import { mapPair, TEAM_INDEXES, type Pair, type TeamIndex } from '../../domain/pair';

/** Each team's two player IDs, with null for an empty seat. */
export type Seating = Pair<Pair<string | null>>;

const EMPTY_SEATING: Seating = [
  [null, null],
  [null, null],
];

/** Preselects the teams when `playerIds` are exactly four. */
export function createInitialSeating(playerIds: readonly string[]): Seating {
  const [first = null, second = null, third = null, fourth = null] = playerIds;
  if (playerIds.length !== SEAT_COUNT) return EMPTY_SEATING;
  return [
    [first, second],
    [third, fourth],
  ];
}

export function findSeatedTeamIndex(seating: Seating, playerId: string): TeamIndex | undefined {
  return TEAM_INDEXES.find((teamIndex) => seating[teamIndex].includes(playerId));
}

export function countEmptySeats(seating: Seating): number {
  return seating.flat().filter((playerId) => playerId === null).length;
}

/** Returns the team that receives the next player: `preferredTeamIndex` while it has an empty seat. */
export function findOpenTeamIndex(seating: Seating, preferredTeamIndex: TeamIndex): TeamIndex | undefined {
  return [preferredTeamIndex, ...TEAM_INDEXES].find((teamIndex) => seating[teamIndex].includes(null));
}

/** `teamIndex` must have an empty seat. */
export function seatPlayer(seating: Seating, playerId: string, teamIndex: TeamIndex): Seating {
  return mapPair(seating, ([first, second], index) => {
    if (index !== teamIndex) return [first, second];
    return first === null ? [playerId, second] : [first, playerId];
  });
}

export function unseatPlayer(seating: Seating, playerId: string): Seating {
  return mapPair(seating, (seats) => mapPair(seats, (seatedId) => (seatedId === playerId ? null : seatedId)));
}

export function isSeatingComplete(seating: Seating): seating is Pair<Pair<string>> {
  return countEmptySeats(seating) === 0;
}

/** Returns the player IDs in dealing order, so an index is a seat. */
export function getDealingOrder([firstTeam, secondTeam]: Seating): (string | null)[] {
  return [firstTeam[0], secondTeam[0], firstTeam[1], secondTeam[1]];
}
