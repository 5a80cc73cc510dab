import type { KeyValueStorage } from '../services/KeyValueStorage';
import { getRecoveryKey } from './keys';

/** Preserves the exact text of the unreadable value at `key`, so that `key` can be overwritten. */
export async function copyToRecoveryKey(
  storage: KeyValueStorage,
  key: string,
  recoveryId: string,
): Promise<void> {
  const [value = null] = await storage.getItems([key]);
  if (value !== null) await storage.setItem(getRecoveryKey(recoveryId), JSON.stringify({ key, value }));
}
