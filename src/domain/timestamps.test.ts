import { createLaterTimestamp } from './timestamps';

test.each([
  [undefined, '2026-03-01T12:00:00.000Z'],
  ['2026-03-01T11:00:00.000Z', '2026-03-01T12:00:00.000Z'],
  ['2026-03-01T12:00:00.000Z', '2026-03-01T12:00:00.001Z'],
  ['2026-03-01T13:00:00.000Z', '2026-03-01T13:00:00.001Z'],
])('at noon, the timestamp after %s is %s', (previousTimestamp, expectedTimestamp) => {
  expect(createLaterTimestamp(new Date('2026-03-01T12:00:00.000Z'), previousTimestamp)).toBe(
    expectedTimestamp,
  );
});
