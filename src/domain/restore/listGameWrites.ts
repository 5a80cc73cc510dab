import type { Game } from '../game';
import { markGameAbandoned } from '../gameTransitions';
import { createLaterTimestamp } from '../timestamps';
import type { RestorePlan } from './planRestore';

/**
 * Returns the games to write for `plan`, or null when `continuingGameIds` leaves a conflict open.
 * Active games come last, so no group has two active games after any of the writes.
 */
export function listGameWrites(
  plan: RestorePlan,
  continuingGameIds: readonly string[],
  now: Date,
): Game[] | null {
  const gamesById = new Map([...plan.updatedGames, ...plan.addedGames].map((game) => [game.id, game]));
  for (const { candidates } of plan.activeGameConflicts) {
    const continuingCandidate = candidates.find(({ game }) => continuingGameIds.includes(game.id));
    if (!continuingCandidate) return null;
    for (const { game } of candidates.filter((candidate) => candidate !== continuingCandidate)) {
      gamesById.set(game.id, markGameAbandoned(game, createLaterTimestamp(now, game.updatedAt)));
    }
  }

  const games = [...gamesById.values()];
  return [
    ...games.filter((game) => game.status !== 'active'),
    ...games.filter((game) => game.status === 'active'),
  ];
}
