import { changeDraftEntry, type HandDraft, type TeamHandChanges } from '../../domain/handDraft';
import type { TeamIndex } from '../../domain/pair';
import type { AppState } from '../../store/AppState';
import { useActions, useAppState } from '../../store/StoreContext';

export function requireDraft(state: AppState, gameId: string): HandDraft {
  const draft = state.draftsByGameId[gameId];
  if (!draft) throw new Error(`Draft not found: gameId=${gameId}`);
  return draft;
}

interface DraftEditor {
  draft: HandDraft;
  changeEntry: (teamIndex: TeamIndex, changes: TeamHandChanges) => void;
}

/** For a sheet above Hand Entry, which cannot save or discard the draft while the sheet is open. */
export function useDraft(gameId: string): DraftEditor {
  const { updateDraft } = useActions();
  return {
    draft: useAppState((state) => requireDraft(state, gameId)),
    changeEntry: (teamIndex, changes) =>
      updateDraft(gameId, (draft) => changeDraftEntry(draft, teamIndex, changes)),
  };
}
