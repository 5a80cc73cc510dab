import type { Game } from '../domain/game';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { filterGroupGameKeys, getDraftKey, getGameKey, getKeyGameId } from './keys';
import { parseJson } from './parseJson';
import { processInBatches } from './processInBatches';
import { readValues } from './readValues';
import { isGame } from './recordShapes';

const KEY_BATCH_SIZE = 100;

export interface StoredGames {
  games: Game[];
  unreadableKeys: string[];
}

export async function readGames(storage: KeyValueStorage, keys: readonly string[]): Promise<StoredGames> {
  const storedGames: StoredGames = { games: [], unreadableKeys: [] };
  await processInBatches(keys, KEY_BATCH_SIZE, async (batchKeys) => {
    const values = await readValues(storage, batchKeys);
    for (const [index, key] of batchKeys.entries()) {
      const game = parseJson(values[index] ?? null);
      if (isGame(game) && getGameKey(game) === key) storedGames.games.push(game);
      else storedGames.unreadableKeys.push(key);
    }
  });
  return storedGames;
}

export function writeGame(storage: KeyValueStorage, game: Game): Promise<void> {
  return storage.setItem(getGameKey(game), JSON.stringify(game));
}

export function removeGame(storage: KeyValueStorage, game: Game): Promise<void> {
  return storage.removeItems([getGameKey(game)]);
}

/** Removes every game of `groupIds`, readable or not, and the drafts of those games. */
export async function removeGroupGames(storage: KeyValueStorage, groupIds: readonly string[]): Promise<void> {
  const keys = await storage.getAllKeys();
  const gameKeys = groupIds.flatMap((groupId) => filterGroupGameKeys(keys, groupId));
  const draftKeys = new Set(gameKeys.map((key) => getDraftKey(getKeyGameId(key))));
  const removedKeys = [...keys.filter((key) => draftKeys.has(key)), ...gameKeys];
  await processInBatches(removedKeys, KEY_BATCH_SIZE, (batchKeys) => storage.removeItems(batchKeys));
}
