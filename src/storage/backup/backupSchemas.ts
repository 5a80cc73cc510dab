import Joi from 'joi';
import type { Backup } from '../../domain/restore/backup';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { VARIANTS } from '../../domain/ruleSet';
import { STRICT_PREFERENCES } from '../../domain/strictPreferences';
import { normalizeName, validateName, type NameKind } from '../../domain/validateName';
import { RULE_SET_SCHEMAS } from '../../domain/validateRules';
import { isTimestamp } from '../shapeChecks';
import { BACKUP_FORMAT_VERSION, type BackupGame } from './backupFormat';

/** A backup whose games are not validated yet. */
export type BackupHeader = Omit<Backup, 'games'> & { games: unknown[] };

// An ID becomes a segment of a storage key and a property name.
const idSchema = Joi.string()
  .pattern(/^[\w-]{1,64}$/)
  .invalid(...Object.getOwnPropertyNames(Object.prototype));

const timestampSchema = Joi.any().custom((value: unknown, helpers) =>
  isTimestamp(value) ? value : helpers.error('any.invalid'),
);

const rulesSchema = Joi.alternatives().conditional('.variant', {
  switch: VARIANTS.map((variant) => ({ is: variant, then: RULE_SET_SCHEMAS[variant] })),
});

function createNameSchema(kind: NameKind): Joi.StringSchema {
  return Joi.string().custom((value: string, helpers) => {
    const name = validateName(value, kind, []);
    return name.ok ? name.value : helpers.error('any.invalid');
  });
}

function createPairSchema(item: Joi.Schema): Joi.ArraySchema {
  return Joi.array().items(item).length(2);
}

const groupSchema = Joi.object({
  id: idSchema,
  name: createNameSchema('group'),
  rules: rulesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const playerSchema = Joi.object({
  id: idSchema,
  groupId: idSchema,
  name: createNameSchema('player'),
  hidden: Joi.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

// `validateGameSetup` applies the rules for team names.
const teamNameSchema = Joi.string().custom(normalizeName);

export const BACKUP_HEADER_SCHEMA = Joi.object<BackupHeader & { formatVersion: number }>({
  formatVersion: Joi.valid(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  groups: Joi.array().items(groupSchema).min(1).unique('id'),
  players: Joi.array().items(playerSchema).unique('id'),
  games: Joi.array(),
});

export const BACKUP_GAME_SCHEMA = Joi.object<BackupGame>({
  id: idSchema,
  groupId: idSchema,
  teams: createPairSchema(Joi.object({ name: teamNameSchema, playerIds: createPairSchema(idSchema) })),
  firstDealerSeat: Joi.number(),
  startingTotals: createPairSchema(Joi.number()),
  rulesSnapshot: rulesSchema,
  status: Joi.valid('active', 'finished', 'abandoned'),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.allow(null),
  updatedAt: timestampSchema,
  hands: Joi.array()
    .items(Joi.object({ id: idSchema, createdAt: timestampSchema, entries: createPairSchema(Joi.object()) }))
    .unique('id'),
});

const PREFERENCES: Joi.ValidationOptions = {
  ...STRICT_PREFERENCES,
  abortEarly: true,
  stripUnknown: { objects: true },
};

/** Returns `value` without unknown keys, or the dotted path of its first invalid value. */
export function applySchema<Value>(schema: Joi.ObjectSchema<Value>, value: unknown): Result<Value, string> {
  const result = schema.validate(value, PREFERENCES);
  if (result.error) return createFailure(result.error.details[0]?.path.join('.') ?? '');
  return createSuccess(result.value);
}
