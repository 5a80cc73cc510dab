import type { Profile } from '../domain/profile';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { PROFILE_KEY } from './keys';
import { parseJson } from './parseJson';
import { isProfile } from './recordShapes';

/** Resolves to null when the value is missing or malformed. */
export async function readProfile(storage: KeyValueStorage): Promise<Profile | null> {
  const [value = null] = await storage.getItems([PROFILE_KEY]);
  const profile = parseJson(value);
  return isProfile(profile) ? profile : null;
}

export function writeProfile(storage: KeyValueStorage, profile: Profile): Promise<void> {
  return storage.setItem(PROFILE_KEY, JSON.stringify(profile));
}
