import { isRecord } from '../domain/isRecord';

/** A structural check of a JSON value. It covers types only and is fast enough for every game at launch. */
export type ShapeCheck = (value: unknown) => boolean;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

/** Accepts only the output of `Date.toISOString`, whose string order is its time order. */
export function isTimestamp(value: unknown): boolean {
  return isString(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
}

export function createEnumCheck(allowedValues: readonly unknown[]): ShapeCheck {
  return (value) => allowedValues.includes(value);
}

export function createNullableCheck(check: ShapeCheck): ShapeCheck {
  return (value) => value === null || check(value);
}

export function createArrayCheck(checkItem: ShapeCheck): ShapeCheck {
  return (value) => Array.isArray(value) && value.every(checkItem);
}

export function createPairCheck(checkItem: ShapeCheck): ShapeCheck {
  return (value) => Array.isArray(value) && value.length === 2 && value.every(checkItem);
}

export function createObjectCheck(checksByField: Record<string, ShapeCheck>): ShapeCheck {
  const fieldChecks = Object.entries(checksByField).map(([field, check]) => ({ field, check }));
  return (value) => isRecord(value) && fieldChecks.every(({ field, check }) => check(value[field]));
}

/** Requires each field of `template` with the same type, unless `overrides` has a check for that field. */
export function createTemplateCheck(
  template: object,
  overrides: Record<string, ShapeCheck> = {},
): ShapeCheck {
  const checks = Object.entries(template).map(([field, example]: [string, unknown]): [string, ShapeCheck] => [
    field,
    isRecord(example) ? createTemplateCheck(example) : (value) => typeof value === typeof example,
  ]);
  return createObjectCheck({ ...Object.fromEntries(checks), ...overrides });
}
