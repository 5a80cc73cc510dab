import { useRef } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useGoBack } from '../../ui/useGoBack';
import { useDialogs } from '../common/useDialogs';
import { useLeaveGuard } from '../common/useLeaveGuard';

/** Asks before the screen is left while `hasChanges`. Returns the function that leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useI18n();
  const goBack = useGoBack();
  const { confirmDestructiveAction } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  useLeaveGuard(hasChanges, async () => {
    if (isLeavingAllowedRef.current) return true;
    return confirmDestructiveAction({
      title: t('houseRules.discardTitle'),
      message: t('houseRules.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });
  });

  return () => {
    isLeavingAllowedRef.current = true;
    goBack();
  };
}
