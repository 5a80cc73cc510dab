import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { isDraftKey } from '../../src/storage/keys';

type KeyMatcher = (key: string) => boolean;

export interface FakeStorage extends KeyValueStorage {
  /** The stored values. Direct access is neither counted nor subject to scripted failures. */
  values: Map<string, string>;
  /** `writeCount` counts successful `setItem` and `removeItems` calls. Byte counts cover values only. */
  counters: { writeCount: number; writtenByteCount: number; readByteCount: number };
  /** Rejects every write and removal of a matching key until `clearFailures`. */
  failWrites: (matchesKey?: KeyMatcher) => void;
  /** Rejects one write or removal. By default it skips drafts, whose writes depend on a timer. */
  failNextWrite: (matchesKey?: KeyMatcher) => void;
  /** Rejects every read that includes a matching key until `clearFailures`. The default also fails `getAllKeys`. */
  failReads: (matchesKey?: KeyMatcher) => void;
  clearFailures: () => void;
  /** Suspends reads that include a matching key until the returned function is called. */
  suspendReads: (matchesKey: KeyMatcher) => () => void;
}

const matchAllKeys: KeyMatcher = () => true;
const matchNoKey: KeyMatcher = () => false;

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  const counters = { writeCount: 0, writtenByteCount: 0, readByteCount: 0 };
  let failsWrite = matchNoKey;
  let failsRead = matchNoKey;
  let suspendsRead = matchNoKey;
  let readsResumed = Promise.resolve();

  function beginWrite(keys: readonly string[]): void {
    if (keys.some((key) => failsWrite(key))) throw new Error(`Scripted write failure: keys=${keys.join()}`);
    counters.writeCount += 1;
  }

  return {
    values,
    counters,

    async getAllKeys() {
      if (failsRead === matchAllKeys) throw new Error('Scripted read failure: getAllKeys');
      return [...values.keys()];
    },

    async getItems(keys) {
      if (keys.some(suspendsRead)) await readsResumed;
      if (keys.some(failsRead)) throw new Error(`Scripted read failure: keys=${keys.join()}`);
      const items = keys.map((key) => values.get(key) ?? null);
      for (const item of items) counters.readByteCount += Buffer.byteLength(item ?? '');
      return items;
    },

    async setItem(key, value) {
      beginWrite([key]);
      counters.writtenByteCount += Buffer.byteLength(value);
      values.set(key, value);
    },

    async removeItems(keys) {
      beginWrite(keys);
      for (const key of keys) values.delete(key);
    },

    failWrites(matchesKey = matchAllKeys) {
      failsWrite = matchesKey;
    },

    failNextWrite(matchesKey = (key) => !isDraftKey(key)) {
      failsWrite = (key) => {
        if (!matchesKey(key)) return false;
        failsWrite = matchNoKey;
        return true;
      };
    },

    failReads(matchesKey = matchAllKeys) {
      failsRead = matchesKey;
    },

    clearFailures() {
      failsWrite = matchNoKey;
      failsRead = matchNoKey;
    },

    suspendReads(matchesKey) {
      let resumeReads = () => {};
      suspendsRead = matchesKey;
      readsResumed = new Promise((resolve) => (resumeReads = resolve));
      return resumeReads;
    },
  };
}
