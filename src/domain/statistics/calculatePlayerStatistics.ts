import type { Game } from '../game';
import { getOtherTeamIndex, TEAM_INDEXES, type TeamIndex } from '../pair';
import { addGameToTotals, EMPTY_PLAYER_TOTALS, type PlayerTotals } from './playerTotals';
import { addResult, compareWinRecords, EMPTY_WIN_RECORD, type WinRecord } from './winRecord';

const RECENT_RESULT_COUNT = 5;

/** A finished game, seen from the player's team. */
export interface GameResult {
  game: Game;
  teamIndex: TeamIndex;
  partnerId: string;
  isWin: boolean;
}

/** The player's games and wins with, or against, the player `otherPlayerId`. */
export interface PairRecord extends WinRecord {
  otherPlayerId: string;
}

export interface PlayerStatistics {
  totals: PlayerTotals;
  longestWinStreak: number;
  /** Newest first. */
  recentResults: GameResult[];
  /** Sorted by wins, then win rate, like `opponentRecords`. */
  partnerRecords: PairRecord[];
  opponentRecords: PairRecord[];
}

function getGameResults(playerId: string, games: readonly Game[]): GameResult[] {
  const results: GameResult[] = [];
  for (const game of games) {
    if (game.status !== 'finished') continue;
    const teamIndex = TEAM_INDEXES.find((index) => game.teams[index].playerIds.includes(playerId));
    if (teamIndex === undefined) continue;
    const [firstId, secondId] = game.teams[teamIndex].playerIds;
    const partnerId = firstId === playerId ? secondId : firstId;
    results.push({ game, teamIndex, partnerId, isWin: game.winnerTeamIndex === teamIndex });
  }
  return results;
}

function findLongestWinStreak(results: readonly GameResult[]): number {
  let longestStreak = 0;
  let streak = 0;
  for (const { isWin } of results) {
    streak = isWin ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

function calculatePairRecords(
  results: readonly GameResult[],
  getOtherPlayerIds: (result: GameResult) => readonly string[],
): PairRecord[] {
  const recordsByPlayerId = new Map<string, WinRecord>();
  for (const result of results) {
    for (const otherPlayerId of getOtherPlayerIds(result)) {
      const record = recordsByPlayerId.get(otherPlayerId) ?? EMPTY_WIN_RECORD;
      recordsByPlayerId.set(otherPlayerId, addResult(record, result.isWin));
    }
  }
  return [...recordsByPlayerId]
    .map(([otherPlayerId, record]) => ({ otherPlayerId, ...record }))
    .sort(compareWinRecords);
}

/** Counts the finished games of `playerId`. `games` must be sorted newest first. */
export function calculatePlayerStatistics(playerId: string, games: readonly Game[]): PlayerStatistics {
  const results = getGameResults(playerId, games);
  return {
    totals: results.reduce(
      (totals, { game, teamIndex }) => addGameToTotals(totals, game, teamIndex),
      EMPTY_PLAYER_TOTALS,
    ),
    longestWinStreak: findLongestWinStreak(results),
    recentResults: results.slice(0, RECENT_RESULT_COUNT),
    partnerRecords: calculatePairRecords(results, ({ partnerId }) => [partnerId]),
    opponentRecords: calculatePairRecords(
      results,
      ({ game, teamIndex }) => game.teams[getOtherTeamIndex(teamIndex)].playerIds,
    ),
  };
}
