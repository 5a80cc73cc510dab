import type { Game } from '../domain/game';
import type { HandDraft } from '../domain/handDraft';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { getDraftKey } from './keys';
import { parseJson } from './parseJson';
import { readValues } from './readValues';
import { isDraftOfGame } from './recordShapes';

/** Resolves to the stored drafts of `games`, without malformed drafts and drafts of an earlier game version. */
export async function readDrafts(storage: KeyValueStorage, games: readonly Game[]): Promise<HandDraft[]> {
  const values = await readValues(
    storage,
    games.map((game) => getDraftKey(game.id)),
  );
  return games.flatMap((game, index) => {
    const draft = parseJson(values[index] ?? null);
    return isDraftOfGame(draft, game) ? [draft] : [];
  });
}

export function writeDraft(storage: KeyValueStorage, draft: HandDraft): Promise<void> {
  return storage.setItem(getDraftKey(draft.gameId), JSON.stringify(draft));
}

export function removeDraft(storage: KeyValueStorage, gameId: string): Promise<void> {
  return storage.removeItems([getDraftKey(gameId)]);
}
