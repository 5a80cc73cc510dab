import type { KeyValueStorage } from '../KeyValueStorage';

/** SQLite stores a longer value, but Android's 2 MiB cursor window can never read it back. */
const MAX_VALUE_BYTE_COUNT = 2_000_000;

/** Makes `storage`, which is AsyncStorage on Android, reject a value that it could not read again. */
export function addAndroidSafeguards(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_VALUE_BYTE_COUNT) {
        throw new Error(`Value is too large: key=${key}, byteCount=${byteCount}`);
      }
      await storage.setItem(key, value);
    },
  };
}
