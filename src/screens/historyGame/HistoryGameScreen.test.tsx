import { screen } from '@testing-library/react-native';
import { buildEntries, buildFinishedGame, buildGame } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { getHandRows, getTotals } from '../../../test/screenQueries';
import { readStoredGames } from '../../../test/storageHelpers';
import { longPressButton, openTab, pressButton, selectMenuItem } from '../../../test/userActions';

const ACTIVE_GAME = buildGame({
  id: 'active',
  startedAt: '2026-03-10T12:00:00.000Z',
  hands: [buildEntries(5)],
});

async function openHistoryGame(...otherGames) {
  const services = await renderApp({ games: [buildFinishedGame(), ...otherGames] });
  await openTab('History');
  await pressButton(/Winner: Team A/);
  return services;
}

describe('the scoreboard', () => {
  test('shows the totals', async () => {
    await openHistoryGame();

    expect(getTotals()).toEqual(['Team A: 6,000', 'Team B: 0']);
  });

  test('lists the hands', async () => {
    await openHistoryGame();

    expect(getHandRows()).toEqual(['Hand 2: Team A +3,000, Team B 0', 'Hand 1: Team A +3,000, Team B 0']);
  });

  test('opens the details of a tapped hand instead of Hand Entry', async () => {
    await openHistoryGame();

    await pressButton(/^Hand 1:/);

    expect(screen.getByLabelText('Hand score: Team A +3,000, Team B 0')).toBeOnTheScreen();
  });

  test('ignores a long press on a hand', async () => {
    const { dialogs, storage } = await openHistoryGame();

    await longPressButton(/^Hand 1:/);

    expect(dialogs.confirmations).toEqual([]);
    expect(readStoredGames(storage)[0].hands).toHaveLength(2);
  });
});

describe('Delete game', () => {
  test('removes the game after a confirmation', async () => {
    const { dialogs, storage } = await openHistoryGame();

    await selectMenuItem('Delete game');

    expect(await screen.findByRole('heading', { name: 'No finished games yet' })).toBeOnTheScreen();
    expect(dialogs.confirmations).toMatchObject([{ title: 'Delete this game?' }]);
    expect(readStoredGames(storage)).toEqual([]);
  });

  test('keeps the game when the user cancels', async () => {
    const { dialogs, storage } = await openHistoryGame();
    dialogs.answerNextConfirmation(false);

    await selectMenuItem('Delete game');

    expect(readStoredGames(storage)).toHaveLength(1);
  });

  test('reports a failed write and stays on the game', async () => {
    const { dialogs, storage } = await openHistoryGame();
    storage.failNextWrite();

    await selectMenuItem('Delete game');

    expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
    expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
  });
});

describe('Rematch', () => {
  test('opens the new game on Play', async () => {
    await openHistoryGame();

    await pressButton('Rematch');

    expect(await screen.findByText('No hands yet')).toBeOnTheScreen();
  });

  test('abandons an active game after a confirmation', async () => {
    const { storage } = await openHistoryGame(ACTIVE_GAME);

    await pressButton('Rematch');

    expect(readStoredGames(storage).map((game) => game.status)).toEqual(['finished', 'abandoned', 'active']);
  });

  test('keeps an active game when the user cancels', async () => {
    const { dialogs, storage } = await openHistoryGame(ACTIVE_GAME);
    dialogs.answerNextConfirmation(false);

    await pressButton('Rematch');

    expect(readStoredGames(storage).map((game) => game.status)).toEqual(['finished', 'active']);
  });
});
