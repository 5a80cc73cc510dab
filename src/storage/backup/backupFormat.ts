import type { Game, Hand } from '../../domain/game';
import type { Pair } from '../../domain/pair';

export const BACKUP_APP_ID = 'canasta-score-keeper';

export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 200_000_000;

/** The fields of a team's hand that differ from the empty hand of its variant. */
export type BackupTeamHand = Record<string, unknown>;

interface BackupHand extends Pick<Hand, 'id' | 'createdAt'> {
  entries: Pair<BackupTeamHand>;
}

/** A game without the values that are derived from its hands. */
export interface BackupGame extends Omit<Game, 'hands' | 'winnerTeamIndex'> {
  hands: BackupHand[];
}
