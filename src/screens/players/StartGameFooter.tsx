import Play from 'lucide-react-native/icons/play';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { useOpenNewGame } from '../common/useOpenNewGame';
import { ScreenFooter } from '../../ui/ScreenFooter';

export function StartGameFooter() {
  const { t } = useI18n();
  const openNewGame = useOpenNewGame();
  return (
    <ScreenFooter>
      <Button label={t('players.startGame')} icon={Play} onPress={openNewGame} />
    </ScreenFooter>
  );
}
