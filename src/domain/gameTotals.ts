import type { Game, Hand } from './game';
import type { Pair, TeamIndex } from './pair';

function addHand(totals: Pair<number>, { entries }: Hand): Pair<number> {
  return [totals[0] + entries[0].score, totals[1] + entries[1].score];
}

/** Returns both totals after the last hand. */
export function calculateTotals(game: Game): Pair<number> {
  return game.hands.reduce(addHand, game.startingTotals);
}

export function calculateTotalsBeforeHand(game: Game, handIndex: number): Pair<number> {
  return game.hands.slice(0, handIndex).reduce(addHand, game.startingTotals);
}

/** Returns the starting totals followed by the totals after each hand. */
export function calculateRunningTotals(game: Game): Pair<number>[] {
  let totals = game.startingTotals;
  const runningTotals = [totals];
  for (const hand of game.hands) {
    totals = addHand(totals, hand);
    runningTotals.push(totals);
  }
  return runningTotals;
}

/** Returns null when `totals` are equal. */
export function getLeadingTeamIndex(totals: Pair<number>): TeamIndex | null {
  if (totals[0] === totals[1]) return null;
  return totals[0] > totals[1] ? 0 : 1;
}

export function hasStartingTotals(startingTotals: Pair<number>): boolean {
  return startingTotals.some((total) => total !== 0);
}
