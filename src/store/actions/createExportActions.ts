import { createFailure, createSuccess } from '../../domain/result';
import { catchAsFailure } from '../../storage/catchAsFailure';
import { createBackupFile } from '../../storage/backup/createBackupFile';
import { createCsvFile } from '../../storage/csv/createCsvFile';
import { filterGroupGameKeys } from '../../storage/keys';
import type { ActionContext } from '../ActionContext';
import type { BackupActions } from '../BackupActions';
import { commitSettings } from '../commits';
import { getStateWithAllGames } from '../enqueueWithAllGames';
import { selectGroupGames, selectProfile } from '../selectors';

/** Both actions work on a snapshot outside the queue, because the share sheet can stay open indefinitely. */
export function createExportActions(
  context: ActionContext,
): Pick<BackupActions, 'createBackup' | 'exportCsv'> {
  const { services, enqueue } = context;

  return {
    async createBackup() {
      const snapshot = await getStateWithAllGames(context);
      if (!snapshot.ok) return snapshot;
      const state = snapshot.value;
      const profile = selectProfile(state);
      const games = profile.groups.flatMap((group) => selectGroupGames(state, group.id));
      const unreadableKeys = profile.groups.flatMap(({ id }) =>
        filterGroupGameKeys(state.unreadableGameKeys, id),
      );

      const createdAt = services.getCurrentTime().toISOString();
      const file = await createBackupFile(profile, games, createdAt);
      const share = await catchAsFailure(services, 'shareFailed', () => services.files.shareFile(file));
      if (!share.ok) return share;

      const result = await enqueue(() => commitSettings(context, { lastBackupAt: createdAt }));
      return result.ok ? createSuccess({ unreadableGameCount: unreadableKeys.length }) : result;
    },

    async exportCsv(groupId, options) {
      const snapshot = await getStateWithAllGames(context);
      if (!snapshot.ok) return snapshot;
      const games = selectGroupGames(snapshot.value, groupId)
        .filter((game) => game.status !== 'abandoned' && game.hands.length > 0)
        .reverse();
      if (games.length === 0) return createFailure({ code: 'noHands' });

      const { players } = selectProfile(snapshot.value);
      const file = await createCsvFile(games, players, options, services.getCurrentTime().toISOString());
      return catchAsFailure(services, 'shareFailed', () => services.files.shareFile(file));
    },
  };
}
