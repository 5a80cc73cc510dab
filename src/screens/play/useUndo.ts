import type { UndoEntry } from '../../store/AppState';
import { useActions, useAppState } from '../../store/StoreContext';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDialogs } from '../common/useDialogs';

/** `undoEntry` is null unless the last change to a hand was in the game with `gameId`. */
export function useUndo(gameId: string): { undoEntry: UndoEntry | null; undo: () => void } {
  const { undoHandChange } = useActions();
  const { reportFailure } = useDialogs();
  const undoEntry = useAppState((state) =>
    state.undoEntry?.previousGame.id === gameId ? state.undoEntry : null,
  );
  const { run } = useAsyncAction(async () => reportFailure(await undoHandChange()));
  return { undoEntry, undo: run };
}
