import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { Game } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { selectGame } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { BackButton } from '../../ui/BackButton';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useAppNavigation } from '../common/useAppNavigation';
import { ScorecardPreview } from './ScorecardPreview';
import { ShareButton } from './ShareButton';
import { useScorecard } from './useScorecard';
import { useScorecardImage } from './useScorecardImage';
import { ScreenFooter } from '../../ui/ScreenFooter';

function SharePreviewHeader() {
  const { t } = useI18n();
  return <ScreenHeader title={t('sharePreview.title')} left={<BackButton />} />;
}

function SharePreview({ game }: { game: Game }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const scorecard = useScorecard(game);
  const imageState = useScorecardImage(scorecard);

  const footer =
    imageState.status === 'failed' ? (
      <Button label={t('common.retry')} icon={RotateCw} onPress={imageState.retry} />
    ) : (
      <>
        <ShareButton pngBytes={imageState.status === 'ready' ? imageState.image.bytes : null} />
        {scorecard.watermark && (
          <Button
            variant="plain"
            label={t('sharePreview.removeWatermark')}
            onPress={() => navigation.navigate('Pro')}
          />
        )}
      </>
    );

  return (
    <Screen header={<SharePreviewHeader />} footer={<ScreenFooter>{footer}</ScreenFooter>}>
      <ScorecardPreview scorecard={scorecard} state={imageState} />
    </Screen>
  );
}

export function SharePreviewScreen({ route }: ScreenProps<'SharePreview'>) {
  const game = useAppState((state) => selectGame(state, route.params.gameId));
  // An undo that was still being written when this screen opened can reopen the game.
  if (game?.status !== 'finished') return <Screen header={<SharePreviewHeader />} />;
  return <SharePreview game={game} />;
}
