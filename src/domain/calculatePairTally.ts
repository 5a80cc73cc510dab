import type { Game, Team } from './game';
import { getOtherTeamIndex, mapPair, type Pair } from './pair';

function hasSamePlayers(first: Team, second: Team): boolean {
  return first.playerIds.every((playerId) => second.playerIds.includes(playerId));
}

function isWinOver(game: Game, winner: Team, loser: Team): boolean {
  if (game.winnerTeamIndex === null) return false;
  return (
    hasSamePlayers(game.teams[game.winnerTeamIndex], winner) &&
    hasSamePlayers(game.teams[getOtherTeamIndex(game.winnerTeamIndex)], loser)
  );
}

/** Counts each pair's wins over the other pair in `games`, up to and including `game`. */
export function calculatePairTally(game: Game, games: readonly Game[]): Pair<number> {
  const precedingGames = games.filter(({ startedAt }) => startedAt <= game.startedAt);
  return mapPair(game.teams, (team, teamIndex) => {
    const opponents = game.teams[getOtherTeamIndex(teamIndex)];
    return precedingGames.filter((precedingGame) => isWinOver(precedingGame, team, opponents)).length;
  });
}
