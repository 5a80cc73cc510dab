import type { Game, Hand } from '../../domain/game';
import { validateGameSetup } from '../../domain/gameSetup';
import { recomputeGame, validateHandInGame } from '../../domain/gameTransitions';
import { mapPair } from '../../domain/pair';
import type { Player } from '../../domain/profile';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { createEmptyTeamHand, type TeamHand } from '../../domain/teamHand';
import type { BackupTeamHand } from './backupFormat';
import { applySchema, BACKUP_GAME_SCHEMA } from './backupSchemas';
import { isRecord } from '../../domain/isRecord';

/** An omitted field counts as empty, so ignoring a misspelled field would silently change the score. */
function hasOnlyKnownFields(entry: BackupTeamHand, emptyTeamHand: TeamHand): boolean {
  return Object.keys(entry).every((field) => Object.hasOwn(emptyTeamHand, field) && !isRecord(entry[field]));
}

/**
 * Returns the game with recomputed scores, status and winner, or the dotted path of its first invalid value.
 * Each player of the game must be one of `players` and belong to the game's group.
 */
export function decodeBackupGame(value: unknown, players: readonly Player[]): Result<Game, string> {
  const result = applySchema(BACKUP_GAME_SCHEMA, value);
  if (!result.ok) return result;
  const backupGame = result.value;

  const playerIds = players.filter(({ groupId }) => groupId === backupGame.groupId).map(({ id }) => id);
  const [setupIssue] = validateGameSetup(backupGame, backupGame.rulesSnapshot, playerIds);
  if (setupIssue) return createFailure(setupIssue.field);

  const emptyTeamHand = createEmptyTeamHand(backupGame.rulesSnapshot);
  const malformedIndex = backupGame.hands.findIndex(({ entries }) =>
    entries.some((entry) => !hasOnlyKnownFields(entry, emptyTeamHand)),
  );
  if (malformedIndex >= 0) return createFailure(`hands.${malformedIndex}`);

  const hands = backupGame.hands.map(({ id, createdAt, entries }, index): Hand => ({
    id,
    gameId: backupGame.id,
    index,
    entries: mapPair(entries, (entry) => ({ ...emptyTeamHand, ...entry, score: 0 })),
    createdAt,
  }));
  const game: Game = { ...backupGame, hands, winnerTeamIndex: null };
  const invalidHand = hands.find((hand) => validateHandInGame(game, hand.id, hand.entries).length > 0);
  if (invalidHand) return createFailure(`hands.${invalidHand.index}`);

  return createSuccess(recomputeGame(game, game.updatedAt));
}
