import type { Game } from '../domain/game';

export const FORMAT_VERSION = 1;

const KEY_PREFIX = `v${FORMAT_VERSION}/`;
const GAME_KEY_PREFIX = `${KEY_PREFIX}game/`;
const DRAFT_KEY_PREFIX = `${KEY_PREFIX}draft/`;

export const PROFILE_KEY = `${KEY_PREFIX}profile`;

/** The keys of a group's games sort by `startedAt`. */
export function getGameKey(game: Pick<Game, 'groupId' | 'startedAt' | 'id'>): string {
  return `${GAME_KEY_PREFIX}${game.groupId}/${game.startedAt}/${game.id}`;
}

export function getDraftKey(gameId: string): string {
  return `${DRAFT_KEY_PREFIX}${gameId}`;
}

export function getRecoveryKey(recoveryId: string): string {
  return `${KEY_PREFIX}recovery/${recoveryId}`;
}

export function isGameKey(key: string): boolean {
  return key.startsWith(GAME_KEY_PREFIX);
}

export function isDraftKey(key: string): boolean {
  return key.startsWith(DRAFT_KEY_PREFIX);
}

export function filterGroupGameKeys(keys: readonly string[], groupId: string): string[] {
  const prefix = `${GAME_KEY_PREFIX}${groupId}/`;
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the game ID of a game key or a draft key. */
export function getKeyGameId(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

export function isNewerFormatKey(key: string): boolean {
  return Number(/^v(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION;
}
