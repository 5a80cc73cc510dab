import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { SEAT_COUNT } from '../../domain/dealer';
import type { Game } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import {
  selectCurrentGroup,
  selectCanStartGame,
  selectNewGameRules,
  selectProfile,
} from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { BrandPanel } from '../../ui/BrandPanel';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardFan } from '../../ui/cards/CardFan';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TabHeader } from '../../ui/TabHeader';
import { RADII } from '../../ui/theme/metrics';
import { useContentWidth } from '../../ui/useContentWidth';
import { describeRules } from '../common/describeRules';
import { GameSummary } from '../common/game/GameSummary';
import { GroupButton } from '../common/GroupButton';
import { RematchButton } from '../common/RematchButton';
import { UnreadableGamesNotice } from '../common/UnreadableGamesNotice';
import { useAppNavigation } from '../common/useAppNavigation';
import { useOpenNewGame } from '../common/useOpenNewGame';
import { selectVisiblePlayerCount } from '../common/selectVisiblePlayerCount';

function AddPlayersPrompt({ playerCount, isFirstLaunch }: { playerCount: number; isFirstLaunch: boolean }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const fanWidth = Math.min(useContentWidth() * 0.88, 380);

  function openPlayers() {
    navigation.navigate('Tabs', {
      screen: 'PlayersTab',
      params: { screen: 'PlayerList', params: { shouldFocusNameField: true } },
    });
  }

  return (
    <EmptyState
      illustration={<CardFan width={fanWidth} />}
      title={t('play.emptyTitle')}
      message={
        playerCount === 0
          ? t('play.emptyMessage')
          : t('play.missingPlayers', { count: SEAT_COUNT - playerCount })
      }
    >
      <Button label={t('play.addPlayers')} icon={UserPlus} onPress={openPlayers} />
      {isFirstLaunch && (
        <Button label={t('restore.title')} variant="plain" onPress={() => navigation.navigate('Restore')} />
      )}
    </EmptyState>
  );
}

function NewGamePanel() {
  const { t } = useI18n();
  const rules = useAppState(selectNewGameRules);
  const canStartGame = useAppState(selectCanStartGame);
  const firstGroupName = useAppState((state) => selectProfile(state).groups[0]?.name ?? '');
  const fanWidth = Math.min(useContentWidth() * 0.74, 320);
  const openNewGame = useOpenNewGame();

  return (
    <BrandPanel style={styles.panel}>
      <CardFan width={fanWidth} />
      <View>
        <AppText role="heading" variant="title" align="center">
          {t('play.readyTitle')}
        </AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          {canStartGame ? describeRules(rules, t) : t('play.lockedGroup', { name: firstGroupName })}
        </AppText>
      </View>
      <Button label={t('play.newGame')} icon={Plus} onPress={openNewGame} style={styles.newGameButton} />
    </BrandPanel>
  );
}

interface PlayHomeProps {
  lastGame: Game | undefined;
  onOpenGame: (gameId: string) => void;
}

/** Play without an active game. */
export function PlayHome({ lastGame, onOpenGame }: PlayHomeProps) {
  const { t } = useI18n();
  const playerCount = useAppState((state) => selectVisiblePlayerCount(state, selectCurrentGroup(state).id));
  const groupCount = useAppState((state) => selectProfile(state).groups.length);
  const isFirstLaunch = playerCount === 0 && groupCount === 1;

  return (
    <Screen header={<TabHeader title={t('common.appName')} right={isFirstLaunch ? null : <GroupButton />} />}>
      <UnreadableGamesNotice />
      {playerCount < SEAT_COUNT ? (
        <AddPlayersPrompt playerCount={playerCount} isFirstLaunch={isFirstLaunch} />
      ) : (
        <NewGamePanel />
      )}
      {lastGame && (
        <Section title={t('play.lastGame')}>
          <Card>
            <GameSummary game={lastGame} onPress={() => onOpenGame(lastGame.id)} />
            <RematchButton gameId={lastGame.id} variant="secondary" style={styles.rematchButton} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 16, paddingTop: 28, borderRadius: RADII.panel },
  newGameButton: { marginTop: 8 },
  rematchButton: { marginHorizontal: 16, marginBottom: 16 },
});
