import { buildGameSetup } from '../../test/builders';
import { getDealerId } from './dealer';

test.each([
  [0, ['ann', 'cara', 'ben', 'dan', 'ann']],
  [3, ['dan', 'ann', 'cara', 'ben', 'dan']],
])('rotates A1, B1, A2, B2 from seat %i', (firstDealerSeat, expectedIds) => {
  const setup = buildGameSetup({ firstDealerSeat });

  expect([0, 1, 2, 3, 4].map((handIndex) => getDealerId(setup, handIndex))).toEqual(expectedIds);
});
