import type { Game } from './game';
import { calculateTotals, getLeadingTeamIndex } from './gameTotals';
import { TEAM_INDEXES, type Pair, type TeamIndex } from './pair';
import { getSpecialHand, type TeamHand } from './teamHand';

export function findDreamHandTeamIndex(entries: Pair<TeamHand>): TeamIndex | null {
  return TEAM_INDEXES.find((teamIndex) => getSpecialHand(entries[teamIndex]) === 'dreamHand') ?? null;
}

function findDreamHandWinner(game: Game): TeamIndex | null {
  const lastHand = game.hands.at(-1);
  return lastHand ? findDreamHandTeamIndex(lastHand.entries) : null;
}

export function isWonByDreamHand(game: Game): boolean {
  return findDreamHandWinner(game) !== null;
}

/** Returns the winner according to the last hand and the totals after it, or null when play continues. */
export function findWinnerTeamIndex(game: Game): TeamIndex | null {
  const dreamHandWinner = findDreamHandWinner(game);
  if (dreamHandWinner !== null) return dreamHandWinner;

  const totals = calculateTotals(game);
  return Math.max(...totals) >= game.rulesSnapshot.target ? getLeadingTeamIndex(totals) : null;
}

export function isTiedAtTarget(game: Game): boolean {
  const [firstTotal, secondTotal] = calculateTotals(game);
  return game.status === 'active' && firstTotal === secondTotal && firstTotal >= game.rulesSnapshot.target;
}
