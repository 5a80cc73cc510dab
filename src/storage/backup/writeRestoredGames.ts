import type { Game } from '../../domain/game';
import type { Services } from '../../services/Services';
import { writeGame } from '../gameStorage';
import { getGameKey } from '../keys';
import { processInBatches } from '../processInBatches';
import { readValues } from '../readValues';
import { writeRecoveryValue } from '../recoveryStorage';

const GAME_BATCH_SIZE = 50;

/**
 * Writes `games` in order and calls `onWritten` after each. Rejects at the first failed write.
 * The value at one of `unreadableKeys` is first copied to a recovery key. If even its text cannot be read,
 * it stays and that game is skipped.
 */
export async function writeRestoredGames(
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  games: readonly Game[],
  unreadableKeys: ReadonlySet<string>,
  onWritten: (game: Game) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await processInBatches(games, GAME_BATCH_SIZE, async (batch, startIndex) => {
    onProgress?.(startIndex / games.length);
    for (const game of batch) {
      const key = getGameKey(game);
      if (unreadableKeys.has(key)) {
        const [value = null] = await readValues(storage, [key]);
        if (value === null) continue;
        await writeRecoveryValue(storage, createId(), key, value);
      }
      await writeGame(storage, game);
      onWritten(game);
    }
  });
  onProgress?.(1);
}
