import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import type { ActionResult } from '../../store/AppActions';
import { describeActionError } from './describeActionError';

interface DestructiveConfirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Dialogs {
  showMessage: (title: string, message?: string) => Promise<void>;
  confirmDestructiveAction: (confirmation: DestructiveConfirmation) => Promise<boolean>;
  /** Asks before unsaved input is discarded. */
  confirmDiscard: (title: string) => Promise<boolean>;
  /** Shows the error of a failed `result`. A form shows its errors inline instead. */
  reportFailure: (result: ActionResult<unknown>) => void;
}

export function useDialogs(): Dialogs {
  const { dialogs } = useServices();
  const { t } = useI18n();

  function showMessage(title: string, message?: string) {
    return dialogs.showMessage({ title, message, dismissLabel: t('common.ok') });
  }

  function confirmDestructiveAction(confirmation: DestructiveConfirmation) {
    return dialogs.requestConfirmation({
      cancelLabel: t('common.cancel'),
      ...confirmation,
      isDestructive: true,
    });
  }

  return {
    showMessage,
    confirmDestructiveAction,
    confirmDiscard: (title) =>
      confirmDestructiveAction({
        title,
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }),
    reportFailure: (result) => {
      if (!result.ok) void showMessage(describeActionError(result.error, t));
    },
  };
}
