import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useActions } from '../../store/StoreContext';
import { Button } from '../../ui/Button';
import { StatusScreen } from '../common/StatusScreen';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDialogs } from '../common/useDialogs';
import { LaunchRestore } from './LaunchRestore';
import { RetryLaunchButton } from './RetryLaunchButton';

export function UnreadableProfile() {
  const { t } = useI18n();
  const actions = useActions();
  const { confirmDestructiveAction, reportFailure } = useDialogs();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);

  const startOver = useAsyncAction(async () => {
    const isConfirmed = await confirmDestructiveAction({
      title: t('launch.startOverTitle'),
      message: t('launch.startOverMessage'),
      confirmLabel: t('launch.startOver'),
    });
    if (isConfirmed) reportFailure(await actions.startOver(t('common.defaultGroupName')));
  });

  if (isRestoreOpen) return <LaunchRestore onClose={() => setIsRestoreOpen(false)} />;
  return (
    <StatusScreen
      icon={TriangleAlert}
      title={t('launch.profileUnreadableTitle')}
      message={t('launch.profileUnreadableMessage')}
      actions={
        <>
          <RetryLaunchButton />
          <Button variant="secondary" label={t('restore.title')} onPress={() => setIsRestoreOpen(true)} />
          <Button variant="plain" label={t('launch.startOver')} onPress={startOver.run} />
        </>
      }
    />
  );
}
