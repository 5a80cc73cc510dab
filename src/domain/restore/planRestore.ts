import { CLASSIC_RULES } from '../classic/classicRules';
import type { Game } from '../game';
import { isDeepEqual } from '../isDeepEqual';
import type { Group, Profile } from '../profile';
import type { Backup } from './backup';
import { mergeProfile, type ProfileMerge } from './mergeProfile';
import { mergeRecords } from './mergeRecords';

interface ActiveGameCandidate {
  game: Game;
  source: 'device' | 'backup';
}

/** A group that would have several active games. The user chooses the one that continues. */
export interface ActiveGameConflict {
  group: Group;
  candidates: ActiveGameCandidate[];
}

/** What restoring `backup` would change. */
export interface RestorePlan extends ProfileMerge {
  backup: Backup;
  /** Abandoned games included. */
  addedGames: Game[];
  /** The games that the backup has in a later version. */
  updatedGames: Game[];
  activeGameConflicts: ActiveGameConflict[];
  /** False when the device already has everything in the backup. */
  hasChanges: boolean;
  /** Pro is locked, and the result has several groups or non-default rules, which new games will not use. */
  exceedsFreeTier: boolean;
}

/** `localProfile` is null when it is unreadable. `localGames` may include games of unknown groups. */
export function planRestore(
  localProfile: Profile | null,
  localGames: readonly Game[],
  backup: Backup,
): RestorePlan {
  const groupIds = new Set(backup.groups.map((group) => group.id));
  const games = mergeRecords(
    localGames.filter((game) => groupIds.has(game.groupId)),
    backup.games,
  );
  const profileMerge = mergeProfile(localProfile, localGames, backup, games.all);
  const { groups, settings } = profileMerge.profile;

  const restoredGames = new Set([...games.added, ...games.updated]);
  const candidates = games.all
    .filter((game) => game.status === 'active')
    .map((game): ActiveGameCandidate => ({ game, source: restoredGames.has(game) ? 'backup' : 'device' }));
  const activeGameConflicts = groups
    .map((group) => ({ group, candidates: candidates.filter(({ game }) => game.groupId === group.id) }))
    .filter((conflict) => conflict.candidates.length > 1);

  const usesProFeatures =
    groups.length > 1 || groups.some((group) => !isDeepEqual(group.rules, CLASSIC_RULES));
  return {
    ...profileMerge,
    backup,
    addedGames: games.added,
    updatedGames: games.updated,
    activeGameConflicts,
    hasChanges:
      restoredGames.size > 0 ||
      activeGameConflicts.length > 0 ||
      !isDeepEqual(profileMerge.profile, localProfile),
    exceedsFreeTier: usesProFeatures && !settings.proUnlocked,
  };
}
