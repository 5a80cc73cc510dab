import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useI18n } from '../../i18n/I18nContext';
import { useActions } from '../../store/StoreContext';
import { Button } from '../../ui/Button';

export function RetryLaunchButton() {
  const { t } = useI18n();
  const { launch } = useActions();
  return (
    <Button
      label={t('common.retry')}
      icon={RotateCw}
      onPress={() => void launch(t('common.defaultGroupName'))}
    />
  );
}
