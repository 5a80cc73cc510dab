import {
  calculateCardPoints,
  countCards,
  EMPTY_CARD_COUNTS,
  getCardKinds,
  getCardValue,
  getDeckCardCounts,
} from './cardCounts';
import { CLASSIC_RULES } from './classic/classicRules';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';

describe.each([CLASSIC_RULES, MODERN_AMERICAN_RULES])('$variant', (rules) => {
  test.each([
    ['jokers', 50],
    ['twos', 20],
    ['aces', 20],
    ['highCards', 10],
    ['lowCards', 5],
    ['threes', 5],
  ])('values held %s at %i', (kind, expectedValue) => {
    expect(getCardValue(kind, 'inHandPoints', rules)).toBe(expectedValue);
  });
});

test('sums a joker, two aces and three kings to 120', () => {
  const counts = { ...EMPTY_CARD_COUNTS, jokers: 1, aces: 2, highCards: 3 };

  expect(calculateCardPoints(counts, 'meldedPoints', CLASSIC_RULES)).toBe(120);
});

test.each([
  ['meldedPoints', 5],
  ['inHandPoints', 100],
  ['partnerHandPoints', 100],
])('with blackThreeInHandPoints=100 values a black three in %s at %i', (field, expectedValue) => {
  expect(getCardValue('threes', field, { ...CLASSIC_RULES, blackThreeInHandPoints: 100 })).toBe(
    expectedValue,
  );
});

test('offers melded threes in Classic', () => {
  expect(getCardKinds('meldedPoints', CLASSIC_RULES)).toContain('threes');
});

test('offers no melded threes in Modern American', () => {
  expect(getCardKinds('meldedPoints', MODERN_AMERICAN_RULES)).not.toContain('threes');
});

test('counts 108 cards in a Modern American deck', () => {
  expect(countCards(getDeckCardCounts(MODERN_AMERICAN_RULES))).toBe(108);
});

test('leaves the red threes out of a Classic deck', () => {
  expect(countCards(getDeckCardCounts(CLASSIC_RULES))).toBe(104);
});
