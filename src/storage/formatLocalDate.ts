const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the date of `timestamp` in the device's time zone as YYYY-MM-DD. */
export function formatLocalDate(timestamp: string): string {
  const date = new Date(timestamp);
  return new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE)
    .toISOString()
    .slice(0, 10);
}
