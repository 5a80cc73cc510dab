import { useIsFocused } from '@react-navigation/native';
import type { Game } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import { useAndroidBackHandler } from '../../ui/useAndroidBackHandler';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { FinishedGameScreen } from '../common/game/FinishedGameScreen';
import { Celebration } from './Celebration';
import { UndoBar } from './UndoBar';
import { usePlayMenuItems } from './usePlayMenuItems';
import { useRecentUndoEntry } from './useRecentUndoEntry';
import { useUndo } from './useUndo';
import { ScreenFooter } from '../../ui/ScreenFooter';

interface WinnerScoreboardProps {
  game: Game;
  isNewWin: boolean;
  onBack: () => void;
}

/** The last finished game, whose hands can still be corrected. */
export function WinnerScoreboard({ game, isNewWin, onBack }: WinnerScoreboardProps) {
  const { t } = useI18n();
  const { undoEntry, undo } = useUndo(game.id);
  const recentUndoEntry = useRecentUndoEntry(undoEntry);
  const { winnerTeamIndex } = game;
  useAnnouncement(
    winnerTeamIndex === null ? null : t('result.winnerIs', { team: game.teams[winnerTeamIndex].name }),
  );
  useAndroidBackHandler(useIsFocused(), onBack);

  return (
    <FinishedGameScreen
      game={game}
      isEditable
      onBack={onBack}
      menuItems={usePlayMenuItems(game.id)}
      overlay={isNewWin && <Celebration />}
      footer={
        recentUndoEntry && (
          <ScreenFooter>
            <UndoBar undoEntry={recentUndoEntry} onUndo={undo} />
          </ScreenFooter>
        )
      }
    />
  );
}
