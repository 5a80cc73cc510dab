import type { Pair, TeamIndex } from './pair';
import type { RuleSet } from './ruleSet';
import type { TeamHand } from './teamHand';

export interface Team {
  name: string;
  playerIds: Pair<string>;
}

export type ScoredTeamHand = TeamHand & { score: number };

export interface Hand {
  id: string;
  gameId: string;
  /** Position in `Game.hands`. */
  index: number;
  entries: Pair<ScoredTeamHand>;
  createdAt: string;
}

/** The choices made before the first deal. */
export interface GameSetup {
  teams: Pair<Team>;
  /** Seats 0 to 3 are A1, B1, A2, B2. */
  firstDealerSeat: number;
  /** Totals carried over from paper. */
  startingTotals: Pair<number>;
}

/** Timestamps are ISO 8601 strings in UTC. */
export interface Game extends GameSetup {
  id: string;
  groupId: string;
  rulesSnapshot: RuleSet;
  hands: readonly Hand[];
  status: 'active' | 'finished' | 'abandoned';
  winnerTeamIndex: TeamIndex | null;
  startedAt: string;
  finishedAt: string | null;
  updatedAt: string;
}

export function findHand(game: Game, handId: string): Hand | undefined {
  return game.hands.find((hand) => hand.id === handId);
}

export function hasPlayer(game: Game, playerId: string): boolean {
  return game.teams.some((team) => team.playerIds.includes(playerId));
}

/** Returns the timestamp that History lists `game` under. */
export function getGameDate(game: Game): string {
  return game.finishedAt ?? game.startedAt;
}

/** Returns the index of the hand with `handId`, or the index that a new hand would get. */
export function getHandIndex(game: Game, handId: string): number {
  return findHand(game, handId)?.index ?? game.hands.length;
}
