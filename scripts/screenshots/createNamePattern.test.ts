import { ANY, createNamePattern } from './createNamePattern';

test.each([
  ['Save', 'Save hand', false],
  [`Buy Pro · ${ANY}`, 'Buy Pro · $4.99', true],
  ['+1.885', '+1,885', false],
  ['5\u00A0000', '5 000', true],
  ['Winst\u00ADpercentage', 'Winstpercentage', true],
])('the pattern of %j tested on %j gives %p', (name, text, isMatch) => {
  expect(createNamePattern(name).test(text)).toBe(isMatch);
});
