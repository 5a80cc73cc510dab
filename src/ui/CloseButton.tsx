import X from 'lucide-react-native/icons/x';
import { useI18n } from '../i18n/I18nContext';
import { IconButton } from './IconButton';
import { useGoBack } from './useGoBack';

export function CloseButton() {
  const goBack = useGoBack();
  const { t } = useI18n();
  return <IconButton label={t('common.close')} icon={X} onPress={goBack} />;
}
