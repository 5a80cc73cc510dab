import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useI18n } from '../../i18n/I18nContext';
import type { MenuItem } from '../../ui/Menu';
import { useAppNavigation } from '../common/useAppNavigation';
import { useScoringGuideMenuItem } from '../common/useScoringGuideMenuItem';
import { useOpenNewGame } from '../common/useOpenNewGame';
import { useUndo } from './useUndo';

/** Returns the menu items that the live and the finished scoreboard share. */
export function usePlayMenuItems(gameId: string): MenuItem[] {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { undoEntry, undo } = useUndo(gameId);
  return [
    ...(undoEntry ? [{ label: t('undo.menuItem'), icon: Undo2, onPress: undo }] : []),
    useScoringGuideMenuItem(gameId),
    { label: t('play.newGame'), icon: Plus, onPress: useOpenNewGame() },
    { label: t('scoreboard.switchGroup'), icon: Users, onPress: () => navigation.navigate('Groups') },
  ];
}
