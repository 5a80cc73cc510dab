import type { StoreApi } from 'zustand/vanilla';
import { hasDraftChanges, type HandDraft } from '../domain/handDraft';
import type { Services } from '../services/Services';
import { catchAsFailure } from '../storage/catchAsFailure';
import { removeDraft, writeDraft, type StoredDrafts } from '../storage/draftStorage';
import type { ActionResult } from './AppActions';
import type { AppState } from './AppState';
import type { Enqueue } from './createSerialQueue';
import { findLoadedGame } from './gamesByGroupId';
import { omitKey } from './omitKey';

export const DRAFT_DEBOUNCE_MS = 300;

/** Changes drafts in memory at once and brings the storage up to date afterwards. */
export interface DraftWriter {
  /** Publishes the drafts read at launch. The next flush removes the obsolete ones. */
  setStoredDrafts: (storedDrafts: StoredDrafts) => void;
  setDraft: (draft: HandDraft) => void;
  discardDraft: (gameId: string) => void;
  flushDrafts: () => Promise<ActionResult>;
}

export function createDraftWriter(
  store: StoreApi<AppState>,
  services: Services,
  enqueue: Enqueue,
): DraftWriter {
  const storedDraftsByGameId = new Map<string, HandDraft | 'obsolete'>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns undefined for a draft without changes, which is not worth storing. */
  function getChangedDraft(gameId: string): HandDraft | undefined {
    const { draftsByGameId, gamesByGroupId } = store.getState();
    const draft = draftsByGameId[gameId];
    const game = findLoadedGame(gamesByGroupId, gameId);
    return draft && game && hasDraftChanges(draft, game) ? draft : undefined;
  }

  function isStorageOutdated(gameId: string): boolean {
    return getChangedDraft(gameId) !== storedDraftsByGameId.get(gameId);
  }

  async function writeOutdatedDrafts(): Promise<void> {
    const gameIds = new Set([
      ...storedDraftsByGameId.keys(),
      ...Object.keys(store.getState().draftsByGameId),
    ]);
    for (const gameId of [...gameIds].filter(isStorageOutdated)) {
      const draft = getChangedDraft(gameId);
      if (draft) {
        await writeDraft(services.storage, draft);
        storedDraftsByGameId.set(gameId, draft);
      } else {
        await removeDraft(services.storage, gameId);
        storedDraftsByGameId.delete(gameId);
      }
    }
  }

  function flushDrafts(): Promise<ActionResult> {
    clearTimeout(debounceTimer);
    return enqueue(async () => {
      const result = await catchAsFailure(services, 'writeFailed', writeOutdatedDrafts);
      const hasDraftWriteFailed = !result.ok;
      if (hasDraftWriteFailed !== store.getState().hasDraftWriteFailed)
        store.setState({ hasDraftWriteFailed });
      return result;
    });
  }

  return {
    flushDrafts,

    setStoredDrafts({ drafts, obsoleteGameIds }) {
      for (const gameId of obsoleteGameIds) storedDraftsByGameId.set(gameId, 'obsolete');
      for (const draft of drafts) storedDraftsByGameId.set(draft.gameId, draft);
      store.setState({ draftsByGameId: Object.fromEntries(drafts.map((draft) => [draft.gameId, draft])) });
    },

    setDraft(draft) {
      store.setState((state) => ({ draftsByGameId: { ...state.draftsByGameId, [draft.gameId]: draft } }));
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => void flushDrafts(), DRAFT_DEBOUNCE_MS);
    },

    discardDraft(gameId) {
      const { draftsByGameId } = store.getState();
      if (!draftsByGameId[gameId]) return;
      store.setState({ draftsByGameId: omitKey(draftsByGameId, gameId) });
      void flushDrafts();
    },
  };
}
