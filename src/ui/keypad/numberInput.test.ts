import { applyKey, createNumberInput, getInputValue } from './numberInput';

test.each([
  ['keeps an untouched value', 285, [], 285],
  ['replaces the old value with the first digit', 285, ['1', '4', '0'], 140],
  ['adds terms', 0, ['9', '5', 'plus', '4', '5'], 140],
  ['adds a term to the old value', 95, ['plus', '4', '5'], 140],
  ['ignores a trailing plus', 0, ['9', '5', 'plus'], 95],
  ['ignores a repeated plus', 0, ['9', 'plus', 'plus', 'backspace', '5'], 95],
  ['deletes the last digit of the old value', 285, ['backspace', '0'], 280],
  ['deletes down to 0', 5, ['backspace', 'backspace'], 0],
  ['ignores a fifth digit', 0, ['1', '2', '3', '4', '5'], 1234],
  ['does not count leading zeros as digits', 0, ['0', '0', '1', '2', '3', '5'], 1235],
  ['negates the whole sum', 0, ['5', 'plus', '1', '0', 'sign'], -15],
  ['applies a sign typed before the digits', 0, ['sign', '5', '0'], -50],
  ['makes a negative value positive', -500, ['sign'], 500],
  ['never returns negative zero', 0, ['sign'], 0],
])('%s', (_description, initialValue, keys, expectedValue) => {
  const input = keys.reduce((current, key) => applyKey(current, key, 4), createNumberInput(initialValue));

  expect(getInputValue(input)).toBe(expectedValue);
});
