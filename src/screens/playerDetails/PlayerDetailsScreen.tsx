import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsPro, selectProfile } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { BackButton } from '../../ui/BackButton';
import { BrandHeader } from '../../ui/BrandHeader';
import { Screen } from '../../ui/Screen';
import { AllGamesGate } from '../common/AllGamesGate';
import { LockedPlayerStatistics } from './LockedPlayerStatistics';
import { PlayerHero } from './PlayerHero';
import { PlayerStatisticsView } from './PlayerStatisticsView';

/** The scroll offset at which the hero's name is under the header. */
const NAME_SCROLL_OFFSET = 44;

export function PlayerDetailsScreen({ route }: ScreenProps<'PlayerDetails'>) {
  const { playerId } = route.params;
  const player = useAppState((state) => selectProfile(state).players.find(({ id }) => id === playerId));
  const isPro = useAppState(selectIsPro);
  const [isNameOffscreen, setIsNameOffscreen] = useState(false);
  const header = <BrandHeader title={isNameOffscreen ? player?.name : undefined} left={<BackButton />} />;

  // A deleted player's screen stays mounted during the closing transition.
  if (!player) return <Screen header={header} />;
  return (
    <Screen
      header={header}
      hero={<PlayerHero player={player} />}
      scrollViewProps={{
        scrollEventThrottle: 32,
        onScroll: ({ nativeEvent }) => setIsNameOffscreen(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET),
      }}
    >
      {isPro ? (
        <AllGamesGate>
          <PlayerStatisticsView playerId={playerId} />
        </AllGamesGate>
      ) : (
        <LockedPlayerStatistics />
      )}
    </Screen>
  );
}
