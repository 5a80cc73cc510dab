import type { KeyValueStorage } from '../services/KeyValueStorage';

/**
 * Resolves to one value per key, with null for a key that is missing or that fails by itself.
 * Rejects when each of several keys fails, which indicates that the storage is unavailable.
 */
export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  try {
    return await storage.getItems(keys);
  } catch (error) {
    // One bad value rejects the whole batch, so the keys are read separately.
    const outcomes = await Promise.allSettled(keys.map((key) => storage.getItems([key])));
    if (keys.length > 1 && outcomes.every((outcome) => outcome.status === 'rejected')) throw error;
    return outcomes.map((outcome) => (outcome.status === 'fulfilled' ? (outcome.value[0] ?? null) : null));
  }
}
