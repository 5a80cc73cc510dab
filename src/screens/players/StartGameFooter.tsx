import Play from 'lucide-react-native/icons/play';
import { useI18n } from '../../i18n/I18nContext';
import { selectCanStartGame } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/ScreenFrame';
import { useAppNavigation } from '../common/useAppNavigation';

export function StartGameFooter() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const canStartGame = useAppState(selectCanStartGame);

  function openNewGame() {
    if (canStartGame) navigation.navigate('NewGame');
    else navigation.navigate('Pro', { destination: 'NewGame' });
  }

  return (
    <ScreenFooter>
      <Button label={t('players.startGame')} icon={Play} onPress={openNewGame} />
    </ScreenFooter>
  );
}
