import type { Game } from '../game';
import type { Group, Player, Profile } from '../profile';
import { createPlayer, createProfile } from '../profileTransitions';
import type { Backup } from './backup';
import { mergeRecords } from './mergeRecords';
import { deduplicateNames, type NameChange } from './deduplicateNames';

export const UNKNOWN_PLAYER_NAME = '?';

export interface ProfileMerge {
  /** The profile after the restore. */
  profile: Profile;
  addedGroupCount: number;
  addedPlayerCount: number;
  /** The groups and players that the backup has in a later version. */
  updatedRecordCount: number;
  nameChanges: NameChange[];
  /** The untouched first-launch group that is replaced by the restored groups. */
  replacedGroup: Group | null;
  /** Players of games that remain after an unreadable profile, who are not in the backup. They are added hidden, as "?". */
  unknownPlayerCount: number;
}

/** Returns the device's only group if it has no games and `backup` does not contain it. */
function findUnusedGroup({ groups }: Profile, localGames: readonly Game[], backup: Backup): Group | null {
  const [group] = groups;
  if (!group || groups.length > 1 || localGames.some((game) => game.groupId === group.id)) return null;
  return backup.groups.some(({ id }) => id === group.id) ? null : group;
}

function createUnknownPlayers(games: readonly Game[], players: readonly Player[]): Player[] {
  const playerIds = new Set(players.map((player) => player.id));
  const unknownPlayers: Player[] = [];
  for (const game of games) {
    for (const playerId of game.teams.flatMap((team) => team.playerIds)) {
      if (playerIds.has(playerId)) continue;
      playerIds.add(playerId);
      // With the earliest possible `updatedAt`, any backup that has this player replaces the record.
      const player = createPlayer(playerId, game.groupId, UNKNOWN_PLAYER_NAME, new Date(0));
      unknownPlayers.push({ ...player, hidden: true });
    }
  }
  return unknownPlayers;
}

/** `localProfile` is null when it is unreadable. `games` are the merged games of the backup's groups. */
export function mergeProfile(
  localProfile: Profile | null,
  localGames: readonly Game[],
  backup: Backup,
  games: readonly Game[],
): ProfileMerge {
  const baseProfile = localProfile ?? createProfile(backup.groups[0]);
  const unusedGroup = localProfile && findUnusedGroup(localProfile, localGames, backup);
  const isUntouched = unusedGroup?.createdAt === unusedGroup?.updatedAt && baseProfile.players.length === 0;
  const replacedGroup = isUntouched ? unusedGroup : null;
  const localGroups = localProfile && !replacedGroup ? localProfile.groups : [];

  const groups = mergeRecords(localGroups, backup.groups);
  const players = mergeRecords(baseProfile.players, backup.players);
  const unknownPlayers = createUnknownPlayers(games, players.all);

  const uniqueGroups = deduplicateNames(groups.all, localGroups, 'group');
  const allPlayers = [...players.all, ...unknownPlayers];
  const uniquePlayersPerGroup = groups.all.map(({ id }) =>
    deduplicateNames(
      allPlayers.filter((player) => player.groupId === id),
      baseProfile.players,
      'player',
    ),
  );
  const uniquePlayersById = new Map(
    uniquePlayersPerGroup.flatMap(({ records }) => records).map((player) => [player.id, player]),
  );

  // An unused group goes last, because without Pro new games start in the first group only.
  const orderedGroups = [
    ...uniqueGroups.records.filter(({ id }) => id !== unusedGroup?.id),
    ...uniqueGroups.records.filter(({ id }) => id === unusedGroup?.id),
  ];
  const currentGroupId = unusedGroup ? backup.groups[0].id : baseProfile.settings.currentGroupId;
  return {
    profile: {
      ...baseProfile,
      settings: { ...baseProfile.settings, currentGroupId },
      groups: orderedGroups,
      players: allPlayers.map((player) => uniquePlayersById.get(player.id) ?? player),
    },
    addedGroupCount: groups.added.length,
    addedPlayerCount: players.added.length,
    updatedRecordCount: groups.updated.length + players.updated.length,
    nameChanges: [uniqueGroups, ...uniquePlayersPerGroup].flatMap(({ nameChanges }) => nameChanges),
    replacedGroup,
    unknownPlayerCount: unknownPlayers.length,
  };
}
