import { screen } from '@testing-library/react-native';
import { buildFinishedGame, buildGame, buildPlayers, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { getAccessibleNames } from '../../../test/screenQueries';
import { pressButton } from '../../../test/userActions';

test('a fresh install asks for four players', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Add four players to start' })).toBeOnTheScreen();
});

test('a group of three is told that one player is missing', async () => {
  await renderApp({ profile: buildProfile({ players: buildPlayers(['Ann', 'Ben', 'Cara']) }) });

  expect(screen.getByText('One more player and you can deal.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New game' })).toBeNull();
});

test('the current group is shown', async () => {
  await renderApp({});

  expect(screen.getByRole('button', { name: 'Switch group, Friday Club' })).toBeOnTheScreen();
});

test('the last game is the newest finished one', async () => {
  await renderApp({
    games: [
      buildFinishedGame({ id: 'older', startedAt: '2026-03-02T12:00:00.000Z' }),
      buildFinishedGame({ id: 'newer', startedAt: '2026-03-03T12:00:00.000Z', winnerTeamIndex: 1 }),
      buildGame({ id: 'abandoned', startedAt: '2026-03-04T12:00:00.000Z', status: 'abandoned' }),
    ],
  });

  expect(getAccessibleNames(/Winner: /)).toEqual([
    'Mar 3, 2026, Team A: 0, Team B: 6,000, Winner: Team B, Classic',
  ]);
});

test('a fresh install offers to restore a backup', async () => {
  await renderApp();

  await pressButton('Restore a backup');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
