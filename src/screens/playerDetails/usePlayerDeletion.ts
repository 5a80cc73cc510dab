import { hasPlayer } from '../../domain/game';
import type { Player } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import { selectGroupGames } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useAsyncAction } from '../common/useAsyncAction';
import { useGoBack } from '../../ui/useGoBack';
import { useDialogs } from '../common/useDialogs';

/** Returns a function that deletes the player after a confirmation, or offers to hide one who has games. */
export function usePlayerDeletion({ id, groupId, name, hidden }: Player): () => void {
  const { t } = useI18n();
  const { dialogs } = useServices();
  const store = useAppStore();
  const closeScreen = useGoBack();
  const { confirmDestructiveAction, reportFailure, showMessage } = useDialogs();

  async function offerHiding(): Promise<void> {
    const title = t('players.cannotDeleteTitle', { name });
    if (hidden) return showMessage(title, t('players.alreadyHiddenMessage'));

    const isConfirmed = await dialogs.requestConfirmation({
      title,
      message: t('players.hideInsteadMessage'),
      confirmLabel: t('players.hide'),
      cancelLabel: t('common.cancel'),
      isDestructive: false,
    });
    if (isConfirmed) reportFailure(await store.actions.setPlayerHidden(id, true));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t('players.deleteTitle', { name }),
      message: t('players.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;

    const result = await store.actions.deletePlayer(id);
    if (result.ok) closeScreen();
    // The store also refuses when the group has an unreadable game, which may include the player.
    else if (result.error.code === 'playerHasGames') await offerHiding();
    else reportFailure(result);
  }

  return useAsyncAction(async () => {
    const load = await store.actions.waitUntilGamesLoaded();
    if (!load.ok) {
      reportFailure(load);
      return;
    }
    const hasGames = selectGroupGames(store.getState(), groupId).some((game) => hasPlayer(game, id));
    await (hasGames ? offerHiding() : confirmDeletion());
  }).run;
}
