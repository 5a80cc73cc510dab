import type { Game } from '../game';
import type { TeamIndex } from '../pair';
import type { Variant } from '../ruleSet';
import { countCanastas } from '../teamHand';
import { addResult, EMPTY_WIN_RECORD, type WinRecord } from './winRecord';

export interface PlayerTotals extends WinRecord {
  canastaCount: number;
  /** The highest score of one hand in each variant played. Scores of different variants are not comparable. */
  bestHandScores: Partial<Record<Variant, number>>;
}

export const EMPTY_PLAYER_TOTALS: PlayerTotals = { ...EMPTY_WIN_RECORD, canastaCount: 0, bestHandScores: {} };

/** Returns `totals` with the result of the team at `teamIndex` in the finished `game` added. */
export function addGameToTotals(totals: PlayerTotals, game: Game, teamIndex: TeamIndex): PlayerTotals {
  const { variant } = game.rulesSnapshot;
  let { canastaCount, bestHandScores } = totals;
  for (const { entries } of game.hands) {
    const teamHand = entries[teamIndex];
    canastaCount += countCanastas(teamHand);
    if (teamHand.score > (bestHandScores[variant] ?? -Infinity)) {
      bestHandScores = { ...bestHandScores, [variant]: teamHand.score };
    }
  }
  const { gameCount, winCount } = addResult(totals, game.winnerTeamIndex === teamIndex);
  return { gameCount, winCount, canastaCount, bestHandScores };
}
