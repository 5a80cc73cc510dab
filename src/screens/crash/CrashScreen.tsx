import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { StatusScreen } from '../common/StatusScreen';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useI18n();
  const { device } = useServices();

  // An error in the first render would otherwise stay hidden behind the splash screen.
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <StatusScreen
      icon={TriangleAlert}
      tone="error"
      title={t('crash.title')}
      message={t('crash.message')}
      actions={<Button label={t('crash.restart')} icon={RotateCw} onPress={onRestart} />}
    />
  );
}
