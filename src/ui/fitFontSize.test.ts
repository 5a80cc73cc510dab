import { fitFontSize } from './fitFontSize';

test('keeps the font size of a number that fits', () => {
  expect(fitFontSize('475', 50, 150)).toBe(50);
});

test.each(['12,345', '12.345', '12\u00A0345', '12’345', '−1,250'])(
  'reduces %j to 33 in a width of 120',
  (text) => {
    expect(fitFontSize(text, 50, 120)).toBe(33);
  },
);

test('allows a separator less width than a digit', () => {
  expect(fitFontSize('12,345', 50, 120)).toBeGreaterThan(fitFontSize('123456', 50, 120));
});
