/** Returns `now` as a timestamp, or 1 ms after `previousTimestamp` when the clock has not passed it. */
export function createLaterTimestamp(now: Date, previousTimestamp: string | undefined): string {
  const earliestTime = previousTimestamp === undefined ? 0 : Date.parse(previousTimestamp) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
