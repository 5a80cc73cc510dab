import { calculateChartGeometry } from './calculateChartGeometry';

// The plot spans x = 5 to 305 and y = 5 to 105.
const BOUNDS = { width: 310, height: 110, inset: 5 };
const START = [0, 0];

test('draws one hand from the left edge to the right edge', () => {
  expect(calculateChartGeometry([START, [5000, 2500]], 5000, BOUNDS).lines).toEqual([
    [
      { x: 5, y: 105 },
      { x: 305, y: 5 },
    ],
    [
      { x: 5, y: 105 },
      { x: 305, y: 55 },
    ],
  ]);
});

test('draws a game without hands as one point per team', () => {
  expect(calculateChartGeometry([START], 5000, BOUNDS).lines).toEqual([
    [{ x: 5, y: 105 }],
    [{ x: 5, y: 105 }],
  ]);
});

test('ends 40 hands at the right edge', () => {
  expect(calculateChartGeometry(Array(41).fill(START), 5000, BOUNDS).lines[0][40].x).toBe(305);
});

test.each([
  [1, true],
  [12, true],
  [40, false],
])('%i hands give hasRoomForMarkers=%p', (handCount, hasRoom) => {
  expect(calculateChartGeometry(Array(handCount + 1).fill(START), 5000, BOUNDS).hasRoomForMarkers).toBe(
    hasRoom,
  );
});

test('places the most negative total at the bottom edge', () => {
  expect(calculateChartGeometry([START, [0, -1250]], 5000, BOUNDS).lines[1][1].y).toBe(105);
});

test.each([
  [-1250, 85],
  [0, null],
])('a lowest total of %i gives zeroY=%p', (total, expectedY) => {
  expect(calculateChartGeometry([START, [500, total]], 5000, BOUNDS).zeroY).toBe(expectedY);
});

test.each([
  [1000, 5],
  [10000, 55],
])('a highest total of %i gives targetY=%i', (total, expectedY) => {
  expect(calculateChartGeometry([START, [total, 0]], 5000, BOUNDS).targetY).toBe(expectedY);
});
