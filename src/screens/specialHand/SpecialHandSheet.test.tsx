import { getLiveScores, openModernAmericanHandEntry } from '../../../test/handActions';
import { getAccessibleNames } from '../../../test/screenQueries';
import { pressButton, pressRadio } from '../../../test/userActions';

test("the picker shows each hand's cards and value", async () => {
  await openModernAmericanHandEntry();

  await pressButton('Special hand');

  expect(getAccessibleNames(/, \d,\d00$/)).toEqual([
    'Wild pairs, Seven pairs with aces, sevens and one wild pair, 2,000',
    'Pairs, Seven pairs, no wild cards, 2,500',
    'Miami pairs, Seven pairs with aces, sevens and both wild pairs, 2,500',
    'Zip code, Sets of 2, 2, 3, 3 and 4, 2,500',
    'Straight, One of every rank and a joker, 3,000',
    'Garbage, Sets of 4, 4, 3 and 3, no wild cards, 3,000',
    'Blast off, Sets of 5, 4, 3 and 2, 3,000',
    'Triples, Four sets of 3 and a wild pair, 3,500',
    'Quads, Three sets of 4 and a wild pair, 3,500',
    'Dream hand, Sets of 5 and 5 with four wild cards, or 5 and 4 with five. Wins the game, 8,500',
  ]);
});

test("a special hand replaces the chosen team's score, and the other team scores normally", async () => {
  const teamHand = { mixedCanastas: 1, meldedPoints: 100 };
  await openModernAmericanHandEntry({ teamA: teamHand, teamB: teamHand });

  await pressButton('Special hand');
  await pressRadio(/^Team B/);
  await pressRadio(/^Straight/);

  expect(getLiveScores()).toEqual(['+400', '+3,000']);
});

test('removing a special hand restores the score that it replaced', async () => {
  await openModernAmericanHandEntry({ teamB: { mixedCanastas: 1, specialHand: 'straight' } });

  await pressButton('Team B, Straight: +3,000');
  await pressRadio('No special hand');

  expect(getLiveScores()).toEqual(['0', '+300']);
});
