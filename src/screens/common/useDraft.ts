import { useState } from 'react';
import { changeDraftEntry, type HandDraft, type TeamHandChanges } from '../../domain/handDraft';
import type { TeamIndex } from '../../domain/pair';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { selectDraft } from '../../store/selectors';

interface DraftEditor {
  draft: HandDraft;
  changeEntry: (teamIndex: TeamIndex, changes: TeamHandChanges) => void;
}

/** Connects a sheet above Hand Entry to the draft. */
export function useDraft(gameId: string): DraftEditor {
  const store = useAppStore();
  // A slow save can complete, and discard the draft, after the sheet has opened.
  const [initialDraft] = useState(() => selectDraft(store.getState(), gameId));
  return {
    draft: useAppState((state) => state.draftsByGameId[gameId] ?? initialDraft),
    changeEntry: (teamIndex, changes) =>
      store.actions.updateDraft(gameId, (draft) => changeDraftEntry(draft, teamIndex, changes)),
  };
}
