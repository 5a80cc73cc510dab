export interface WinRecord {
  gameCount: number;
  winCount: number;
}

export const EMPTY_WIN_RECORD: WinRecord = { gameCount: 0, winCount: 0 };

export function addResult({ gameCount, winCount }: WinRecord, isWin: boolean): WinRecord {
  return { gameCount: gameCount + 1, winCount: isWin ? winCount + 1 : winCount };
}

/** Returns a fraction from 0 to 1, or null when `gameCount` is 0. */
export function getWinRate({ gameCount, winCount }: WinRecord): number | null {
  return gameCount === 0 ? null : winCount / gameCount;
}

/** Sorts by descending wins, then by descending win rate. A record without games sorts last. */
export function compareWinRecords(first: WinRecord, second: WinRecord): number {
  return second.winCount - first.winCount || (getWinRate(second) ?? -1) - (getWinRate(first) ?? -1);
}
