/** Stands for any text in an accessible name or a message. */
export const ANY = '*';

/** Matches all of `name`. Playwright normalizes whitespace and soft hyphens in some queries only. */
export function createNamePattern(name: string): RegExp {
  const source = name
    .replace(/[.+?^${}()|[\]\\]/g, '\\$&')
    .replaceAll(ANY, '.*')
    .replace(/\s+/g, '\\s+')
    .replaceAll('\u00AD', '\u00AD?');
  return new RegExp(`^${source}$`);
}
