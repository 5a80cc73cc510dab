import { validateName } from './validateName';

test.each([
  ['  Ann ', 'Ann'],
  ['Ann \t Marie', 'Ann Marie'],
  ['Rene\u0301', 'Ren\u00E9'],
  ['A', 'A'],
])('stores %j as %j', (name, value) => {
  expect(validateName(name, 'player', ['Ben'])).toEqual({ ok: true, value });
});

test.each(['', ' \n ', '\u200B'])('rejects %j as empty', (name) => {
  expect(validateName(name, 'player', [])).toEqual({ ok: false, error: { code: 'empty' } });
});

describe.each([
  ['player', 30],
  ['group', 30],
  ['team', 24],
])('a %s name', (kind, maxLength) => {
  test(`may have ${maxLength} code points`, () => {
    expect(validateName('🌸'.repeat(maxLength), kind, []).ok).toBe(true);
  });

  test(`may not exceed ${maxLength} code points`, () => {
    expect(validateName('x'.repeat(maxLength + 1), kind, []).error).toEqual({ code: 'tooLong', maxLength });
  });
});

test.each([
  ['ANN ', 'Ann'],
  ['rene\u0301', 'REN\u00C9'],
  ['STRAUSS', 'Strauß'],
])('rejects %j as a duplicate of %j', (name, otherName) => {
  expect(validateName(name, 'player', [otherName]).error).toEqual({ code: 'duplicate' });
});

test('distinguishes names that differ in an accent', () => {
  expect(validateName('René', 'player', ['Rene']).ok).toBe(true);
});
