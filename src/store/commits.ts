import type { Game } from '../domain/game';
import type { Profile, Settings } from '../domain/profile';
import { updateSettings } from '../domain/profileTransitions';
import type { Result } from '../domain/result';
import { removeGame, removeGroupGames, writeGame } from '../storage/gameStorage';
import { writeProfile } from '../storage/profileStorage';
import type { ActionContext } from './ActionContext';
import type { AppState } from './AppState';
import { attempt } from './attempt';
import { SUCCESS } from './commonResults';
import { omitGame, upsertGames } from './gamesByGroupId';
import { selectProfile } from './selectors';

// Each function awaits a write and changes memory only after it succeeded. Callers hold the queue.

export type CommitResult = Result<void, { code: 'writeFailed' }>;

/** `stateChanges` are applied in the same state update as `profile`. */
export async function commitProfile(
  context: ActionContext,
  profile: Profile,
  stateChanges: Partial<AppState> = {},
): Promise<CommitResult> {
  const result = await attempt('writeFailed', () => writeProfile(context.services.storage, profile));
  if (result.ok) context.setState({ ...stateChanges, profile });
  return result;
}

/** Returns the undo entry of `state`, or null when it belongs to `gameId`. */
function omitGameUndoEntry({ undoEntry }: AppState, gameId: string): AppState['undoEntry'] {
  return undoEntry?.previousGame.id === gameId ? null : undoEntry;
}

/** Discards the draft and the undo entry of the previous version of `game`, then applies `stateChanges`. */
export async function commitGame(
  context: ActionContext,
  game: Game,
  stateChanges: Partial<AppState> = {},
): Promise<CommitResult> {
  const result = await attempt('writeFailed', () => writeGame(context.services.storage, game));
  if (!result.ok) return result;
  context.draftWriter.discardDraft(game.id);
  context.setState((state) => ({
    gamesByGroupId: upsertGames(state.gamesByGroupId, [game]),
    undoEntry: omitGameUndoEntry(state, game.id),
    ...stateChanges,
  }));
  return SUCCESS;
}

export async function commitGameRemoval(context: ActionContext, game: Game): Promise<CommitResult> {
  const result = await attempt('writeFailed', () => removeGame(context.services.storage, game));
  if (!result.ok) return result;
  context.draftWriter.discardDraft(game.id);
  context.setState((state) => ({
    gamesByGroupId: omitGame(state.gamesByGroupId, game),
    undoEntry: omitGameUndoEntry(state, game.id),
  }));
  return SUCCESS;
}

/** Removes the games of `deletedGroupIds`, then clears that list. After a failure the list is still stored. */
export async function commitPendingGroupRemovals(context: ActionContext): Promise<CommitResult> {
  const profile = selectProfile(context.getState());
  if (profile.deletedGroupIds.length === 0) return SUCCESS;
  const removal = await attempt('writeFailed', () =>
    removeGroupGames(context.services.storage, profile.deletedGroupIds),
  );
  return removal.ok ? commitProfile(context, { ...profile, deletedGroupIds: [] }) : removal;
}

export function commitSettings(context: ActionContext, changes: Partial<Settings>): Promise<CommitResult> {
  return commitProfile(context, updateSettings(selectProfile(context.getState()), changes));
}
