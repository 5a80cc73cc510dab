import type { Game } from '../../domain/game';
import type { Backup } from '../../domain/restore/backup';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { PickedFile } from '../../services/FileService';
import { catchAsFailure } from '../catchAsFailure';
import { parseJson } from '../parseJson';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { applySchema, BACKUP_HEADER_SCHEMA, type BackupHeader } from './backupSchemas';
import { decodeBackupGame } from './decodeBackupGame';
import type { Services } from '../../services/Services';
import { isRecord } from '../../domain/isRecord';

const GAME_BATCH_SIZE = 10;

export type BackupFileError =
  /** The picker failed, or the file could not be opened as text. */
  | { code: 'fileUnreadable' }
  | { code: 'emptyFile' }
  /** Above `MAX_BACKUP_BYTE_COUNT`. */
  | { code: 'fileTooLarge' }
  /** A backup of this app that is cut off or is no longer valid JSON. */
  | { code: 'truncatedFile' }
  /** Another app's file. */
  | { code: 'notABackup' }
  | { code: 'newerFormat' }
  /** A record is invalid. `path` locates it, as in `games.3.hands.0`. */
  | { code: 'invalidContent'; path: string };

export function createContentFailure(path: string): { ok: false; error: BackupFileError } {
  return createFailure({ code: 'invalidContent', path });
}

function parseHeader(text: string): Result<BackupHeader, BackupFileError> {
  if (!/\S/.test(text)) return createFailure({ code: 'emptyFile' });
  const content = parseJson(text);
  if (content === undefined && text.includes(`"${BACKUP_APP_ID}"`))
    return createFailure({ code: 'truncatedFile' });
  if (!isRecord(content) || content.app !== BACKUP_APP_ID) return createFailure({ code: 'notABackup' });
  if (typeof content.formatVersion === 'number' && content.formatVersion > BACKUP_FORMAT_VERSION) {
    return createFailure({ code: 'newerFormat' });
  }

  const header = applySchema(BACKUP_HEADER_SCHEMA, content);
  if (!header.ok) return createContentFailure(header.error);
  const { groups, players } = header.value;
  const orphanIndex = players.findIndex((player) => !groups.some((group) => group.id === player.groupId));
  return orphanIndex >= 0 ? createContentFailure(`players.${orphanIndex}.groupId`) : header;
}

async function decodeGames(
  header: BackupHeader,
  onProgress?: (fraction: number) => void,
): Promise<Result<Game[], BackupFileError>> {
  const gamesById = new Map<string, Game>();
  for (const [index, value] of header.games.entries()) {
    if (index > 0 && index % GAME_BATCH_SIZE === 0) {
      onProgress?.(index / header.games.length);
      await yieldToEventLoop();
    }
    const game = decodeBackupGame(value, header.players);
    if (!game.ok) return createContentFailure(`games.${index}.${game.error}`);
    if (gamesById.has(game.value.id)) return createContentFailure(`games.${index}.id`);
    gamesById.set(game.value.id, game.value);
  }
  onProgress?.(1);
  return createSuccess([...gamesById.values()]);
}

/** Validates all of `file`. `onProgress` receives the validated fraction of its games. */
export async function readBackupFile(
  services: Services,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<Result<Backup, BackupFileError>> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return createFailure({ code: 'fileTooLarge' });
  onProgress?.(0);
  const text = await catchAsFailure(services, 'fileUnreadable', () => file.readText());
  if (!text.ok) return text;

  const header = parseHeader(text.value);
  if (!header.ok) return header;
  const games = await decodeGames(header.value, onProgress);
  if (!games.ok) return games;

  const { createdAt, groups, players } = header.value;
  return createSuccess({ createdAt, groups, players, games: games.value });
}
