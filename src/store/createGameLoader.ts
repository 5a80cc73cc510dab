import type { StoreApi } from 'zustand/vanilla';
import type { Result } from '../domain/result';
import type { Services } from '../services/Services';
import { catchAsFailure } from '../storage/catchAsFailure';
import { readGames } from '../storage/gameStorage';
import type { AppState } from './AppState';
import { SUCCESS } from './commonResults';
import { upsertGames } from './gamesByGroupId';

type LoadResult = Result<void, { code: 'readFailed' }>;

/** Reads the games that the launch skipped. It runs outside the queue, so a hand can be saved meanwhile. */
export interface GameLoader {
  /** While `keys` is null, the stored games are unknown and every load fails. */
  setRemainingKeys: (keys: readonly string[] | null) => void;
  /** Starts the load, joins the running one or retries a failed one. */
  loadRemainingGames: () => Promise<LoadResult>;
}

export function createGameLoader(store: StoreApi<AppState>, services: Services): GameLoader {
  let remainingKeys: readonly string[] | null = null;
  let runningLoad: Promise<LoadResult> | null = null;

  async function loadGames(keys: readonly string[]): Promise<LoadResult> {
    const result = await catchAsFailure(services, 'readFailed', () => readGames(services.storage, keys));
    runningLoad = null;
    if (!result.ok) {
      store.setState({ gameLoadStatus: 'failed' });
      return result;
    }
    store.setState((state) => ({
      gamesByGroupId: upsertGames(state.gamesByGroupId, result.value.games),
      unreadableGameKeys: [...state.unreadableGameKeys, ...result.value.unreadableKeys],
      gameLoadStatus: 'complete',
    }));
    return SUCCESS;
  }

  return {
    setRemainingKeys(keys) {
      remainingKeys = keys;
    },

    async loadRemainingGames() {
      const { gameLoadStatus } = store.getState();
      if (gameLoadStatus === 'complete') return SUCCESS;
      if (remainingKeys === null) return { ok: false, error: { code: 'readFailed' } };

      runningLoad ??= loadGames(remainingKeys);
      if (gameLoadStatus === 'failed') store.setState({ gameLoadStatus: 'loading' });
      return runningLoad;
    },
  };
}
