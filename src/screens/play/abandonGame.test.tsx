import { screen } from '@testing-library/react-native';
import { buildEntries, buildFinishedGame } from '../../../test/builders';
import { openScoreboard } from '../../../test/handActions';
import { renderApp } from '../../../test/renderApp';
import { getTotals } from '../../../test/screenQueries';
import { readStoredGames } from '../../../test/storageHelpers';
import { pressButton, selectMenuItem } from '../../../test/userActions';

const GAME = { hands: [buildEntries(100)] };

test('abandoning a game returns to Play', async () => {
  const { storage } = await openScoreboard(GAME);

  await selectMenuItem('Abandon game');

  expect(await screen.findByRole('button', { name: 'New game' })).toBeOnTheScreen();
  expect(readStoredGames(storage)).toMatchObject([{ status: 'abandoned' }]);
});

test('the game continues when the user cancels', async () => {
  const { dialogs } = await openScoreboard(GAME);
  dialogs.answerNextConfirmation(false);

  await selectMenuItem('Abandon game');

  expect(getTotals()).toEqual(['Team A: 100', 'Team B: 0']);
});

test('the game continues after a failed write, which is reported', async () => {
  const { dialogs, storage } = await openScoreboard(GAME);
  storage.failNextWrite();

  await selectMenuItem('Abandon game');

  expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
  expect(getTotals()).toEqual(['Team A: 100', 'Team B: 0']);
});

test('abandoning a mistaken rematch leaves only the finished game', async () => {
  const { storage } = await renderApp({ games: [buildFinishedGame()] });
  await pressButton('Rematch');

  await selectMenuItem('Abandon game');

  expect(await screen.findByRole('button', { name: /Winner: Team A/ })).toBeOnTheScreen();
  expect(readStoredGames(storage)).toMatchObject([{ id: 'game-1' }]);
});
