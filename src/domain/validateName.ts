import Joi from 'joi';
import { createFailure, createSuccess, type Result } from './result';

export const MAX_NAME_LENGTHS = { player: 30, group: 30, team: 24 };

// A name is validated as an array of code points, because joi's string length counts UTF-16 code units.
const CODE_POINTS_SCHEMA = Joi.array().max(Joi.ref('$maxLength'));

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Cc}]/u;

export type NameKind = keyof typeof MAX_NAME_LENGTHS;

export type NameIssue = { code: 'empty' } | { code: 'tooLong'; maxLength: number } | { code: 'duplicate' };

/** Returns the stored form of `name`: composed, trimmed, with each run of whitespace as one space. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns a key that is equal for two names that differ only in case, whitespace or Unicode form. */
export function getNameKey(name: string): string {
  // Upper-casing first equates "ß" with "SS".
  return normalizeName(name).normalize('NFKC').toUpperCase().toLowerCase();
}

/** Returns the normalized name. Its length is counted in code points. */
export function validateName(
  name: string,
  kind: NameKind,
  otherNames: readonly string[],
): Result<string, NameIssue> {
  const normalizedName = normalizeName(name);
  const maxLength = MAX_NAME_LENGTHS[kind];

  if (!VISIBLE_CHARACTER_PATTERN.test(normalizedName)) return createFailure({ code: 'empty' });

  const { error } = CODE_POINTS_SCHEMA.validate(Array.from(normalizedName), { context: { maxLength } });
  if (error) return createFailure({ code: 'tooLong', maxLength });

  const nameKey = getNameKey(normalizedName);
  if (otherNames.some((otherName) => getNameKey(otherName) === nameKey))
    return createFailure({ code: 'duplicate' });
  return createSuccess(normalizedName);
}
