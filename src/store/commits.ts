import type { Game } from '../domain/game';
import type { Profile, Settings } from '../domain/profile';
import { updateSettings } from '../domain/profileTransitions';
import type { Result } from '../domain/result';
import { catchAsFailure } from '../storage/catchAsFailure';
import { removeGame, removeGroupGames, writeGame } from '../storage/gameStorage';
import { writeProfile } from '../storage/profileStorage';
import { copyProfileToRecoveryKey } from '../storage/recoveryStorage';
import type { ActionContext } from './ActionContext';
import type { AppState } from './AppState';
import { SUCCESS } from './commonResults';
import { omitGame, upsertGames } from './gamesByGroupId';
import { selectProfile } from './selectors';

// Each commit function awaits a write and changes memory only after it succeeded. Callers hold the queue.

export type CommitResult = Result<void, { code: 'writeFailed' }>;

/** `stateChanges` are applied in the same state update as `profile`. */
export async function commitProfile(
  context: ActionContext,
  profile: Profile,
  stateChanges: Partial<AppState> = {},
): Promise<CommitResult> {
  const result = await catchAsFailure(context.services, 'writeFailed', () =>
    writeProfile(context.services.storage, profile),
  );
  if (result.ok) context.setState({ ...stateChanges, profile });
  return result;
}

/** Copies the unreadable stored profile to a recovery key before `profile` replaces it. */
export async function commitRecoveredProfile(
  context: ActionContext,
  profile: Profile,
): Promise<CommitResult> {
  const { storage, createId } = context.services;
  const copy = await catchAsFailure(context.services, 'writeFailed', () =>
    copyProfileToRecoveryKey(storage, createId()),
  );
  return copy.ok ? commitProfile(context, profile) : copy;
}

/** Discards the drafts of `games` and returns the undo entry that remains valid without their old versions. */
function invalidateGames(context: ActionContext, games: readonly Game[]): AppState['undoEntry'] {
  for (const game of games) context.draftWriter.discardDraft(game.id);
  const { undoEntry } = context.getState();
  return games.some((game) => game.id === undoEntry?.previousGame.id) ? null : undoEntry;
}

/** Applies `games`, which are already stored, and `stateChanges` in one state update. */
export function publishGames(
  context: ActionContext,
  games: readonly Game[],
  stateChanges: Partial<AppState>,
): void {
  const undoEntry = invalidateGames(context, games);
  context.setState((state) => ({
    gamesByGroupId: upsertGames(state.gamesByGroupId, games),
    undoEntry,
    ...stateChanges,
  }));
}

export async function commitGame(
  context: ActionContext,
  game: Game,
  stateChanges: Partial<AppState> = {},
): Promise<CommitResult> {
  const result = await catchAsFailure(context.services, 'writeFailed', () =>
    writeGame(context.services.storage, game),
  );
  if (result.ok) publishGames(context, [game], stateChanges);
  return result;
}

export async function commitGameRemoval(context: ActionContext, game: Game): Promise<CommitResult> {
  const result = await catchAsFailure(context.services, 'writeFailed', () =>
    removeGame(context.services.storage, game),
  );
  if (!result.ok) return result;
  const undoEntry = invalidateGames(context, [game]);
  context.setState((state) => ({ gamesByGroupId: omitGame(state.gamesByGroupId, game), undoEntry }));
  return SUCCESS;
}

/** Removes the games of `deletedGroupIds`, then clears that list. After a failure the list is still stored. */
export async function commitPendingGroupRemovals(context: ActionContext): Promise<CommitResult> {
  const { profile } = context.getState();
  if (profile === null || profile.deletedGroupIds.length === 0) return SUCCESS;
  const removal = await catchAsFailure(context.services, 'writeFailed', () =>
    removeGroupGames(context.services.storage, profile.deletedGroupIds),
  );
  return removal.ok ? commitProfile(context, { ...profile, deletedGroupIds: [] }) : removal;
}

export function commitSettings(context: ActionContext, changes: Partial<Settings>): Promise<CommitResult> {
  return commitProfile(context, updateSettings(selectProfile(context.getState()), changes));
}
