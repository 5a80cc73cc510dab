import type { Game } from '../domain/game';
import type { HandDraft } from '../domain/handDraft';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { getDraftKey } from './keys';
import { parseJson } from './parseJson';
import { readValues } from './readValues';
import { isDraftOfGame } from './recordShapes';

export interface StoredDrafts {
  drafts: HandDraft[];
  /** The games whose stored draft belongs to another version of the game. */
  obsoleteGameIds: string[];
}

/** Reads the drafts of `games`. An unreadable or malformed draft is in neither list. */
export async function readDrafts(storage: KeyValueStorage, games: readonly Game[]): Promise<StoredDrafts> {
  const keys = games.map((game) => getDraftKey(game.id));
  const values = await readValues(storage, keys);
  const storedDrafts: StoredDrafts = { drafts: [], obsoleteGameIds: [] };
  for (const [index, game] of games.entries()) {
    const draft = parseJson(values[index] ?? null);
    if (!isDraftOfGame(draft, game)) continue;
    if (draft.gameUpdatedAt === game.updatedAt) storedDrafts.drafts.push(draft);
    else storedDrafts.obsoleteGameIds.push(game.id);
  }
  return storedDrafts;
}

export function writeDraft(storage: KeyValueStorage, draft: HandDraft): Promise<void> {
  return storage.setItem(getDraftKey(draft.gameId), JSON.stringify(draft));
}

export function removeDraft(storage: KeyValueStorage, gameId: string): Promise<void> {
  return storage.removeItems([getDraftKey(gameId)]);
}
