import {
  countEmptySeats,
  createInitialSeating,
  findOpenTeamIndex,
  getDealingOrder,
  isSeatingComplete,
  seatPlayer,
  unseatPlayer,
} from './seating';

const FULL_SEATING = [
  ['ann', 'ben'],
  ['cara', 'dan'],
];
const SEATING_WITHOUT_CARA = [
  ['ann', 'ben'],
  [null, 'dan'],
];

test('preselects the teams of exactly four players', () => {
  expect(createInitialSeating(['ann', 'ben', 'cara', 'dan'])).toEqual(FULL_SEATING);
});

test.each([[['ann', 'ben', 'cara']], [['ann', 'ben', 'cara', 'dan', 'eve']]])(
  'preselects nobody of %j',
  (playerIds) => {
    expect(countEmptySeats(createInitialSeating(playerIds))).toBe(4);
  },
);

test("empties only an unseated player's seat", () => {
  expect(unseatPlayer(FULL_SEATING, 'cara')).toEqual(SEATING_WITHOUT_CARA);
});

test.each(['ann', 'ben'])('seats %s in the empty seat of the team', (playerId) => {
  expect(seatPlayer(unseatPlayer(FULL_SEATING, playerId), playerId, 0)).toEqual(FULL_SEATING);
});

test.each([
  ['the preferred team while it has an empty seat', createInitialSeating([]), 1, 1],
  ['the other team when the preferred one is full', SEATING_WITHOUT_CARA, 0, 1],
  ['no team when both are full', FULL_SEATING, 0, undefined],
])('gives the next player to %s', (_description, seating, preferredTeamIndex, expectedIndex) => {
  expect(findOpenTeamIndex(seating, preferredTeamIndex)).toBe(expectedIndex);
});

test.each([
  [FULL_SEATING, true],
  [SEATING_WITHOUT_CARA, false],
])('%j gives isSeatingComplete=%p', (seating, isComplete) => {
  expect(isSeatingComplete(seating)).toBe(isComplete);
});

test('deals in the order A1, B1, A2, B2', () => {
  expect(getDealingOrder(FULL_SEATING)).toEqual(['ann', 'cara', 'ben', 'dan']);
});
