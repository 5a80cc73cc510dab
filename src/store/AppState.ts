import type { Game } from '../domain/game';
import type { HandDraft } from '../domain/handDraft';
import type { Profile } from '../domain/profile';

type LaunchStatus = 'loading' | 'ready' | 'readFailed' | 'profileUnreadable' | 'newerFormat';

/** The most recent change to a hand, which can be reverted. */
export interface UndoEntry {
  kind: 'added' | 'edited' | 'deleted';
  handIndex: number;
  previousGame: Game;
}

export interface AppState {
  launchStatus: LaunchStatus;
  /** Null until `launchStatus` is `'ready'`. */
  profile: Profile | null;
  /** The loaded games of each group, of every status, by descending `startedAt`. */
  gamesByGroupId: Readonly<Record<string, readonly Game[]>>;
  /** Whether `gamesByGroupId` holds every readable game. */
  gameLoadStatus: 'loading' | 'complete' | 'failed';
  /** Storage keys of games that could not be read or parsed. Their values stay in storage. */
  unreadableGameKeys: readonly string[];
  draftsByGameId: Readonly<Record<string, HandDraft>>;
  /** Whether the latest draft write failed. The next draft change or `flushDrafts` retries it. */
  hasDraftWriteFailed: boolean;
  undoEntry: UndoEntry | null;
}
