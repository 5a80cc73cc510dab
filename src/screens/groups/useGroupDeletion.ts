import type { Group } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import type { AppState } from '../../store/AppState';
import { selectGroupGames } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDialogs } from '../common/useDialogs';

/** Omits abandoned games, which no screen shows. */
function selectGameCount(state: AppState, groupId: string): number {
  return selectGroupGames(state, groupId).filter((game) => game.status !== 'abandoned').length;
}

/** Returns a function that deletes a group after a confirmation. Requires every game to be loaded. */
export function useGroupDeletion(): (group: Group) => void {
  const { t } = useI18n();
  const store = useAppStore();
  const { confirmDestructiveAction, reportFailure } = useDialogs();

  return useAsyncAction(async ({ id, name }: Group) => {
    const count = selectGameCount(store.getState(), id);
    const isConfirmed = await confirmDestructiveAction({
      title: t('groups.deleteTitle', { name }),
      message: count === 0 ? t('groups.deleteMessageNoGames') : t('groups.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) reportFailure(await store.actions.deleteGroup(id));
  }).run;
}
