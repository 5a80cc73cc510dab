import { screen } from '@testing-library/react-native';
import { openHandEntry, saveHand } from '../../../test/handActions';
import { getErrorMessages, getFieldErrors, getHandRows } from '../../../test/screenQueries';
import { readStoredGames } from '../../../test/storageHelpers';
import { increaseStepper, pressButton, pressRadio } from '../../../test/userActions';

const MUST_BE_ZERO = 'Must be 0 for a team that has not melded';

test.each([
  ['going out without a canasta', { wentOut: 'out' }, [['Going out', 'Going out needs a canasta']]],
  [
    'going out concealed without a meld',
    { wentOut: 'concealed', melded: false },
    [
      ['Going out', 'A team that has not melded cannot go out'],
      ['Going out', 'Going out needs a canasta'],
    ],
  ],
  [
    'going out with cards in hand',
    { wentOut: 'out', mixedCanastas: 1, inHandPoints: 35 },
    [['Left in hand', 'A team that went out holds no cards']],
  ],
  [
    'going out concealed with cards in hand',
    { wentOut: 'concealed', mixedCanastas: 1, inHandPoints: 35 },
    [['Left in hand', 'A team that went out holds no cards']],
  ],
  [
    'canastas and melded points without a meld',
    { melded: false, naturalCanastas: 1, mixedCanastas: 1, meldedPoints: 100 },
    [
      ['Natural canastas', MUST_BE_ZERO],
      ['Mixed canastas', MUST_BE_ZERO],
      ['Melded points', MUST_BE_ZERO],
    ],
  ],
  [
    'points that are not multiples of 5',
    { meldedPoints: 283, inHandPoints: 12 },
    [
      ['Melded points', 'Points end in 0 or 5'],
      ['Left in hand', 'Points end in 0 or 5'],
    ],
  ],
  [
    'points above 2,000',
    { meldedPoints: 2005, inHandPoints: 2005 },
    [
      ['Melded points', 'Card points go up to 2,000'],
      ['Left in hand', 'Card points go up to 2,000'],
    ],
  ],
  [
    "partner's cards that are not a multiple of 5",
    { wentOut: 'out', mixedCanastas: 1, partnerHandPoints: 12 },
    [['Partner’s cards', 'Points end in 0 or 5']],
  ],
  [
    'a bonus above 5,000',
    { adjustmentPoints: 5005 },
    [['Penalties and bonuses', 'A penalty or bonus goes up to 5,000']],
  ],
])('Save rejects %s at its field', async (_situation, teamB, expectedErrors) => {
  const { storage } = await openHandEntry({ teamB });

  await pressButton('Save hand');

  expect(getFieldErrors()).toEqual(expectedErrors);
  expect(readStoredGames(storage)[0].hands).toEqual([]);
});

test('no error is shown before Save', async () => {
  await openHandEntry();

  await pressRadio('Team A, Going out: Out');

  expect(getErrorMessages()).toEqual([]);
});

test('an error disappears once it is corrected, and the others stay', async () => {
  await openHandEntry({ teamA: { wentOut: 'out', meldedPoints: 283 } });
  await pressButton('Save hand');

  await increaseStepper('Team A, Mixed canastas');

  expect(getErrorMessages()).toEqual(['Points end in 0 or 5']);
});

describe('a warning', () => {
  test('names the lowest value of the canasta cards at the melded points', async () => {
    await openHandEntry({ teamA: { naturalCanastas: 1, mixedCanastas: 1, meldedPoints: 80 } });

    expect(screen.getByLabelText('Team A, Melded points')).toHaveTextContent(/at least 85/);
  });

  test('is absent at that value', async () => {
    await openHandEntry({ teamA: { naturalCanastas: 1, mixedCanastas: 1, meldedPoints: 85 } });

    expect(screen.queryByText(/at least/)).toBeNull();
  });

  test("names the deck's total when both teams' cards exceed it", async () => {
    await openHandEntry({ teamA: { meldedPoints: 1000 }, teamB: { inHandPoints: 185 } });

    expect(screen.getByText('All the cards together are worth only 1,180')).toBeOnTheScreen();
  });

  test('neither blocks saving nor asks a question', async () => {
    const { dialogs } = await openHandEntry({ teamA: { meldedPoints: 1500 }, teamB: { naturalCanastas: 1 } });

    await saveHand();

    expect(getHandRows()).toEqual(['Hand 1: Team A +1,500, Team B +500']);
    expect(dialogs.confirmations).toEqual([]);
  });
});
