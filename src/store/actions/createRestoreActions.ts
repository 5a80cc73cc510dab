import type { Game } from '../../domain/game';
import { isDeepEqual } from '../../domain/isDeepEqual';
import type { Profile } from '../../domain/profile';
import type { Backup } from '../../domain/restore/backup';
import { findContradiction } from '../../domain/restore/findContradiction';
import { listGameWrites } from '../../domain/restore/listGameWrites';
import { planRestore } from '../../domain/restore/planRestore';
import { createSuccess, type Result } from '../../domain/result';
import { catchAsFailure } from '../../storage/catchAsFailure';
import { createContentFailure, readBackupFile } from '../../storage/backup/readBackupFile';
import { writeRestoredGames } from '../../storage/backup/writeRestoredGames';
import { getGameKey } from '../../storage/keys';
import type { ActionContext } from '../ActionContext';
import type { AppState } from '../AppState';
import type { BackupActions, ProgressListener, RestoreError, RestoreOptions } from '../BackupActions';
import {
  commitPendingGroupRemovals,
  commitProfile,
  commitRecoveredProfile,
  publishGames,
  type CommitResult,
} from '../commits';
import { CONFLICT, SUCCESS } from '../commonResults';
import { enqueueWithAllGames, getStateWithAllGames } from '../enqueueWithAllGames';

function selectAllGames(state: AppState): Game[] {
  return Object.values(state.gamesByGroupId).flat();
}

export function createRestoreActions(
  context: ActionContext,
): Pick<BackupActions, 'pickBackup' | 'restoreBackup'> {
  const { services, getState, setState } = context;

  async function commitMergedProfile(profile: Profile): Promise<CommitResult> {
    const localProfile = getState().profile;
    if (localProfile === null) return commitRecoveredProfile(context, profile);
    return isDeepEqual(profile, localProfile) ? SUCCESS : commitProfile(context, profile);
  }

  /** Publishes the written games in one state update, also after a failed write. */
  async function commitGames(games: readonly Game[], onProgress?: ProgressListener): Promise<CommitResult> {
    const unreadableKeys = new Set(getState().unreadableGameKeys);
    const writtenGames: Game[] = [];
    const result = await catchAsFailure(services, 'writeFailed', () =>
      writeRestoredGames(services, games, unreadableKeys, (game) => writtenGames.push(game), onProgress),
    );
    for (const game of writtenGames) unreadableKeys.delete(getGameKey(game));
    publishGames(context, writtenGames, { unreadableGameKeys: [...unreadableKeys] });
    return result;
  }

  async function restoreBackup(backup: Backup, options: RestoreOptions): Promise<Result<void, RestoreError>> {
    // A pending removal would otherwise remove the restored games of that group at the next launch.
    const removal = await commitPendingGroupRemovals(context);
    if (!removal.ok) return removal;

    // The data may have changed since the preview, for example through an interrupted restore.
    const plan = planRestore(getState().profile, selectAllGames(getState()), backup);
    const games = listGameWrites(plan, options.continuingGameIds ?? [], services.getCurrentTime());
    if (games === null) return CONFLICT;

    // The profile is first, so every stored game has its group and players.
    const profileResult = await commitMergedProfile(plan.profile);
    if (!profileResult.ok) return profileResult;
    const result = await commitGames(games, options.onProgress);
    setState({ launchStatus: 'ready' });
    return result;
  }

  return {
    async pickBackup(onProgress) {
      const file = await catchAsFailure(services, 'fileUnreadable', () => services.files.pickFile());
      if (!file.ok) return file;
      if (file.value === null) return createSuccess(null);

      const backup = await readBackupFile(services, file.value, onProgress);
      if (!backup.ok) return backup;
      const snapshot = await getStateWithAllGames(context);
      if (!snapshot.ok) return snapshot;

      const { profile } = snapshot.value;
      const games = selectAllGames(snapshot.value);
      const path = findContradiction(profile?.players ?? [], games, backup.value);
      return path === null
        ? createSuccess(planRestore(profile, games, backup.value))
        : createContentFailure(path);
    },

    restoreBackup: (plan, options = {}) =>
      enqueueWithAllGames(context, () => restoreBackup(plan.backup, options)),
  };
}
