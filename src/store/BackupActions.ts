import type { RestorePlan } from '../domain/restore/planRestore';
import type { Result } from '../domain/result';
import type { BackupFileError } from '../storage/backup/readBackupFile';
import type { CsvOptions } from '../storage/csv/createCsvFile';

/** Receives the completed fraction of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Not every game could be loaded, so nothing was done. Calling the action again retries the load. */
type ReadError = { code: 'readFailed' };

/** The file could not be written or the share sheet did not open. */
type ShareError = { code: 'shareFailed' };

/** `writeFailed`: the file was shared, but `settings.lastBackupAt` could not be stored. */
type BackupError = ReadError | ShareError | { code: 'writeFailed' };

/** No error changes any data. */
export type PickBackupError = ReadError | BackupFileError;

/**
 * `writeFailed`: part of the backup may be restored; applying the same plan again completes it.
 * `conflict`: a group would have two active games and `continuingGameIds` names none of them.
 */
export type RestoreError = ReadError | { code: 'writeFailed' } | { code: 'conflict' };

/** `noHands`: the group has no hand in a finished or active game. */
type ExportError = ReadError | ShareError | { code: 'noHands' };

interface BackupSummary {
  /** The games that could not be read and are not in the file. */
  unreadableGameCount: number;
}

export interface RestoreOptions {
  /** The user's choice: one game ID from each of `plan.activeGameConflicts`. The others are abandoned. */
  continuingGameIds?: readonly string[];
  onProgress?: ProgressListener;
}

/** Each action waits for all games and yields to the event loop while it works. */
export interface BackupActions {
  /** Shares one JSON file with all groups, players and games, then sets `settings.lastBackupAt`. */
  createBackup: () => Promise<Result<BackupSummary, BackupError>>;
  /**
   * Opens the file picker, validates the whole file and returns what restoring it would change.
   * Writes nothing. The value is null when the picker was cancelled. `onProgress` covers the validation.
   * Also works while `launchStatus` is `'profileUnreadable'`.
   */
  pickBackup: (onProgress?: ProgressListener) => Promise<Result<RestorePlan | null, PickBackupError>>;
  /**
   * Merges the backup of `plan` into the current data. Deletes no game and never unlocks Pro.
   * An unreadable profile is first copied to a recovery key. Once the new profile is stored,
   * `launchStatus` becomes `'ready'` as this action ends, even if a later write failed.
   */
  restoreBackup: (plan: RestorePlan, options?: RestoreOptions) => Promise<Result<void, RestoreError>>;
  /** Shares the hands of the group's finished and active games as CSV, one row per team and hand. */
  exportCsv: (groupId: string, options: CsvOptions) => Promise<Result<void, ExportError>>;
}
