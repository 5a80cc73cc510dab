import { screen } from '@testing-library/react-native';
import { buildFinishedGame, buildPlayers, buildProfile } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../../test/userActions';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';

const PLAYERS = buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Eve']);

async function openLeaderboard({ games = [buildFinishedGame()], proUnlocked = true, services = undefined }) {
  await renderApp(
    { profile: buildProfile({ players: PLAYERS, settings: { proUnlocked } }), games },
    services,
  );
  await openTab('Players');
  await pressRadio('Leaderboard');
}

test('ranks the players with their wins, canastas and best hand', async () => {
  await openLeaderboard({ games: [buildFinishedGame({ winnerTeamIndex: 1 })] });

  const rows = await screen.findAllByRole('button', { name: /^Rank/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Rank 1, Cara, Won 1 of 1 game, 10 canastas · best 3,000',
    'Rank 1, Dan, Won 1 of 1 game, 10 canastas · best 3,000',
    'Rank 3, Ann, Won 0 of 1 game, 0 canastas · best 0',
    'Rank 3, Ben, Won 0 of 1 game, 0 canastas · best 0',
  ]);
});

test('shows the win rate', async () => {
  await openLeaderboard({
    games: [buildFinishedGame(), buildFinishedGame({ id: 'game-2', winnerTeamIndex: 1 })],
  });

  expect(await screen.findByRole('button', { name: /Ann, Won/ })).toHaveTextContent(/50% of 2$/);
});

test('shows a dash for a player without games', async () => {
  await openLeaderboard({});

  expect(await screen.findByRole('button', { name: 'Eve, No finished games yet' })).toHaveTextContent(/–$/);
});

test("compares best hands in the last game's variant only", async () => {
  const lastGame = buildFinishedGame({
    id: 'game-2',
    startedAt: '2026-03-02T12:00:00.000Z',
    rulesSnapshot: MODERN_AMERICAN_RULES,
    winnerTeamIndex: 1,
  });
  await openLeaderboard({ games: [buildFinishedGame(), lastGame] });

  expect(await screen.findByRole('button', { name: /Ann, Won/ })).toHaveAccessibleName(/best 0$/);
  expect(screen.getByText('Best hands are from Modern American games only.')).toBeOnTheScreen();
});

test('explains an empty leaderboard', async () => {
  await openLeaderboard({ games: [] });

  expect(await screen.findByText('Finish a game and the leaderboard starts here.')).toBeOnTheScreen();
});

test('waits for the games that the launch skipped', async () => {
  const services = createFakeServices();
  services.storage.suspendReads((key) => key.endsWith('/game-10'));
  const games = Array.from({ length: 11 }, (_, index) => buildFinishedGame({ id: `game-${index + 10}` }));

  await openLeaderboard({ games, services });

  expect(screen.getByRole('progressbar', { name: 'Loading games…' })).toBeOnTheScreen();
});

test("opens a player's statistics", async () => {
  await openLeaderboard({});

  await pressButton(/^Rank 1, Ben/);

  expect(await screen.findByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
});

test('shows no ranking without Pro', async () => {
  await openLeaderboard({ proUnlocked: false });

  expect(screen.getAllByText('Wins, win rate, canastas, best hand')).toHaveLength(5);
  expect(screen.queryByRole('button', { name: /^Rank/ })).toBeNull();
});

test('leads to the Pro screen without Pro', async () => {
  await openLeaderboard({ proUnlocked: false });

  await pressButton('Unlock with Pro');

  expect(await screen.findByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
});
