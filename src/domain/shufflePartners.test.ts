import { shufflePartners } from './shufflePartners';

test.each([
  [0, 'ann+cara, ben+dan'],
  [0.49, 'ann+cara, ben+dan'],
  [0.5, 'ann+dan, ben+cara'],
  [0.99, 'ann+dan, ben+cara'],
])('randomNumber=%p turns ann+ben, cara+dan into %s', (randomNumber, expectedPairing) => {
  const partners = shufflePartners(
    [
      ['ann', 'ben'],
      ['cara', 'dan'],
    ],
    randomNumber,
  );

  expect(partners.map((pair) => pair.join('+')).join(', ')).toBe(expectedPairing);
});
