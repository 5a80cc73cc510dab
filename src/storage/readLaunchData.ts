import type { Profile } from '../domain/profile';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readDrafts, type StoredDrafts } from './draftStorage';
import { readGames, type StoredGames } from './gameStorage';
import {
  filterGroupGameKeys,
  getKeyGameId,
  isDraftKey,
  isGameKey,
  isNewerFormatKey,
  PROFILE_KEY,
} from './keys';
import { readProfile } from './profileStorage';

/** The number of newest games of the current group that are read before the first render. */
export const LAUNCH_GAME_COUNT = 10;

export interface StoredLaunchData {
  status: 'stored';
  profile: Profile;
  storedGames: StoredGames;
  storedDrafts: StoredDrafts;
  remainingGameKeys: string[];
}

export type LaunchData =
  | StoredLaunchData
  | { status: 'empty' }
  | { status: 'newerFormat' }
  | { status: 'profileUnreadable'; remainingGameKeys: string[] };

/** Reads what the first screen needs. Rejects when the storage is unavailable. */
export async function readLaunchData(storage: KeyValueStorage): Promise<LaunchData> {
  const keys = await storage.getAllKeys();
  if (keys.some(isNewerFormatKey)) return { status: 'newerFormat' };

  const allGameKeys = keys.filter(isGameKey);
  if (allGameKeys.length === 0 && !keys.includes(PROFILE_KEY)) return { status: 'empty' };

  const profile = await readProfile(storage);
  if (profile === null) return { status: 'profileUnreadable', remainingGameKeys: allGameKeys };

  const deletedKeys = new Set(profile.deletedGroupIds.flatMap((id) => filterGroupGameKeys(allGameKeys, id)));
  const gameKeys = allGameKeys.filter((key) => !deletedKeys.has(key));
  const draftGameIds = new Set(keys.filter(isDraftKey).map(getKeyGameId));
  const launchKeys = new Set([
    ...filterGroupGameKeys(gameKeys, profile.settings.currentGroupId).sort().slice(-LAUNCH_GAME_COUNT),
    ...gameKeys.filter((key) => draftGameIds.has(getKeyGameId(key))),
  ]);

  const storedGames = await readGames(storage, [...launchKeys]);
  const storedDrafts = await readDrafts(
    storage,
    storedGames.games.filter((game) => draftGameIds.has(game.id)),
  );
  const remainingGameKeys = gameKeys.filter((key) => !launchKeys.has(key));
  return { status: 'stored', profile, storedGames, storedDrafts, remainingGameKeys };
}
