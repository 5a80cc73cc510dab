import type { KeyValueStorage } from '../services/KeyValueStorage';
import { getRecoveryKey, PROFILE_KEY } from './keys';

/** Preserves the exact text of the unreadable `value` of `key`, so that `key` can be overwritten. */
export function writeRecoveryValue(
  storage: KeyValueStorage,
  recoveryId: string,
  key: string,
  value: string,
): Promise<void> {
  return storage.setItem(getRecoveryKey(recoveryId), JSON.stringify({ key, value }));
}

export async function copyProfileToRecoveryKey(storage: KeyValueStorage, recoveryId: string): Promise<void> {
  const [value = null] = await storage.getItems([PROFILE_KEY]);
  if (value !== null) await writeRecoveryValue(storage, recoveryId, PROFILE_KEY, value);
}
