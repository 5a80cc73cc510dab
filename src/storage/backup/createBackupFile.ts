import type { Game, ScoredTeamHand } from '../../domain/game';
import { mapPair } from '../../domain/pair';
import type { Profile } from '../../domain/profile';
import { createEmptyTeamHand } from '../../domain/teamHand';
import type { OutgoingFile } from '../../services/FileService';
import { formatLocalDate } from '../formatLocalDate';
import { processInBatches } from '../processInBatches';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type BackupGame, type BackupTeamHand } from './backupFormat';

const GAME_BATCH_SIZE = 100;

function encodeTeamHand(teamHand: ScoredTeamHand, emptyFields: [string, unknown][]): BackupTeamHand {
  const values: BackupTeamHand = { ...teamHand };
  const changedValues: BackupTeamHand = {};
  for (const [field, emptyValue] of emptyFields) {
    if (values[field] !== emptyValue) changedValues[field] = values[field];
  }
  return changedValues;
}

function encodeGame(game: Game): BackupGame {
  const emptyFields = Object.entries(createEmptyTeamHand(game.rulesSnapshot));
  return {
    id: game.id,
    groupId: game.groupId,
    teams: game.teams,
    firstDealerSeat: game.firstDealerSeat,
    startingTotals: game.startingTotals,
    rulesSnapshot: game.rulesSnapshot,
    status: game.status,
    startedAt: game.startedAt,
    finishedAt: game.finishedAt,
    updatedAt: game.updatedAt,
    hands: game.hands.map(({ id, createdAt, entries }) => ({
      id,
      createdAt,
      entries: mapPair(entries, (teamHand) => encodeTeamHand(teamHand, emptyFields)),
    })),
  };
}

export async function createBackupFile(
  { groups, players }: Profile,
  games: readonly Game[],
  createdAt: string,
): Promise<OutgoingFile> {
  const header = { app: BACKUP_APP_ID, formatVersion: BACKUP_FORMAT_VERSION, createdAt, groups, players };
  // The header's closing brace is removed so that `games` can follow in chunks.
  const chunks = [`${JSON.stringify(header).slice(0, -1)},"games":[\n`];
  await processInBatches(games, GAME_BATCH_SIZE, (batch, startIndex) => {
    const separator = startIndex === 0 ? '' : ',\n';
    chunks.push(separator + batch.map((game) => JSON.stringify(encodeGame(game))).join(',\n'));
  });
  chunks.push('\n]}\n');
  return { name: `canasta-backup-${formatLocalDate(createdAt)}.json`, type: 'json', chunks };
}
