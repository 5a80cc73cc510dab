import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { SEAT_COUNT } from '../../domain/dealer';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import type { AppState } from '../../store/AppState';
import { selectActiveGame, selectCurrentGroup, selectIsPro } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { Screen } from '../../ui/Screen';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { TabHeader } from '../../ui/TabHeader';
import { AllGamesGate } from '../common/AllGamesGate';
import { GroupButton } from '../common/GroupButton';
import { selectVisiblePlayerCount } from '../common/selectVisiblePlayerCount';
import { UnreadableGamesNotice } from '../common/UnreadableGamesNotice';
import { useAppNavigation } from '../common/useAppNavigation';
import { AddPlayerField } from './AddPlayerField';
import { Leaderboard } from './Leaderboard';
import { LockedLeaderboard } from './LockedLeaderboard';
import { PlayerList } from './PlayerList';
import { StartGameFooter } from './StartGameFooter';
import { useAddPlayerForm } from './useAddPlayerForm';

type PlayersView = 'list' | 'leaderboard';

function selectIsReadyForGame(state: AppState): boolean {
  const playerCount = selectVisiblePlayerCount(state, selectCurrentGroup(state).id);
  return playerCount >= SEAT_COUNT && selectActiveGame(state) === undefined;
}

export function PlayersScreen({ route }: ScreenProps<'PlayerList'>) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isPro = useAppState(selectIsPro);
  const isReadyForGame = useAppState(selectIsReadyForGame);
  // The form lives here so that its text survives a look at the leaderboard.
  const form = useAddPlayerForm();
  const [view, setView] = useState<PlayersView>('list');
  const shouldFocusNameField = route.params?.shouldFocusNameField ?? false;
  if (shouldFocusNameField && view !== 'list') setView('list');

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        Keyboard.dismiss();
        navigation.setParams({ shouldFocusNameField: false });
      }),
    [navigation],
  );

  function changeView(nextView: PlayersView) {
    if (nextView === view) return;
    navigation.setParams({ shouldFocusNameField: false });
    setView(nextView);
  }

  const segments: Segment<PlayersView>[] = [
    { value: 'list', label: t('players.listView') },
    { value: 'leaderboard', label: t('players.leaderboardView') },
  ];

  return (
    <Screen
      header={<TabHeader title={t('tabs.players')} right={<GroupButton />} />}
      footer={view === 'list' && isReadyForGame && <StartGameFooter />}
    >
      <SegmentedControl
        label={t('players.viewSelector')}
        segments={segments}
        value={view}
        onChange={changeView}
      />
      {view === 'list' && (
        <>
          <AddPlayerField form={form} shouldFocus={shouldFocusNameField} />
          <PlayerList />
        </>
      )}
      {view === 'leaderboard' && !isPro && <LockedLeaderboard />}
      {view === 'leaderboard' && isPro && (
        <AllGamesGate>
          <UnreadableGamesNotice />
          <Leaderboard />
        </AllGamesGate>
      )}
    </Screen>
  );
}
