import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItems: (keys) => Promise.resolve(keys.map((key) => values.get(key) ?? null)),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItems(keys) {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}
