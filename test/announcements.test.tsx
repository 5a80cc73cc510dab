import { AccessibilityInfo } from 'react-native';
import { buildEntries } from './builders';
import { addHand, openHandEntry, openScoreboard } from './handActions';
import { pressButton } from './userActions';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  announce.mockClear();
});

test('each validation error is announced', async () => {
  await openHandEntry({ teamA: { wentOut: 'out', meldedPoints: 283 } });

  await pressButton('Save hand');

  expect(announce).toHaveBeenCalledWith('Going out needs a canasta');
  expect(announce).toHaveBeenCalledWith('Points end in 0 or 5');
});

test('an error is announced again when Save is rejected again', async () => {
  await openHandEntry({ teamA: { wentOut: 'out' } });
  await pressButton('Save hand');
  announce.mockClear();

  await pressButton('Save hand');

  expect(announce).toHaveBeenCalledWith('Going out needs a canasta');
});

test('a failed write is announced', async () => {
  const { storage } = await openHandEntry();
  storage.failNextWrite();

  await pressButton('Save hand');

  expect(announce).toHaveBeenLastCalledWith("Couldn't save, try again");
});

test('the new totals are announced after a hand', async () => {
  await openScoreboard({ hands: [buildEntries(285)] });

  await addHand('15');

  expect(announce).toHaveBeenLastCalledWith('Team A: 300, Team B: 0');
});

test('the winner is announced', async () => {
  await openScoreboard({ startingTotals: [4900, 0] });

  await addHand('100');

  expect(announce).toHaveBeenLastCalledWith('Winner: Team A');
});
