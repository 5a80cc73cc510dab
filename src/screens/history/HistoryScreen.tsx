import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupGamesByMonth } from '../../domain/groupGamesByMonth';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentGames } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardFan } from '../../ui/cards/CardFan';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SectionTitle } from '../../ui/Section';
import { TabHeader } from '../../ui/TabHeader';
import { CONTENT_COLUMN } from '../../ui/theme/metrics';
import { AllGamesGate } from '../common/AllGamesGate';
import { GameSummary } from '../common/game/GameSummary';
import { GroupButton } from '../common/GroupButton';
import { UnreadableGamesNotice } from '../common/UnreadableGamesNotice';
import { useAppNavigation } from '../common/useAppNavigation';

function EmptyHistory() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<CardFan width={200} />}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button
        label={t('history.goToPlay')}
        onPress={() => navigation.navigate('Tabs', { screen: 'PlayTab' })}
      />
    </EmptyState>
  );
}

function GameList() {
  const { formatMonth } = useI18n();
  const navigation = useAppNavigation();
  const games = useAppState(selectCurrentGames);
  const sections = useMemo(
    () => groupGamesByMonth(games).map((month) => ({ key: month.startsAt, data: month.games })),
    [games],
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={UnreadableGamesNotice}
      ListEmptyComponent={EmptyHistory}
      renderSectionHeader={({ section }) => (
        <View style={styles.month}>
          <SectionTitle>{formatMonth(section.key)}</SectionTitle>
        </View>
      )}
      renderItem={({ item: game }) => (
        <Card style={styles.game}>
          <GameSummary game={game} onPress={() => navigation.navigate('HistoryGame', { gameId: game.id })} />
        </Card>
      )}
    />
  );
}

export function HistoryScreen() {
  const { t } = useI18n();
  return (
    <ScreenFrame>
      <TabHeader title={t('tabs.history')} right={<GroupButton />} />
      <AllGamesGate>
        <GameList />
      </AllGamesGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 4 },
  month: { paddingTop: 8, paddingBottom: 12 },
  game: { marginBottom: 12 },
});
