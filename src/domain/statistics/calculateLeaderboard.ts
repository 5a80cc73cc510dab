import type { Game } from '../game';
import { TEAM_INDEXES } from '../pair';
import type { Player } from '../profile';
import { addGameToTotals, EMPTY_PLAYER_TOTALS, type PlayerTotals } from './playerTotals';
import { compareWinRecords } from './winRecord';

export interface LeaderboardEntry {
  player: Player;
  /** Starts at 1 and is shared by players with equal wins and win rate. Null for a player without games. */
  rank: number | null;
  totals: PlayerTotals;
}

function calculateTotalsByPlayerId(games: readonly Game[]): Map<string, PlayerTotals> {
  const totalsByPlayerId = new Map<string, PlayerTotals>();
  for (const game of games) {
    if (game.status !== 'finished') continue;
    for (const teamIndex of TEAM_INDEXES) {
      for (const playerId of game.teams[teamIndex].playerIds) {
        const totals = totalsByPlayerId.get(playerId) ?? EMPTY_PLAYER_TOTALS;
        totalsByPlayerId.set(playerId, addGameToTotals(totals, game, teamIndex));
      }
    }
  }
  return totalsByPlayerId;
}

/** Counts the finished `games` and returns one entry per player, sorted by wins, win rate, then name. */
export function calculateLeaderboard(
  players: readonly Player[],
  games: readonly Game[],
  compareNames: (first: string, second: string) => number,
): LeaderboardEntry[] {
  const totalsByPlayerId = calculateTotalsByPlayerId(games);
  const entries = players
    .map((player) => ({ player, totals: totalsByPlayerId.get(player.id) ?? EMPTY_PLAYER_TOTALS }))
    .sort(
      (first, second) =>
        compareWinRecords(first.totals, second.totals) || compareNames(first.player.name, second.player.name),
    );

  return entries.map(({ player, totals }) => {
    const firstTiedIndex = entries.findIndex((entry) => compareWinRecords(entry.totals, totals) === 0);
    return { player, totals, rank: totals.gameCount === 0 ? null : firstTiedIndex + 1 };
  });
}
