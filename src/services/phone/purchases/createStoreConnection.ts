import { initConnection } from 'expo-iap';
import { logFailure } from '../logFailure';

const STORE_TIMEOUT_MS = 15_000;

export interface StoreConnection {
  /**
   * Connects if necessary, then calls `sendRequest`. Resolves to "unavailable" on a failure or after 15 s.
   * A request that timed out keeps running, so its side effects still happen.
   */
  runRequest: <Value>(sendRequest: () => Promise<Value>) => Promise<Value | 'unavailable'>;
}

/** `addListeners` is called once, before the first connection, because connecting replays past purchases. */
export function createStoreConnection(addListeners: () => void): StoreConnection {
  let hasListeners = false;
  let connection: Promise<void> | undefined;

  async function connectToStore(): Promise<void> {
    if (!hasListeners) addListeners();
    hasListeners = true;
    // On failure, iOS resolves to false and Android rejects.
    if (!(await initConnection()))
      throw new Error('Store connection failed: initConnection resolved to false');
  }

  return {
    async runRequest(sendRequest) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => {
          reject(new Error(`Store request timed out: timeoutMs=${STORE_TIMEOUT_MS}`));
        }, STORE_TIMEOUT_MS);
      });
      try {
        connection ??= connectToStore();
        return await Promise.race([connection.then(sendRequest), timeout]);
      } catch (error) {
        logFailure('runRequest', error);
        connection = undefined;
        return 'unavailable';
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
