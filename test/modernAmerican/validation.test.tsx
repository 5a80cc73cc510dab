import { openModernAmericanHandEntry } from '../handActions';
import { getFieldErrors } from '../screenQueries';
import { readStoredGames } from '../storageHelpers';
import { pressButton } from '../userActions';

const WENT_OUT = { wentOut: 'out', mixedCanastas: 2 };

test.each([
  ['both teams going out', WENT_OUT, WENT_OUT, ['Going out', 'Only one team can go out']],
  [
    'going out with one canasta',
    { wentOut: 'out', mixedCanastas: 1 },
    {},
    ['Going out', 'Going out needs 2 canastas'],
  ],
  [
    'going out with an incomplete special meld',
    { ...WENT_OUT, hasIncompleteWilds: true },
    {},
    ['Going out', 'A team with incomplete sevens, aces or wild cards cannot go out'],
  ],
  ['five red threes', { redThrees: 3 }, { redThrees: 2 }, ['Red threes', 'There are only four red threes']],
  [
    'five black threes',
    { blackThrees: 1 },
    { blackThrees: 4 },
    ['Black threes', 'There are only four black threes'],
  ],
  [
    'a canasta and an incomplete meld of the same kind',
    { acesCanastas: 1, hasIncompleteAces: true },
    {},
    ['Canasta of aces, Incomplete aces', 'A meld cannot be both a canasta and incomplete'],
  ],
  [
    'two special hands',
    { specialHand: 'pairs' },
    { specialHand: 'quads' },
    ['Pairs, Quads', 'Only one team can have a special hand'],
  ],
  [
    'going out against a special hand',
    WENT_OUT,
    { specialHand: 'pairs' },
    ['Going out', 'Nobody goes out when a special hand ends the deal'],
  ],
])('Save rejects %s at its field', async (_situation, teamA, teamB, expectedError) => {
  const { storage } = await openModernAmericanHandEntry({ teamA, teamB });

  await pressButton('Save hand');

  expect(getFieldErrors()).toEqual([expectedError]);
  expect(readStoredGames(storage)[0].hands).toEqual([]);
});
