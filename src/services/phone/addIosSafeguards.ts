import type { KeyValueStorage } from '../KeyValueStorage';
import { createFailureLogger } from './logFailure';

/**
 * A longer value has its own file, which is replaced atomically; the others share one manifest. When a value
 * shrinks to this length, its file is deleted before the manifest is saved, so an interruption loses it.
 */
const MAX_INLINE_LENGTH = 1024;

function getFailedKey(error: unknown): string | undefined {
  return error instanceof Error && 'key' in error && typeof error.key === 'string' ? error.key : undefined;
}

/** Closes the cases in which `storage`, which is AsyncStorage on iOS (RNCAsyncStorage.mm), loses data. */
export function addIosSafeguards(storage: KeyValueStorage): KeyValueStorage {
  // After a file read fails, the native module reports its key as missing until the app restarts.
  const unreadableKeys = new Set<string>();
  // Loaded by the first write.
  let storedKeys: Set<string> | undefined;

  async function getAllKeys() {
    return [...new Set([...(await storage.getAllKeys()), ...unreadableKeys])];
  }

  return {
    getAllKeys,

    async getItems(keys) {
      const unreadableKey = keys.find((key) => unreadableKeys.has(key));
      if (unreadableKey !== undefined) throw new Error(`Value is unreadable: key=${unreadableKey}`);
      try {
        return await storage.getItems(keys);
      } catch (error) {
        const failedKey = getFailedKey(error);
        if (failedKey !== undefined) unreadableKeys.add(failedKey);
        throw error;
      }
    },

    async setItem(key, value) {
      storedKeys ??= new Set(await getAllKeys());
      try {
        await storage.setItem(key, value.padEnd(MAX_INLINE_LENGTH + 1));
      } catch (error) {
        // A new key stays in the in-memory manifest when saving the manifest fails. Unless it is removed, a
        // retry succeeds without saving the manifest, and the next save of the manifest stores the failed value.
        if (!storedKeys.has(key)) await storage.removeItems([key]).catch(createFailureLogger('removeItems'));
        throw error;
      }
      storedKeys.add(key);
      unreadableKeys.delete(key);
    },

    removeItems(keys) {
      for (const key of keys) {
        storedKeys?.delete(key);
        unreadableKeys.delete(key);
      }
      return storage.removeItems(keys);
    },
  };
}
