import { buildModernAmericanTeamHand, buildTeamHand } from '../../test/builders';
import { CLASSIC_RULES } from './classic/classicRules';
import { validateHand } from './validateHand';

const OUT = { wentOut: 'out', mixedCanastas: 1 };

function validateTeams(firstValues, secondValues = {}) {
  return validateHand([buildTeamHand(firstValues), buildTeamHand(secondValues)], CLASSIC_RULES);
}

test('accepts a hand in which nobody went out', () => {
  expect(validateTeams({}, {})).toEqual([]);
});

test.each([
  { naturalCanastas: 8 },
  { mixedCanastas: 8 },
  { redThrees: 4 },
  { meldedPoints: 2000 },
  { inHandPoints: 2000 },
  { ...OUT, partnerHandPoints: 2000 },
  { adjustmentPoints: 5000 },
  { adjustmentPoints: -5000 },
])('accepts the limit %j', (values) => {
  expect(validateTeams(values)).toEqual([]);
});

test.each([
  ['naturalCanastas', -1, 'outOfRange'],
  ['naturalCanastas', 9, 'outOfRange'],
  ['naturalCanastas', 1.5, 'notWholeNumber'],
  ['mixedCanastas', 9, 'outOfRange'],
  ['redThrees', -1, 'outOfRange'],
  ['redThrees', 5, 'outOfRange'],
  ['meldedPoints', -5, 'outOfRange'],
  ['meldedPoints', 2005, 'outOfRange'],
  ['meldedPoints', 142, 'notMultipleOfFive'],
  ['meldedPoints', '1.000', 'invalidValue'],
  ['meldedPoints', NaN, 'invalidValue'],
  ['meldedPoints', undefined, 'invalidValue'],
  ['inHandPoints', 2005, 'outOfRange'],
  ['inHandPoints', 3, 'notMultipleOfFive'],
  ['partnerHandPoints', 2005, 'outOfRange'],
  ['partnerHandPoints', 3, 'notMultipleOfFive'],
  ['adjustmentPoints', 5005, 'outOfRange'],
  ['adjustmentPoints', -5005, 'outOfRange'],
  ['adjustmentPoints', -52, 'notMultipleOfFive'],
])('rejects %s=%p with %s', (field, value, code) => {
  expect(validateTeams({ [field]: value })).toContainEqual({ teamIndex: 0, field, code });
});

test('reports one error for a value that breaks several limits', () => {
  expect(validateTeams({ meldedPoints: 2001.5 })).toEqual([
    { teamIndex: 0, field: 'meldedPoints', code: 'notWholeNumber' },
  ]);
});

test('reports the errors of both teams at once', () => {
  expect(validateTeams({ meldedPoints: 3 }, { wentOut: 'out' })).toMatchObject([
    { teamIndex: 0 },
    { teamIndex: 1 },
  ]);
});

test.each(['out', 'concealed'])('rejects wentOut=%s when the other team went out', (wentOut) => {
  expect(validateTeams(OUT, { ...OUT, wentOut })).toEqual([
    { teamIndex: 0, field: 'wentOut', code: 'bothTeamsOut' },
    { teamIndex: 1, field: 'wentOut', code: 'bothTeamsOut' },
  ]);
});

test('accepts four red threes between the teams', () => {
  expect(validateTeams({ redThrees: 3 }, { redThrees: 1 })).toEqual([]);
});

test('rejects five red threes between the teams', () => {
  expect(validateTeams({ redThrees: 3 }, { redThrees: 2 })).toEqual([
    { teamIndex: 0, field: 'redThrees', code: 'tooManyThrees' },
    { teamIndex: 1, field: 'redThrees', code: 'tooManyThrees' },
  ]);
});

test('throws for an entry of the other variant', () => {
  expect(() => validateHand([buildTeamHand(), buildModernAmericanTeamHand()], CLASSIC_RULES)).toThrow(
    'variant mismatch',
  );
});
