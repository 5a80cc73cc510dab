import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useActions, useAppState } from '../../store/StoreContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge } from '../../ui/IconBadge';
import { LoadingState } from '../../ui/LoadingState';

/** Renders `children` once every game is loaded, and the loading or error state until then. */
export function AllGamesGate({ children }: PropsWithChildren) {
  const { t } = useI18n();
  const { waitUntilGamesLoaded } = useActions();
  const gameLoadStatus = useAppState((state) => state.gameLoadStatus);

  switch (gameLoadStatus) {
    case 'complete':
      return children;
    case 'loading':
      return <LoadingState message={t('common.loadingGames')} />;
    case 'failed':
      return (
        <EmptyState
          illustration={<IconBadge icon={DatabaseZap} size={72} />}
          title={t('errors.gamesNotLoaded')}
          message={t('errors.gamesNotLoadedMessage')}
        >
          <Button label={t('common.retry')} icon={RotateCw} onPress={() => void waitUntilGamesLoaded()} />
        </EmptyState>
      );
  }
}
