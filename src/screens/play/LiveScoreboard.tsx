import Flag from 'lucide-react-native/icons/flag';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game';
import { isTiedAtTarget } from '../../domain/gameOutcome';
import { calculateTotals, getLeadingTeamIndex, hasStartingTotals } from '../../domain/gameTotals';
import { TEAM_INDEXES } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { useActions } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { TeamColumns } from '../../ui/TeamColumns';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { GameScreen } from '../common/game/GameScreen';
import { HandList } from '../common/game/HandList';
import { UnreadableGamesNotice } from '../common/UnreadableGamesNotice';
import { useAppNavigation } from '../common/useAppNavigation';
import { useDialogs } from '../common/useDialogs';
import { useKeepAwakeWhileFocused } from '../common/useKeepAwakeWhileFocused';
import { useNextDealerText } from '../common/useNextDealerText';
import { NoHandsHint } from './NoHandsHint';
import { TeamStanding } from './TeamStanding';
import { UndoBar } from './UndoBar';
import { usePlayMenuItems } from './usePlayMenuItems';
import { useRecentUndoEntry } from './useRecentUndoEntry';
import { useUndo } from './useUndo';
import { describeTeamTotal } from '../common/describeTeamTotal';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { TeamOutlook } from './TeamOutlook';

function StatusLine({ game }: { game: Game }) {
  const { t } = useI18n();
  const totals = calculateTotals(game);
  const leadingTeamIndex = getLeadingTeamIndex(totals);
  const lead =
    leadingTeamIndex === null
      ? t('scoreboard.level')
      : t('scoreboard.lead', {
          team: game.teams[leadingTeamIndex].name,
          points: Math.abs(totals[0] - totals[1]),
        });

  return (
    <View style={styles.statusLine}>
      {[lead, useNextDealerText(game)].map((text) => (
        <AppText key={text} variant="label" color="textMuted">
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function LiveScoreboard({ game }: { game: Game }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const actions = useActions();
  const { confirmDestructiveAction, reportFailure } = useDialogs();
  const { undoEntry, undo } = useUndo(game.id);
  const recentUndoEntry = useRecentUndoEntry(undoEntry);
  const totalTexts = TEAM_INDEXES.map((index) => describeTeamTotal(game, index, t));
  useAnnouncement(totalTexts.join(', '));
  useKeepAwakeWhileFocused();

  function addHand() {
    actions.openDraft(game.id, null);
    navigation.navigate('HandEntry', { gameId: game.id });
  }

  async function abandonGame() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('scoreboard.abandonTitle'),
      message: t('scoreboard.abandonMessage'),
      confirmLabel: t('scoreboard.abandonConfirm'),
    });
    if (isConfirmed) reportFailure(await actions.abandonGame(game.id));
  }

  const menuItems = [
    ...usePlayMenuItems(game.id),
    { label: t('scoreboard.abandon'), icon: Flag, isDestructive: true, onPress: () => void abandonGame() },
  ];

  return (
    <GameScreen
      game={game}
      menuItems={menuItems}
      headerLeft={
        <IconButton
          label={t('scoreboard.tableView')}
          icon={Maximize2}
          size={22}
          onPress={() => navigation.navigate('TableView', { gameId: game.id })}
        />
      }
      hero={
        <View>
          <TeamColumns>{(teamIndex) => <TeamStanding game={game} teamIndex={teamIndex} />}</TeamColumns>
          <TeamColumns>{(teamIndex) => <TeamOutlook game={game} teamIndex={teamIndex} />}</TeamColumns>
        </View>
      }
      footer={
        <ScreenFooter>
          {recentUndoEntry && <UndoBar undoEntry={recentUndoEntry} onUndo={undo} />}
          <Button label={t('scoreboard.addHand')} icon={Plus} onPress={addHand} />
        </ScreenFooter>
      }
    >
      {isTiedAtTarget(game) && <Notice tone="info" message={t('scoreboard.tied')} />}
      <StatusLine game={game} />
      {(game.hands.length > 0 || hasStartingTotals(game.startingTotals)) && (
        <HandList game={game} isEditable />
      )}
      {game.hands.length === 0 && <NoHandsHint />}
      <UnreadableGamesNotice />
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingHorizontal: 4,
  },
});
