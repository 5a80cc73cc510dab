import { screen, within } from '@testing-library/react-native';
import { buildEntries } from '../../../test/builders';
import { addHand, openScoreboard } from '../../../test/handActions';
import { getHandRows, getAccessibleNames, getTotals } from '../../../test/screenQueries';
import { longPressButton } from '../../../test/userActions';

const TWO_HANDS = [buildEntries(1000, 200), buildEntries(600, 1500)];

describe('the standings', () => {
  test('show the totals', async () => {
    await openScoreboard({ hands: TWO_HANDS });

    expect(getTotals()).toEqual(['Team A: 1,600', 'Team B: 1,700']);
  });

  test('list the hands, newest first', async () => {
    await openScoreboard({ hands: TWO_HANDS });

    expect(getHandRows()).toEqual([
      'Hand 2: Team A +600, Team B +1,500',
      'Hand 1: Team A +1,000, Team B +200',
    ]);
  });

  test('show the running total in a hand row', async () => {
    await openScoreboard({ hands: [...TWO_HANDS, buildEntries(5)] });

    expect(within(screen.getByLabelText(/^Hand 2:/)).getByText('1,600')).toBeOnTheScreen();
  });

  test.each([
    [[900, 200], 'Team A ahead by 700'],
    [[-100, 200], 'Team B ahead by 300'],
    [[200, 200], 'All square'],
  ])('describe the totals %j as "%s"', async (startingTotals, expectedText) => {
    await openScoreboard({ startingTotals });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [[-5, 1495], 50, 50],
    [[1500, 3000], 90, 120],
  ])('give the totals %j the minimums %d and %d', async (startingTotals, firstMinimum, secondMinimum) => {
    await openScoreboard({ startingTotals });

    expect(getAccessibleNames(/opens with/)).toEqual([
      `Team A opens with ${firstMinimum}`,
      `Team B opens with ${secondMinimum}`,
    ]);
  });

  test.each([
    [1, 'Cara deals hand 2'],
    [2, 'Ben deals hand 3'],
    [3, 'Dan deals hand 4'],
    [4, 'Ann deals hand 5'],
  ])('name the dealer after %d hands', async (handCount, expectedText) => {
    await openScoreboard({ hands: Array(handCount).fill(buildEntries(5)) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('say what to do before the first hand', async () => {
    await openScoreboard();

    expect(screen.getByText('Deal the cards. When the hand is over, tap Add hand.')).toBeOnTheScreen();
  });
});

describe('a tie', () => {
  test('at the target asks for another hand', async () => {
    await openScoreboard({ startingTotals: [4900, 4900], hands: [buildEntries(100, 100)] });

    expect(screen.getByText('Tied — play another hand')).toBeOnTheScreen();
  });

  test('below the target has no notice', async () => {
    await openScoreboard({ hands: [buildEntries(100, 100)] });

    expect(screen.queryByText('Tied — play another hand')).toBeNull();
  });

  test('at the target is decided by the next hand', async () => {
    await openScoreboard({ startingTotals: [4900, 4900], hands: [buildEntries(100, 100)] });

    await addHand('5');

    expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
  });
});

describe('a long press on a hand', () => {
  test('deletes it and renumbers the later hands', async () => {
    await openScoreboard({ hands: TWO_HANDS });

    await longPressButton(/^Hand 1:/);

    expect(getHandRows()).toEqual(['Hand 1: Team A +600, Team B +1,500']);
  });

  test('keeps it when the user cancels', async () => {
    const { dialogs } = await openScoreboard({ hands: TWO_HANDS });
    dialogs.answerNextConfirmation(false);

    await longPressButton(/^Hand 1:/);

    expect(getHandRows()).toHaveLength(2);
  });

  test('keeps it and reports a failed write', async () => {
    const { dialogs, storage } = await openScoreboard({ hands: TWO_HANDS });
    storage.failNextWrite();

    await longPressButton(/^Hand 1:/);

    expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
    expect(getHandRows()).toHaveLength(2);
  });
});
