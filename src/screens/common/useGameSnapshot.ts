import { useState } from 'react';
import type { Game } from '../../domain/game';
import { selectGame } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';

/**
 * Returns the game as it was when the screen opened. A screen that changes or deletes the game keeps
 * showing the same values during its exit transition.
 */
export function useGameSnapshot(gameId: string): Game {
  const store = useAppStore();
  const [game] = useState(() => selectGame(store.getState(), gameId));
  if (!game) throw new Error(`Game not found: gameId=${gameId}`);
  return game;
}
