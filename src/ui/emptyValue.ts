/** Shown instead of a number that does not exist yet. */
export const EMPTY_VALUE = '\u2013';
