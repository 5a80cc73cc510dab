import { buildTeamHand } from '../../../test/builders';
import { validateHand } from '../validateHand';
import { CLASSIC_RULES } from './classicRules';

function validateSecondTeam(values, houseRules = {}) {
  return validateHand([buildTeamHand(), buildTeamHand(values)], { ...CLASSIC_RULES, ...houseRules });
}

describe.each(['out', 'concealed'])('wentOut=%s', (wentOut) => {
  test.each([{ naturalCanastas: 1 }, { mixedCanastas: 1 }, { mixedCanastas: 1, partnerHandPoints: 35 }])(
    'accepts %j',
    (values) => {
      expect(validateSecondTeam({ wentOut, ...values })).toEqual([]);
    },
  );

  test.each([
    [{}, 'wentOut', 'outWithoutCanastas'],
    [{ mixedCanastas: 1, melded: false }, 'wentOut', 'outWithoutMeld'],
    [{ mixedCanastas: 1, inHandPoints: 5 }, 'inHandPoints', 'outWithCardsInHand'],
  ])('rejects %j at %s with %s', (values, field, code) => {
    expect(validateSecondTeam({ wentOut, ...values })).toContainEqual({ teamIndex: 1, field, code });
  });
});

test('rejects going out with one canasta when the house rules require two', () => {
  expect(validateSecondTeam({ wentOut: 'out', naturalCanastas: 1 }, { canastasToGoOut: 2 })).toEqual([
    { teamIndex: 1, field: 'wentOut', code: 'outWithoutCanastas' },
  ]);
});

test('counts a wild canasta toward going out', () => {
  const values = { wentOut: 'out', naturalCanastas: 1, wildCanastas: 1 };

  expect(validateSecondTeam(values, { canastasToGoOut: 2, wildCanastaBonus: 1000 })).toEqual([]);
});

test('rejects a wild canasta when wildCanastaBonus is 0', () => {
  expect(validateSecondTeam({ wildCanastas: 1 })).toEqual([
    { teamIndex: 1, field: 'wildCanastas', code: 'invalidValue' },
  ]);
});

test("rejects the partner's cards for a team that did not go out", () => {
  expect(validateSecondTeam({ partnerHandPoints: 35 })).toEqual([
    { teamIndex: 1, field: 'partnerHandPoints', code: 'partnerCardsWithoutOut' },
  ]);
});

test.each(['naturalCanastas', 'mixedCanastas', 'wildCanastas', 'meldedPoints'])(
  'rejects %s without a meld',
  (field) => {
    expect(validateSecondTeam({ melded: false, [field]: 5 }, { wildCanastaBonus: 1000 })).toEqual([
      { teamIndex: 1, field, code: 'requiresMeld' },
    ]);
  },
);

test('accepts red threes, held cards and an adjustment without a meld', () => {
  expect(
    validateSecondTeam({ melded: false, redThrees: 2, inHandPoints: 90, adjustmentPoints: -50 }),
  ).toEqual([]);
});
