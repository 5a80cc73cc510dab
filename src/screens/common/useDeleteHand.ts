import type { Hand } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import { useActions } from '../../store/StoreContext';
import { useDialogs } from './useDialogs';

/** Returns a function that deletes a hand after a confirmation, and resolves to whether it did. */
export function useDeleteHand(): (hand: Hand) => Promise<boolean> {
  const { t } = useI18n();
  const { deleteHand } = useActions();
  const { confirmDestructiveAction, reportFailure } = useDialogs();

  return async (hand) => {
    const isConfirmed = await confirmDestructiveAction({
      title: t('scoreboard.deleteHandTitle', { number: hand.index + 1 }),
      message: t('scoreboard.deleteHandMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return false;
    const result = await deleteHand(hand.gameId, hand.id);
    reportFailure(result);
    return result.ok;
  };
}
