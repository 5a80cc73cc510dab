import { useState } from 'react';
import { selectEditableGame } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { LiveScoreboard } from './LiveScoreboard';
import { PlayHome } from './PlayHome';
import { WinnerScoreboard } from './WinnerScoreboard';

interface OpenGame {
  gameId: string;
  /** True when the game was open while active, so its win is celebrated. */
  wasActive: boolean;
}

/** Shows the active game. A game that finishes stays open until the user leaves it. */
export function PlayScreen() {
  const game = useAppState(selectEditableGame);
  const [openGame, setOpenGame] = useState<OpenGame | null>(null);
  const isOpen = openGame !== null && openGame.gameId === game?.id;

  if (game?.status === 'active') {
    if (!isOpen || !openGame.wasActive) setOpenGame({ gameId: game.id, wasActive: true });
    return <LiveScoreboard game={game} />;
  }
  if (isOpen)
    return <WinnerScoreboard game={game} isNewWin={openGame.wasActive} onBack={() => setOpenGame(null)} />;
  return <PlayHome lastGame={game} onOpenGame={(gameId) => setOpenGame({ gameId, wasActive: false })} />;
}
