import { isRecord } from './isRecord';

/** Compares two JSON values, ignoring key order. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isRecord(first) || !isRecord(second)) return first === second;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length && keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}
