import { act } from '@testing-library/react-native';
import type { Game } from '../src/domain/game';
import { isGameKey } from '../src/storage/keys';
import type { FakeStorage } from './fakes/createFakeStorage';

/** Returns the stored games by ascending start time. */
export function readStoredGames({ values }: FakeStorage): Game[] {
  const gameKeys = [...values.keys()].filter(isGameKey).sort();
  return gameKeys.map((key) => JSON.parse(values.get(key)));
}

/** Keeps writes pending until the returned function is awaited. */
export function suspendWrites(storage: FakeStorage): () => Promise<void> {
  const { setItem } = storage;
  let resumeWrites;
  const writesResumed = new Promise((resolve) => (resumeWrites = resolve));
  storage.setItem = (key, value) => writesResumed.then(() => setItem(key, value));
  return () => act(async () => resumeWrites());
}
