import type { RestoreOptions } from '../../src/store/BackupActions';
import type { StoredData } from '../builders';
import { createPickedFile, getFileText } from '../fakes/createFakeFiles';
import { launchStore, requireValue, type TestStore } from './launchStore';

export function getSharedText(store: TestStore): string {
  const file = store.services.files.sharedFiles.at(-1);
  if (!file) throw new Error('No file was shared: sharedFiles is empty');
  return getFileText(file);
}

export async function backUpStore(store: TestStore): Promise<string> {
  requireValue(await store.actions.createBackup());
  return getSharedText(store);
}

/** Returns the backup that another phone with `data` would create. */
export async function createBackupText(data: StoredData = {}): Promise<string> {
  return backUpStore(await launchStore(data));
}

export function pickBackupText(store: TestStore, text: string) {
  store.services.files.setPickedFile(createPickedFile(text));
  return store.actions.pickBackup();
}

export async function planBackupText(store: TestStore, text: string) {
  return requireValue(await pickBackupText(store, text));
}

export async function restoreBackupText(store: TestStore, text: string, options?: RestoreOptions) {
  return store.actions.restoreBackup(await planBackupText(store, text), options);
}

/** Returns everything that a backup carries. */
export function selectRecords(store: TestStore) {
  const { profile, gamesByGroupId } = store.getState();
  const games = profile?.groups.flatMap((group) => gamesByGroupId[group.id] ?? []);
  return { groups: profile?.groups, players: profile?.players, games };
}
