import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/StoreContext';
import { StatusScreen } from '../common/StatusScreen';
import { RetryLaunchButton } from './RetryLaunchButton';
import { UnreadableProfile } from './UnreadableProfile';

/** Rendered outside any navigator and without a profile. */
export function LaunchFailureScreen() {
  const { t } = useI18n();
  const launchStatus = useAppState((state) => state.launchStatus);

  switch (launchStatus) {
    case 'readFailed':
      return (
        <StatusScreen
          icon={DatabaseZap}
          title={t('launch.readFailedTitle')}
          message={t('launch.readFailedMessage')}
          actions={<RetryLaunchButton />}
        />
      );
    case 'profileUnreadable':
      return <UnreadableProfile />;
    case 'newerFormat':
      return (
        <StatusScreen
          icon={CircleArrowUp}
          title={t('launch.newerFormatTitle')}
          message={t('launch.newerFormatMessage')}
        />
      );
    case 'loading':
    case 'ready':
      return null;
  }
}
