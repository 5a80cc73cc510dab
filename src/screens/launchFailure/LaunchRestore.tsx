import { useI18n } from '../../i18n/I18nContext';
import { useAppStore } from '../../store/StoreContext';
import { useAndroidBackHandler } from '../../ui/useAndroidBackHandler';
import { useDialogs } from '../common/useDialogs';
import { RestoreSteps } from '../restore/RestoreSteps';
import { useRestoreFlow } from '../restore/useRestoreFlow';

/** The restore flow for an unreadable profile. */
export function LaunchRestore({ onClose }: { onClose: () => void }) {
  const { t } = useI18n();
  const store = useAppStore();
  const { showMessage } = useDialogs();

  // The app replaces this screen once the profile is stored, so the outcome needs a dialog.
  const flow = useRestoreFlow((isComplete) => {
    if (isComplete) {
      void showMessage(t('restore.restoredTitle'), t('restore.restoredMessage'));
    } else if (store.getState().launchStatus === 'ready') {
      void showMessage(t('restore.interruptedTitle'), t('restore.interruptedAtLaunchMessage'));
    }
  });

  useAndroidBackHandler(true, () => {
    if (flow.step.name !== 'restoring') onClose();
  });

  return <RestoreSteps flow={flow} onClose={onClose} />;
}
