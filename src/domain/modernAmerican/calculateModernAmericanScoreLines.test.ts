import { buildModernAmericanTeamHand } from '../../../test/builders';
import { calculateHandScore, calculateScoreLines } from '../calculateHandScore';
import { MODERN_AMERICAN_RULES } from './modernAmericanRules';

function calculateScore(values, houseRules = {}) {
  return calculateHandScore(buildModernAmericanTeamHand(values), { ...MODERN_AMERICAN_RULES, ...houseRules });
}

test.each([
  [{}, 0],
  [{ naturalCanastas: 2 }, 1000],
  [{ mixedCanastas: 2 }, 600],
  [{ sevensCanastas: 1 }, 2500],
  [{ acesCanastas: 1 }, 2500],
  [{ wildCanastaType: 'mixed' }, 2000],
  [{ wildCanastaType: 'allJokers' }, 2500],
  [{ wildCanastaType: 'allTwos' }, 3000],
  [{ hasIncompleteSevens: true }, -2500],
  [{ hasIncompleteAces: true }, -2500],
  [{ hasIncompleteWilds: true }, -2000],
  [{ heldSetCount: 1 }, -1500],
  [{ heldSetCount: 4 }, -6000],
  [{ inHandPoints: 65 }, -65],
  [{ adjustmentPoints: -100 }, -100],
  [{ wentOut: 'out', naturalCanastas: 2, inHandPoints: 30 }, 1070],
])('scores %j as %i', (values, expectedScore) => {
  expect(calculateScore(values)).toBe(expectedScore);
});

describe.each(['redThrees', 'blackThrees'])('%s', (field) => {
  test.each([
    [1, -100],
    [2, -300],
    [3, -500],
    [4, -1000],
  ])('scores %i as %i without a canasta', (count, expectedScore) => {
    expect(calculateScore({ [field]: count })).toBe(expectedScore);
  });

  test('are not counted with one canasta', () => {
    expect(calculateScore({ [field]: 4, naturalCanastas: 1 })).toBe(500);
  });

  test.each([
    [1, 1100],
    [2, 1300],
    [3, 1500],
    [4, 2000],
  ])('scores %i with two natural canastas as %i', (count, expectedScore) => {
    expect(calculateScore({ [field]: count, naturalCanastas: 2 })).toBe(expectedScore);
  });
});

test('values each colour of threes by itself', () => {
  expect(calculateScore({ redThrees: 2, blackThrees: 2 })).toBe(-600);
});

test.each([
  [0, -200],
  [1, 700],
  [2, 1200],
])('scores 200 melded points with %i natural canastas as %i', (naturalCanastas, expectedScore) => {
  expect(calculateScore({ naturalCanastas, meldedPoints: 200 })).toBe(expectedScore);
});

test.each([
  [{ sevensCanastas: 1 }, 2900],
  [{ acesCanastas: 1 }, 2900],
  [{ wildCanastaType: 'mixed' }, 2400],
])('counts %j as the second canasta that makes a three positive', (values, expectedScore) => {
  expect(calculateScore({ ...values, mixedCanastas: 1, redThrees: 1 })).toBe(expectedScore);
});

test.each([
  ['wildPairs', 2000],
  ['pairs', 2500],
  ['miamiPairs', 2500],
  ['zipCode', 2500],
  ['straight', 3000],
  ['garbage', 3000],
  ['blastOff', 3000],
  ['triples', 3500],
  ['quads', 3500],
  ['dreamHand', 8500],
])('replaces the whole score with %s at %i', (specialHand, expectedScore) => {
  expect(calculateScore({ specialHand, redThrees: 2, inHandPoints: 90, adjustmentPoints: -50 })).toBe(
    expectedScore,
  );
});

test.each([
  [{ sevensCanasta: 1500 }, { sevensCanastas: 1 }, 1500],
  [{ acesCanasta: 1500 }, { acesCanastas: 1 }, 1500],
  [{ incompleteSevensPenalty: 500 }, { hasIncompleteSevens: true }, -500],
  [{ incompleteAcesPenalty: 500 }, { hasIncompleteAces: true }, -500],
  [{ incompleteWildsPenalty: 500 }, { hasIncompleteWilds: true }, -500],
  [{ heldSetPenalty: 500 }, { heldSetCount: 2 }, -1000],
  [{ specialHands: { garbage: 2000 } }, { specialHand: 'garbage' }, 2000],
])('with the house rule %j scores %j as %i', (houseRules, values, expectedScore) => {
  expect(calculateScore(values, houseRules)).toBe(expectedScore);
});

test.each([
  [{ redThrees: 1 }, { kind: 'redThrees', points: -100, reason: 'threesWithoutCanasta' }],
  [
    { redThrees: 1, mixedCanastas: 1 },
    { kind: 'redThrees', points: 0, reason: 'threesWithOneCanasta' },
  ],
  [{ meldedPoints: 130 }, { kind: 'meldedPoints', points: -130, reason: 'meldsWithoutCanasta' }],
])('explains the line of %j', (values, expectedLine) => {
  const lines = calculateScoreLines(buildModernAmericanTeamHand(values), MODERN_AMERICAN_RULES);

  expect(lines).toContainEqual(expect.objectContaining(expectedLine));
});
