import { useI18n } from '../../i18n/I18nContext';
import type { ActionResult, StartOptions } from '../../store/AppActions';
import { selectActiveGame } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useDialogs } from './useDialogs';

type StartAction = (options?: StartOptions) => Promise<ActionResult<string>>;

/** Returns a function that runs `start`, asking before it abandons an active game. It resolves to null on Cancel. */
export function useStartWithConfirmation(): (start: StartAction) => Promise<ActionResult<string> | null> {
  const { t } = useI18n();
  const store = useAppStore();
  const { confirmDestructiveAction } = useDialogs();

  return async (start) => {
    const result = await start();
    if (result.ok || result.error.code !== 'activeGameExists') return result;

    const replacedGameId = selectActiveGame(store.getState())?.id;
    const isConfirmed = await confirmDestructiveAction({
      title: t('newGame.replaceTitle'),
      message: t('newGame.replaceMessage'),
      confirmLabel: t('newGame.replaceConfirm'),
    });
    return isConfirmed ? start({ replacedGameId }) : null;
  };
}
