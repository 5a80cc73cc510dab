import { buildEntries, buildGame } from '../../test/builders';
import {
  calculateRunningTotals,
  calculateTotals,
  calculateTotalsBeforeHand,
  getLeadingTeamIndex,
} from './gameTotals';

const GAME = buildGame({
  startingTotals: [1000, -200],
  hands: [buildEntries(100, 50), buildEntries(20, 500)],
});

test('adds every hand to the starting totals', () => {
  expect(calculateTotals(GAME)).toEqual([1120, 350]);
});

test.each([
  [0, [1000, -200]],
  [1, [1100, -150]],
])('returns the totals before hand index %i', (handIndex, expectedTotals) => {
  expect(calculateTotalsBeforeHand(GAME, handIndex)).toEqual(expectedTotals);
});

test('lists the starting totals and the totals after each hand', () => {
  expect(calculateRunningTotals(GAME)).toEqual([
    [1000, -200],
    [1100, -150],
    [1120, 350],
  ]);
});

test.each([
  [[5, 0], 0],
  [[-200, -100], 1],
  [[300, 300], null],
])('the totals %j give the leading index %p', (totals, expectedIndex) => {
  expect(getLeadingTeamIndex(totals)).toBe(expectedIndex);
});
