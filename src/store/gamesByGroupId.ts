import type { Game } from '../domain/game';
import type { AppState } from './AppState';

type GamesByGroupId = AppState['gamesByGroupId'];

function compareNewestFirst(first: Game, second: Game): number {
  if (first.startedAt === second.startedAt) return first.id < second.id ? 1 : -1;
  return first.startedAt < second.startedAt ? 1 : -1;
}

/** Adds or replaces `games` by ID. The arrays of other groups keep their identity. */
export function upsertGames(gamesByGroupId: GamesByGroupId, games: readonly Game[]): GamesByGroupId {
  const gameIds = new Set(games.map((game) => game.id));
  const updatedGamesByGroupId = { ...gamesByGroupId };
  for (const groupId of new Set(games.map((game) => game.groupId))) {
    const newGames = games.filter((game) => game.groupId === groupId);
    const keptGames = (gamesByGroupId[groupId] ?? []).filter((game) => !gameIds.has(game.id));
    updatedGamesByGroupId[groupId] = newGames.concat(keptGames).sort(compareNewestFirst);
  }
  return updatedGamesByGroupId;
}

export function omitGame(gamesByGroupId: GamesByGroupId, { id, groupId }: Game): GamesByGroupId {
  return { ...gamesByGroupId, [groupId]: (gamesByGroupId[groupId] ?? []).filter((game) => game.id !== id) };
}

/** Searches every group. */
export function findLoadedGame(gamesByGroupId: GamesByGroupId, gameId: string): Game | undefined {
  for (const games of Object.values(gamesByGroupId)) {
    const game = games.find(({ id }) => id === gameId);
    if (game) return game;
  }
  return undefined;
}
