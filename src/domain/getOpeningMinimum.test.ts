import { CLASSIC_RULES } from './classic/classicRules';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';
import { getOpeningMinimum } from './getOpeningMinimum';

test.each([
  [-5, 50],
  [0, 50],
  [1495, 50],
  [1500, 90],
  [2995, 90],
  [3000, 120],
  [12345, 120],
])('a Classic total of %i requires %i', (total, expectedMinimum) => {
  expect(getOpeningMinimum(total, CLASSIC_RULES)).toBe(expectedMinimum);
});

test.each([
  [-5, 125],
  [2995, 125],
  [3000, 155],
  [4995, 155],
  [5000, 180],
])('a Modern American total of %i requires %i', (total, expectedMinimum) => {
  expect(getOpeningMinimum(total, MODERN_AMERICAN_RULES)).toBe(expectedMinimum);
});

test.each([
  [-5, 15],
  [0, 60],
  [1500, 100],
  [3000, 150],
])('with house minimums a total of %i requires %i', (total, expectedMinimum) => {
  const minimums = { belowZero: 15, below1500: 60, below3000: 100, atOrAbove: 150 };

  expect(getOpeningMinimum(total, { ...CLASSIC_RULES, minimums })).toBe(expectedMinimum);
});
