import { buildModernAmericanTeamHand } from '../../../test/builders';
import { validateHand } from '../validateHand';
import { MODERN_AMERICAN_RULES } from './modernAmericanRules';

const OUT = { wentOut: 'out', mixedCanastas: 2 };

function validateTeams(firstValues, secondValues = {}) {
  return validateHand(
    [buildModernAmericanTeamHand(firstValues), buildModernAmericanTeamHand(secondValues)],
    MODERN_AMERICAN_RULES,
  );
}

test.each([
  [{}, {}],
  [{ ...OUT, inHandPoints: 40 }, {}],
  [{ wentOut: 'out', sevensCanastas: 1, wildCanastaType: 'allTwos' }, {}],
  [OUT, { hasIncompleteSevens: true }],
  [{ sevensCanastas: 1, hasIncompleteAces: true }, {}],
  [{ redThrees: 4, blackThrees: 1 }, { blackThrees: 3 }],
  [{ heldSetCount: 4 }, {}],
  [{ specialHand: 'pairs' }, { mixedCanastas: 1, meldedPoints: 200 }],
])('accepts %j against %j', (firstValues, secondValues) => {
  expect(validateTeams(firstValues, secondValues)).toEqual([]);
});

test.each([
  [{ wentOut: 'out', naturalCanastas: 1 }, 'wentOut', 'outWithoutCanastas'],
  [{ ...OUT, wentOut: 'concealed' }, 'wentOut', 'invalidValue'],
  [{ ...OUT, hasIncompleteSevens: true }, 'wentOut', 'outWithIncompleteMeld'],
  [{ ...OUT, hasIncompleteAces: true }, 'wentOut', 'outWithIncompleteMeld'],
  [{ ...OUT, hasIncompleteWilds: true }, 'wentOut', 'outWithIncompleteMeld'],
  [{ ...OUT, specialHand: 'pairs' }, 'wentOut', 'outWithSpecialHand'],
  [{ sevensCanastas: 1, hasIncompleteSevens: true }, 'hasIncompleteSevens', 'completeAndIncomplete'],
  [{ acesCanastas: 1, hasIncompleteAces: true }, 'hasIncompleteAces', 'completeAndIncomplete'],
  [{ wildCanastaType: 'mixed', hasIncompleteWilds: true }, 'hasIncompleteWilds', 'completeAndIncomplete'],
  [{ sevensCanastas: 2 }, 'sevensCanastas', 'outOfRange'],
  [{ acesCanastas: 2 }, 'acesCanastas', 'outOfRange'],
  [{ heldSetCount: 5 }, 'heldSetCount', 'outOfRange'],
  [{ blackThrees: -1 }, 'blackThrees', 'outOfRange'],
  [{ wildCanastaType: 'allAces' }, 'wildCanastaType', 'invalidValue'],
  [{ specialHand: 'flush' }, 'specialHand', 'invalidValue'],
])('rejects %j at %s with %s', (values, field, code) => {
  expect(validateTeams(values)).toEqual([{ teamIndex: 0, field, code }]);
});

test.each([
  [OUT, OUT, 'wentOut', 'bothTeamsOut'],
  [{ redThrees: 3 }, { redThrees: 2 }, 'redThrees', 'tooManyThrees'],
  [{ blackThrees: 3 }, { blackThrees: 2 }, 'blackThrees', 'tooManyThrees'],
  [{ specialHand: 'pairs' }, { specialHand: 'quads' }, 'specialHand', 'twoSpecialHands'],
])('rejects %j against %j for both teams at %s with %s', (firstValues, secondValues, field, code) => {
  expect(validateTeams(firstValues, secondValues)).toEqual([
    { teamIndex: 0, field, code },
    { teamIndex: 1, field, code },
  ]);
});

test("rejects going out against the other team's special hand", () => {
  expect(validateTeams({ specialHand: 'pairs' }, OUT)).toEqual([
    { teamIndex: 1, field: 'wentOut', code: 'outWithSpecialHand' },
  ]);
});
