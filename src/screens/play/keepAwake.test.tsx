import { addHand, openScoreboard } from '../../../test/handActions';
import { openTab, pressButton, selectMenuItem } from '../../../test/userActions';

test("the screen stays awake on an active game's scoreboard", async () => {
  const { device } = await openScoreboard();

  expect(device.isScreenKeptAwake).toBe(true);
});

test('the screen stays awake in the table view', async () => {
  const { device } = await openScoreboard();

  await pressButton('Table view');

  expect(device.isScreenKeptAwake).toBe(true);
});

test('the screen stays awake again after a hand is saved', async () => {
  const { device } = await openScoreboard();

  await addHand('5');

  expect(device.isScreenKeptAwake).toBe(true);
});

test.each([
  ['on another tab', () => openTab('History')],
  ['in Hand Entry', () => pressButton('Add hand')],
  ['after a win', () => addHand('100')],
  ['after the game is abandoned', () => selectMenuItem('Abandon game')],
])('the screen may sleep %s', async (_situation, leaveScoreboard) => {
  const { device } = await openScoreboard({ startingTotals: [4900, 0] });

  await leaveScoreboard();

  expect(device.isScreenKeptAwake).toBe(false);
});
