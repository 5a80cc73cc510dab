/** Persistent string storage. Every method rejects on failure. Only `setItem` is atomic. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  /** Resolves to one value per key, in the order of `keys`, with null for a missing key. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  /** `value` is JSON. An implementation may append whitespace to it. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}
