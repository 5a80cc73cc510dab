import { CLASSIC_RULES } from './classic/classicRules';
import type { Group, Player, Profile, Settings } from './profile';
import { createLaterTimestamp } from './timestamps';

export function createGroup(id: string, name: string, now: Date): Group {
  const timestamp = now.toISOString();
  return { id, name, rules: CLASSIC_RULES, createdAt: timestamp, updatedAt: timestamp };
}

export function createPlayer(id: string, groupId: string, name: string, now: Date): Player {
  const timestamp = now.toISOString();
  return { id, groupId, name, hidden: false, createdAt: timestamp, updatedAt: timestamp };
}

export function createProfile(firstGroup: Group): Profile {
  return {
    settings: {
      language: 'auto',
      theme: 'system',
      currentGroupId: firstGroup.id,
      proUnlocked: false,
      proCheckedAt: null,
      lastBackupAt: null,
    },
    groups: [firstGroup],
    players: [],
    deletedGroupIds: [],
  };
}

export function getGroupPlayers(profile: Profile, groupId: string): Player[] {
  return profile.players.filter((player) => player.groupId === groupId);
}

export function updateSettings(profile: Profile, changes: Partial<Settings>): Profile {
  return { ...profile, settings: { ...profile.settings, ...changes } };
}

function updateRecord<Item extends Group | Player>(
  records: readonly Item[],
  id: string,
  changes: Partial<Item>,
  now: Date,
): Item[] {
  return records.map((record) =>
    record.id === id
      ? { ...record, ...changes, updatedAt: createLaterTimestamp(now, record.updatedAt) }
      : record,
  );
}

export function updateGroup(profile: Profile, groupId: string, changes: Partial<Group>, now: Date): Profile {
  return { ...profile, groups: updateRecord(profile.groups, groupId, changes, now) };
}

export function updatePlayer(
  profile: Profile,
  playerId: string,
  changes: Partial<Player>,
  now: Date,
): Profile {
  return { ...profile, players: updateRecord(profile.players, playerId, changes, now) };
}

/** Removes the group and its players, and records `groupId` as deleted. Returns null for the last group. */
export function removeGroup(profile: Profile, groupId: string): Profile | null {
  const groups = profile.groups.filter((group) => group.id !== groupId);
  const currentGroup = groups.find((group) => group.id === profile.settings.currentGroupId) ?? groups[0];
  if (!currentGroup) return null;
  return {
    settings: { ...profile.settings, currentGroupId: currentGroup.id },
    groups,
    players: profile.players.filter((player) => player.groupId !== groupId),
    deletedGroupIds: [...profile.deletedGroupIds, groupId],
  };
}
