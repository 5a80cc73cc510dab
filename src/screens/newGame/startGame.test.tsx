import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/builders';
import { openScoreboard } from '../../../test/handActions';
import { relaunchApp } from '../../../test/renderApp';
import { getErrorMessages, getTotals } from '../../../test/screenQueries';
import { openNewGame, startGame } from '../../../test/newGameActions';
import { readStoredGames, suspendWrites } from '../../../test/storageHelpers';
import { doubleTapButton, pressButton, selectMenuItem, typeText } from '../../../test/userActions';

describe('Start', () => {
  test('stores a game that survives a relaunch', async () => {
    const services = await openNewGame();
    await startGame();

    await relaunchApp(services);

    expect(getTotals()).toEqual(['Team A: 0', 'Team B: 0']);
  });

  test('acts once on a double tap', async () => {
    const { storage, dialogs } = await openNewGame();
    const resumeWrites = suspendWrites(storage);

    await doubleTapButton('Start game');
    await resumeWrites();

    expect(readStoredGames(storage)).toHaveLength(1);
    expect(dialogs.confirmations).toEqual([]);
  });

  test('shows a failed write and stores nothing', async () => {
    const { storage } = await openNewGame();
    storage.failNextWrite();

    await pressButton('Start game');

    expect(getErrorMessages()).toEqual(["Couldn't save, try again"]);
    expect(readStoredGames(storage)).toEqual([]);
  });

  test('keeps the typed name for a retry after a failed write', async () => {
    const { storage } = await openNewGame();
    await typeText('Name of Team A', 'Owls');
    storage.failNextWrite();
    await pressButton('Start game');

    await startGame();

    expect(readStoredGames(storage)).toMatchObject([{ teams: [{ name: 'Owls' }, { name: 'Team B' }] }]);
  });
});

describe('Start with a game in progress', () => {
  async function requestSecondGame(isConfirmed) {
    const services = await openScoreboard({ hands: [buildEntries(100)] });
    services.dialogs.answerNextConfirmation(isConfirmed);
    await selectMenuItem('New game');
    await pressButton('Start game');
    return services;
  }

  test('abandons that game after a confirmation', async () => {
    const { dialogs, storage } = await requestSecondGame(true);

    expect(dialogs.confirmations).toMatchObject([{ title: 'Abandon the current game?' }]);
    expect(readStoredGames(storage)).toMatchObject([
      { status: 'abandoned' },
      { status: 'active', hands: [] },
    ]);
  });

  test('keeps that game when the user cancels', async () => {
    const { storage } = await requestSecondGame(false);

    expect(readStoredGames(storage)).toMatchObject([{ id: 'game-1', status: 'active' }]);
  });
});

describe('leaving New Game', () => {
  test('asks nothing when nothing was typed', async () => {
    const { dialogs } = await openNewGame();

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Ready to deal?' })).toBeOnTheScreen();
    expect(dialogs.confirmations).toEqual([]);
  });

  test('keeps a typed name when the user declines to discard it', async () => {
    const { dialogs } = await openNewGame();
    await typeText('Name of Team A', 'Owls');
    dialogs.answerNextConfirmation(false);

    await pressButton('Back');

    expect(screen.getByLabelText('Name of Team A')).toHaveDisplayValue('Owls');
  });
});
