import { calculateHandScore } from './calculateHandScore';
import { getHandIndex, findHand, type Game, type GameSetup, type Hand } from './game';
import { findDreamHandTeamIndex, findWinnerTeamIndex } from './gameOutcome';
import type { HandIssue } from './handIssue';
import { mapPair, type Pair } from './pair';
import { createFailure, createSuccess, type Result } from './result';
import type { RuleSet } from './ruleSet';
import type { TeamHand } from './teamHand';
import { validateHand } from './validateHand';

interface NewGame extends GameSetup {
  id: string;
  groupId: string;
  rulesSnapshot: RuleSet;
}

export function createGame(newGame: NewGame, timestamp: string): Game {
  return {
    ...newGame,
    hands: [],
    status: 'active',
    winnerTeamIndex: null,
    startedAt: timestamp,
    finishedAt: null,
    updatedAt: timestamp,
  };
}

function scoreEntries(entries: Pair<TeamHand>, rules: RuleSet): Hand['entries'] {
  return mapPair(entries, (entry) => ({ ...entry, score: calculateHandScore(entry, rules) }));
}

/**
 * Derives hand indexes, scores, `status`, `winnerTeamIndex` and `finishedAt` from the hands of `game`.
 * `timestamp` becomes `finishedAt` only when the game has a winner and had no `finishedAt`.
 */
export function recomputeGame(game: Game, timestamp: string): Game {
  const hands = game.hands.map((hand, index): Hand => ({
    ...hand,
    index,
    entries: scoreEntries(hand.entries, game.rulesSnapshot),
  }));
  const scoredGame: Game = { ...game, hands, winnerTeamIndex: null, finishedAt: null };
  if (game.status === 'abandoned') return scoredGame;

  const winnerTeamIndex = findWinnerTeamIndex(scoredGame);
  if (winnerTeamIndex === null) return { ...scoredGame, status: 'active' };
  return { ...scoredGame, status: 'finished', winnerTeamIndex, finishedAt: game.finishedAt ?? timestamp };
}

/** Extends `validateHand` with the rule that depends on the position of `handId` in `game`. */
export function validateHandInGame(game: Game, handId: string, entries: Pair<TeamHand>): HandIssue[] {
  const issues = validateHand(entries, game.rulesSnapshot);
  const handIndex = getHandIndex(game, handId);
  const teamIndex = findDreamHandTeamIndex(entries);
  if (teamIndex !== null && handIndex < game.hands.length - 1) {
    issues.push({ teamIndex, field: 'specialHand', code: 'dreamHandNotLast' });
  }
  return issues;
}

/** Replaces the hand with `handId`, or appends it when `game` has none. */
export function upsertHand(
  game: Game,
  handId: string,
  entries: Pair<TeamHand>,
  timestamp: string,
): Result<Game, HandIssue[]> {
  const issues = validateHandInGame(game, handId, entries);
  if (issues.length > 0) return createFailure(issues);

  const existingHand = findHand(game, handId);
  const hand: Hand = {
    id: handId,
    gameId: game.id,
    index: getHandIndex(game, handId),
    entries: scoreEntries(entries, game.rulesSnapshot),
    createdAt: existingHand?.createdAt ?? timestamp,
  };
  const hands = [...game.hands];
  hands[hand.index] = hand;
  return createSuccess(recomputeGame({ ...game, hands, updatedAt: timestamp }, timestamp));
}

export function removeHand(game: Game, handId: string, timestamp: string): Game {
  const hands = game.hands.filter((hand) => hand.id !== handId);
  return recomputeGame({ ...game, hands, updatedAt: timestamp }, timestamp);
}

export function markGameAbandoned(game: Game, timestamp: string): Game {
  return { ...game, status: 'abandoned', updatedAt: timestamp };
}
