import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useAppNavigation } from '../common/useAppNavigation';
import { useCloseScreen } from '../common/useCloseScreen';
import { useDialogs } from '../common/useDialogs';

/** Asks before the screen is left while `hasChanges`. Returns the function that leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { confirmDestructiveAction } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isLeavingAllowedRef.current) return true;
    return confirmDestructiveAction({
      title: t('houseRules.discardTitle'),
      message: t('houseRules.discardMessage'),
      confirmLabel: t('houseRules.discard'),
      cancelLabel: t('houseRules.keepEditing'),
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isLeavingAllowedRef.current = true;
    closeScreen();
  };
}
