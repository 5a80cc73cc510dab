import BookOpen from 'lucide-react-native/icons/book-open';
import { useI18n } from '../../i18n/I18nContext';
import type { MenuItem } from '../../ui/Menu';
import { useAppNavigation } from './useAppNavigation';

export function useScoringGuideMenuItem(gameId: string): MenuItem {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return {
    label: t('guide.title'),
    icon: BookOpen,
    onPress: () => navigation.navigate('ScoringGuide', { gameId }),
  };
}
