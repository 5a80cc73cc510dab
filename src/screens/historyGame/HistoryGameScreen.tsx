import Trash2 from 'lucide-react-native/icons/trash-2';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/StoreContext';
import { FinishedGameScreen } from '../common/game/FinishedGameScreen';
import { useDialogs } from '../common/useDialogs';
import { useGameSnapshot } from '../common/useGameSnapshot';
import { useScoringGuideMenuItem } from '../common/useScoringGuideMenuItem';
import { useGoBack } from '../../ui/useGoBack';

export function HistoryGameScreen({ route }: ScreenProps<'HistoryGame'>) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const actions = useActions();
  const { confirmDestructiveAction, reportFailure } = useDialogs();
  const game = useGameSnapshot(route.params.gameId);

  async function deleteGame() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('history.deleteGameTitle'),
      message: t('history.deleteGameMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const result = await actions.deleteGame(game.id);
    reportFailure(result);
    if (result.ok) goBack();
  }

  const menuItems = [
    useScoringGuideMenuItem(game.id),
    { label: t('history.deleteGame'), icon: Trash2, isDestructive: true, onPress: () => void deleteGame() },
  ];
  return <FinishedGameScreen game={game} isEditable={false} menuItems={menuItems} />;
}
