import { getWinRate } from './winRecord';

test.each([
  [0, 0, null],
  [0, 3, 0],
  [1, 4, 0.25],
  [2, 2, 1],
])('the win rate of %d wins in %d games is %p', (winCount, gameCount, expected) => {
  expect(getWinRate({ winCount, gameCount })).toBe(expected);
});
