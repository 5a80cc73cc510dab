import { createFormatters } from './createFormatters';

const TIMESTAMP = new Date('2026-10-15T20:00:00').toISOString();

test.each([
  ['en', 5000, '5,000'],
  ['de', 5000, '5.000'],
  ['nl', 5000, '5.000'],
  ['es', 12345, '12.345'],
  ['fr', 5000, '5\u00A0000'],
  ['en', -1250, '−1,250'],
  ['en', -0, '0'],
])('%s formats %p as %s', (locale, value, expectedText) => {
  expect(createFormatters(locale).formatNumber(value)).toBe(expectedText);
});

test.each([
  [1500, '+1,500'],
  [0, '0'],
  [-50, '−50'],
])('formats %i with its sign as %s', (value, expectedText) => {
  expect(createFormatters('en').formatSignedNumber(value)).toBe(expectedText);
});

test('rounds a fraction to a whole percentage', () => {
  expect(createFormatters('en').formatPercent(2 / 3)).toBe('67%');
});

test.each([
  ['en-US', 'Oct 15, 2026'],
  ['en-GB', '15 Oct 2026'],
  ['de', '15.10.2026'],
])('%s formats a medium date as %s', (locale, expectedText) => {
  expect(createFormatters(locale).formatDate(TIMESTAMP)).toBe(expectedText);
});

test('formats a month with its year', () => {
  expect(createFormatters('de').formatMonth(TIMESTAMP)).toBe('Oktober 2026');
});

test('sorts names by letter before case and accent', () => {
  expect(['Zoe', 'Émile', 'ann'].sort(createFormatters('fr').compareNames)).toEqual(['ann', 'Émile', 'Zoe']);
});
