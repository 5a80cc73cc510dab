import { getHandIndex, findHand, type Game } from '../../domain/game';
import { removeHand, upsertHand } from '../../domain/gameTransitions';
import { isDeepEqual } from '../../domain/isDeepEqual';
import { createFailure } from '../../domain/result';
import { createLaterTimestamp } from '../../domain/timestamps';
import type { ActionContext } from '../ActionContext';
import type { ActionResult, HandActions } from '../AppActions';
import type { UndoEntry } from '../AppState';
import { commitGame } from '../commits';
import { CONFLICT, SUCCESS } from '../commonResults';
import { selectEditableGame, selectGame } from '../selectors';

export function createHandActions(context: ActionContext): HandActions {
  const { services, getState, enqueue, gameLoader, draftWriter } = context;

  function createUpdateTimestamp(game: Game): string {
    return createLaterTimestamp(services.getCurrentTime(), game.updatedAt);
  }

  /** Replaces `game` with `changedGame` if `game` is the editable game of its group. */
  async function commitHandChange(
    game: Game,
    changedGame: Game,
    undoEntry: UndoEntry | null,
  ): Promise<ActionResult> {
    if (game.status !== 'active') {
      // A correction can reopen `game`, and the group's active game may not be loaded yet.
      const load = await gameLoader.loadRemainingGames();
      if (!load.ok) return load;
    }
    if (selectEditableGame(getState())?.id !== game.id) return CONFLICT;
    return commitGame(context, changedGame, { undoEntry });
  }

  return {
    saveHand: ({ gameId, handId, entries }) =>
      enqueue(async () => {
        const game = selectGame(getState(), gameId);
        if (!game) return CONFLICT;
        const existingHand = findHand(game, handId);
        if (!existingHand && game.status !== 'active') return CONFLICT;

        const change = upsertHand(game, handId, entries, createUpdateTimestamp(game));
        if (!change.ok) return createFailure({ code: 'invalidHand', issues: change.error });
        if (isDeepEqual(findHand(change.value, handId), existingHand)) {
          draftWriter.discardDraft(gameId);
          return SUCCESS;
        }

        return commitHandChange(game, change.value, {
          kind: existingHand ? 'edited' : 'added',
          handIndex: getHandIndex(game, handId),
          previousGame: game,
        });
      }),

    deleteHand: (gameId, handId) =>
      enqueue(async () => {
        const game = selectGame(getState(), gameId);
        const hand = game && findHand(game, handId);
        if (!game || !hand) return CONFLICT;
        const undoEntry: UndoEntry = { kind: 'deleted', handIndex: hand.index, previousGame: game };
        return commitHandChange(game, removeHand(game, handId, createUpdateTimestamp(game)), undoEntry);
      }),

    undoHandChange: () =>
      enqueue(async () => {
        const previousGame = getState().undoEntry?.previousGame;
        const game = previousGame && selectGame(getState(), previousGame.id);
        if (!previousGame || !game) return CONFLICT;
        return commitHandChange(game, { ...previousGame, updatedAt: createUpdateTimestamp(game) }, null);
      }),
  };
}
