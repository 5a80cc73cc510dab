import { screen } from '@testing-library/react-native';
import { buildFinishedGame } from './builders';
import { openHandEntry, openLastGame, openScoreboard } from './handActions';
import { openNewGame } from './newGameActions';
import { describeOnAndroid, pressAndroidBack } from './systemEvents';
import { openTab, pressButton, selectMenuItem } from './userActions';

test("the header's Back button leaves the winner screen for Play", async () => {
  await openLastGame(buildFinishedGame());

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'New game' })).toBeOnTheScreen();
});

describeOnAndroid("Android's back action", () => {
  test('leaves the winner screen for Play', async () => {
    await openLastGame(buildFinishedGame());

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'New game' })).toBeOnTheScreen();
  });

  test('closes the menu and stays on the winner screen', async () => {
    await openLastGame(buildFinishedGame());
    await pressButton('Menu');

    await pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Close menu' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
  });

  test('leaves the table view', async () => {
    await openScoreboard();
    await pressButton('Table view');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
  });

  test('hides the keypad and stays in Hand Entry', async () => {
    await openHandEntry();
    await pressButton('Team A, Melded points');

    await pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Hide keypad' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Hand 1' })).toBeOnTheScreen();
  });

  test('asks before it discards a hand', async () => {
    const { dialogs } = await openHandEntry({ teamA: { meldedPoints: 50 } });

    await pressAndroidBack();

    expect(dialogs.confirmations).toMatchObject([{ title: 'Discard this hand?' }]);
  });

  test('closes the Card Counter and stays in Hand Entry', async () => {
    await openHandEntry();
    await pressButton('Count cards: Team A, Melded points');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Hand 1' })).toBeOnTheScreen();
  });

  test('leaves the scoring guide that was opened above the keypad', async () => {
    await openHandEntry();
    await pressButton('Team A, Melded points');
    await selectMenuItem('Scoring guide');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Hand 1' })).toBeOnTheScreen();
  });

  test("leaves the house rules that were opened above New Game's keypad", async () => {
    await openNewGame();
    await pressButton('Continue from paper');
    await pressButton(/^Target/);

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'New game' })).toBeOnTheScreen();
  });

  test('leaves another tab while the menu of the scoreboard is open', async () => {
    await openScoreboard();
    await pressButton('Menu');
    await openTab('History');

    await pressAndroidBack();

    expect(screen.queryByRole('heading', { name: 'History' })).toBeNull();
  });
});
