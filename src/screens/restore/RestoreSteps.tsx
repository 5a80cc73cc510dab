import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusScreen } from '../common/StatusScreen';
import { describeRejection } from './describeRejection';
import { RestorePreview } from './RestorePreview';
import { RestoreProgress } from './RestoreProgress';
import type { RestoreFlow } from './useRestoreFlow';

/** Shows the current step of `flow`. Needs neither a navigator nor a readable profile. */
export function RestoreSteps({ flow, onClose }: { flow: RestoreFlow; onClose: () => void }) {
  const { t, formatDate } = useI18n();
  const { step } = flow;
  const backButton = <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onClose} />;
  const header = <ScreenHeader title={t('restore.title')} left={step.name !== 'restoring' && backButton} />;
  const doneButton = <Button label={t('common.done')} onPress={onClose} />;
  const pickerProps = { isBusy: flow.isPicking, onPress: flow.pickFile };

  switch (step.name) {
    case 'intro':
      return (
        <StatusScreen
          header={header}
          icon={ArchiveRestore}
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
          actions={<Button label={t('restore.chooseFile')} {...pickerProps} />}
        />
      );
    case 'checking':
      return (
        <StatusScreen
          header={header}
          icon={FileSearch}
          title={t('restore.checking')}
          message={t('restore.keepOpen')}
        >
          <RestoreProgress label={t('restore.checking')} fraction={step.fraction} />
        </StatusScreen>
      );
    case 'rejected':
      return (
        <StatusScreen
          header={header}
          icon={FileX}
          tone="error"
          {...describeRejection(step.error, t)}
          actions={<Button label={t('restore.chooseAnotherFile')} {...pickerProps} />}
        >
          <AppText variant="secondaryStrong" align="center">
            {t('restore.nothingChanged')}
          </AppText>
        </StatusScreen>
      );
    case 'upToDate':
      return (
        <StatusScreen
          header={header}
          icon={CheckCheck}
          title={t('restore.upToDateTitle')}
          message={t('restore.upToDateMessage', { date: formatDate(step.plan.backup.createdAt) })}
          actions={
            <>
              {doneButton}
              <Button variant="plain" label={t('restore.chooseAnotherFile')} {...pickerProps} />
            </>
          }
        />
      );
    case 'preview':
      return <RestorePreview header={header} plan={step.plan} onConfirm={flow.restoreBackup} />;
    case 'restoring':
      return (
        <StatusScreen
          header={header}
          icon={ArchiveRestore}
          title={t('restore.restoring')}
          message={t('restore.keepOpen')}
        >
          <RestoreProgress label={t('restore.restoring')} fraction={step.fraction} />
        </StatusScreen>
      );
    case 'interrupted':
      return (
        <StatusScreen
          header={header}
          icon={TriangleAlert}
          tone="error"
          title={t('restore.interruptedTitle')}
          message={t('restore.interruptedMessage')}
          actions={
            <Button
              label={t('common.retry')}
              icon={RotateCw}
              onPress={() => flow.restoreBackup(step.request)}
            />
          }
        />
      );
    case 'restored':
      return (
        <StatusScreen
          header={header}
          icon={Check}
          tone="success"
          title={t('restore.restoredTitle')}
          message={t('restore.restoredMessage')}
          actions={doneButton}
        />
      );
  }
}
