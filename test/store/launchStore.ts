import type { Game } from '../../src/domain/game';
import type { Result } from '../../src/domain/result';
import { getGameKey } from '../../src/storage/keys';
import { LAUNCH_GAME_COUNT } from '../../src/storage/readLaunchData';
import { createAppStore } from '../../src/store/createAppStore';
import { buildFinishedGame, buildGroup, buildProfile, seedStorage, type StoredData } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage, type FakeStorage } from '../fakes/createFakeStorage';

export const PRO_PROFILE = buildProfile({ settings: { proUnlocked: true } });

export const TWO_GROUP_PROFILE = buildProfile({
  groups: [buildGroup(), buildGroup({ id: 'group-2', name: 'Family' })],
  settings: { proUnlocked: true },
});

export function createSeededStorage(data: StoredData = {}): FakeStorage {
  const storage = createFakeStorage();
  seedStorage(storage, data);
  return storage;
}

/** Resolves at the first render; older games may still be loading. */
export async function launchStoreOnStorage(storage: FakeStorage) {
  const services = createFakeServices({ storage });
  const store = createAppStore(services);
  await store.actions.launch('My group');
  return { ...store, services, storage };
}

export type TestStore = Awaited<ReturnType<typeof launchStoreOnStorage>>;

/** Resolves when all games are loaded and the clean-up that the launch queued has ended. */
export async function launchStoreAndLoadGames(storage: FakeStorage): Promise<TestStore> {
  const store = await launchStoreOnStorage(storage);
  await store.actions.waitUntilGamesLoaded();
  await store.actions.flushDrafts();
  return store;
}

export function launchStore(data: StoredData = {}): Promise<TestStore> {
  return launchStoreAndLoadGames(createSeededStorage(data));
}

export function launchEmptyStore(): Promise<TestStore> {
  return launchStoreAndLoadGames(createFakeStorage());
}

/** Launches a new store on a copy of what `store` has written so far. */
export function relaunchStore(store: TestStore): Promise<TestStore> {
  return launchStoreAndLoadGames(createFakeStorage(new Map(store.storage.values)));
}

/** Returns finished games that fill the first read of a launch, so any older game loads afterwards. */
export function buildNewestGames(): Game[] {
  return Array.from({ length: LAUNCH_GAME_COUNT }, (_, index) =>
    buildFinishedGame({
      id: `newest-${index}`,
      startedAt: new Date(Date.UTC(2026, 2, 2, index)).toISOString(),
    }),
  );
}

/** Launches with `olderGame` behind `buildNewestGames()`. It loads only after `resumeReads`. */
export async function launchWithSuspendedGame(olderGame: Game, { games = [], ...data }: StoredData = {}) {
  const storage = createSeededStorage({ ...data, games: [olderGame, ...buildNewestGames(), ...games] });
  const resumeReads = storage.suspendReads((key) => key === getGameKey(olderGame));
  return { ...(await launchStoreOnStorage(storage)), resumeReads };
}

export function requireValue<Value>(result: Result<Value | null, unknown>): Value {
  if (result.ok && result.value !== null) return result.value;
  throw new Error(`Expected a value: result=${JSON.stringify(result)}`);
}

export function listRecoveryValues(storage: FakeStorage): unknown[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith('v1/recovery/'))
    .map(([, value]) => JSON.parse(value) as unknown);
}
