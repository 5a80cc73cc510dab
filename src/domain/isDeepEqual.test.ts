import { isDeepEqual } from './isDeepEqual';

test.each([
  [{ a: 1, b: [2] }, { b: [2], a: 1 }, true],
  [{ a: { b: 1 } }, { a: { b: 2 } }, false],
  [{ a: 1 }, { a: 1, b: 2 }, false],
  [[1, 2], [2, 1], false],
  [null, {}, false],
  [1, '1', false],
])('compares %j and %j as %p', (first, second, isEqual) => {
  expect(isDeepEqual(first, second)).toBe(isEqual);
});
