import { findHand } from '../../domain/game';
import { createHandDraft } from '../../domain/handDraft';
import type { ActionContext } from '../ActionContext';
import type { DraftActions } from '../AppActions';
import { selectGame } from '../selectors';

export function createDraftActions({ services, getState, draftWriter }: ActionContext): DraftActions {
  return {
    openDraft(gameId, handId) {
      const game = selectGame(getState(), gameId);
      if (!game) return;
      const draft = getState().draftsByGameId[gameId];
      const isSameHand = draft && (handId === null ? !findHand(game, draft.handId) : draft.handId === handId);
      if (!isSameHand) draftWriter.setDraft(createHandDraft(game, handId ?? services.createId()));
    },

    updateDraft(gameId, update) {
      const draft = getState().draftsByGameId[gameId];
      if (draft) draftWriter.setDraft(update(draft));
    },

    discardDraft: draftWriter.discardDraft,

    flushDrafts: draftWriter.flushDrafts,
  };
}
