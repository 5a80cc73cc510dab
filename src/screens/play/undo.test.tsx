import { act, screen } from '@testing-library/react-native';
import { buildEntries, buildFinishedGame } from '../../../test/builders';
import { addHand, correctHand, openLastGame, openScoreboard } from '../../../test/handActions';
import { getHandRows, getTotals } from '../../../test/screenQueries';
import { longPressButton, pressButton, selectMenuItem } from '../../../test/userActions';

const GAME = { hands: [buildEntries(100), buildEntries(200)] };
const INITIAL_ROWS = ['Hand 2: Team A +200, Team B 0', 'Hand 1: Team A +100, Team B 0'];

test.each([
  ['Hand 3 saved', () => addHand('50')],
  ['Hand 1 changed', () => correctHand(1, '50')],
  ['Hand 1 deleted', () => longPressButton(/^Hand 1:/)],
])('Undo beside "%s" restores the hands', async (expectedText, changeHands) => {
  await openScoreboard(GAME);
  await changeHands();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getHandRows()).toEqual(INITIAL_ROWS);
});

test('Undo of the winning hand reopens the game', async () => {
  await openScoreboard({ startingTotals: [4900, 0] });
  await addHand('150');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
  expect(getTotals()).toEqual(['Team A: 4,900', 'Team B: 0']);
});

test('Undo of deleting the winning hand finishes the game again', async () => {
  await openLastGame(buildFinishedGame());
  await longPressButton(/^Hand 2:/);

  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
});

test('Undo is offered once', async () => {
  await openScoreboard(GAME);
  await longPressButton(/^Hand 1:/);

  await pressButton('Undo');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo can be retried after a failed write', async () => {
  const { dialogs, storage } = await openScoreboard(GAME);
  await longPressButton(/^Hand 1:/);
  storage.failNextWrite();
  await pressButton('Undo');

  await pressButton('Undo');

  expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
  expect(getHandRows()).toEqual(INITIAL_ROWS);
});

test('the menu offers Undo after the bar has timed out', async () => {
  await openScoreboard(GAME);
  await longPressButton(/^Hand 1:/);
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  await selectMenuItem('Undo last change');

  expect(getHandRows()).toEqual(INITIAL_ROWS);
});

test('a rematch clears Undo', async () => {
  await openScoreboard({ startingTotals: [4900, 0] });
  await addHand('150');

  await pressButton('Rematch');

  expect(await screen.findByText('No hands yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
