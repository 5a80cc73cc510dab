import type { Game } from '../game';
import type { Group, Player } from '../profile';

/** The records of a backup. It holds no settings, so it cannot unlock Pro. */
export interface Backup {
  createdAt: string;
  groups: readonly [Group, ...Group[]];
  players: readonly Player[];
  games: readonly Game[];
}
