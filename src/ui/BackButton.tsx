import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useI18n } from '../i18n/I18nContext';
import { IconButton } from './IconButton';
import { useGoBack } from './useGoBack';

/** Leaves the screen, unless `onPress` replaces that. */
export function BackButton({ onPress }: { onPress?: () => void }) {
  const goBack = useGoBack();
  const { t } = useI18n();
  return <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onPress ?? goBack} />;
}
