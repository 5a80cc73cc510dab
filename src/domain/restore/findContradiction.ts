import type { Game } from '../game';
import type { Player } from '../profile';
import type { Backup } from './backup';

/**
 * Returns the path of a record in `backup` that differs from the local record of the same ID in a field
 * that never changes, or null. Only an edited file has one, and merging it would duplicate or orphan a game.
 */
export function findContradiction(
  localPlayers: readonly Player[],
  localGames: readonly Game[],
  backup: Backup,
): string | null {
  const playersById = new Map(localPlayers.map((player) => [player.id, player]));
  const playerIndex = backup.players.findIndex(
    (player) => (playersById.get(player.id) ?? player).groupId !== player.groupId,
  );
  if (playerIndex >= 0) return `players.${playerIndex}`;

  const gamesById = new Map(localGames.map((game) => [game.id, game]));
  const gameIndex = backup.games.findIndex((game) => {
    const localGame = gamesById.get(game.id) ?? game;
    return localGame.groupId !== game.groupId || localGame.startedAt !== game.startedAt;
  });
  return gameIndex >= 0 ? `games.${gameIndex}` : null;
}
