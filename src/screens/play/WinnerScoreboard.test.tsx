import { screen } from '@testing-library/react-native';
import { buildEntries, buildFinishedGame, buildGame, buildGameSetup } from '../../../test/builders';
import {
  addHand,
  correctHand,
  openHandEntry,
  openLastGame,
  openScoreboard,
  saveHand,
} from '../../../test/handActions';
import { relaunchApp } from '../../../test/renderApp';
import { getTotals } from '../../../test/screenQueries';
import { pressButton } from '../../../test/userActions';

const CLOSE_GAME = buildGame({ startingTotals: [4900, 4900], hands: [buildEntries(200, 150)] });

describe('the winner banner', () => {
  test('names the higher total when both teams reach the target', async () => {
    await openHandEntry({
      game: { startingTotals: [4900, 4900] },
      teamA: { meldedPoints: 150 },
      teamB: { meldedPoints: 200 },
    });

    await saveHand();

    expect(screen.getByRole('heading', { name: 'Winner: Team B' })).toBeOnTheScreen();
  });

  test('names the players, the margin and the hand count', async () => {
    await openLastGame(CLOSE_GAME);

    expect(screen.getByText('Ann & Ben, by 50 in 1 hand')).toBeOnTheScreen();
  });

  test('has a score chart', async () => {
    await openLastGame(buildFinishedGame());

    expect(screen.getByRole('img', { name: 'Chart of the totals over 2 hands' })).toBeOnTheScreen();
  });

  test('celebrates a new win once', async () => {
    const { device } = await openScoreboard({ startingTotals: [4900, 0] });
    await addHand('150');

    await pressButton('Back');
    await pressButton(/Winner: Team A/);

    expect(device.haptics.filter((kind) => kind === 'success')).toHaveLength(1);
  });
});

test('the tally counts the games of the same pairs on either side, and no other pairing', async () => {
  const [annAndBen, caraAndDan] = buildGameSetup().teams;
  const otherPairing = [
    { name: 'Team A', playerIds: ['ann', 'cara'] },
    { name: 'Team B', playerIds: ['ben', 'dan'] },
  ];

  await openLastGame(
    buildFinishedGame({ id: 'first', startedAt: '2026-03-01T12:00:00.000Z' }),
    buildFinishedGame({
      id: 'second',
      startedAt: '2026-03-02T12:00:00.000Z',
      teams: [caraAndDan, annAndBen],
    }),
    buildFinishedGame({ id: 'third', startedAt: '2026-03-03T12:00:00.000Z', teams: otherPairing }),
    buildFinishedGame({ id: 'fourth', startedAt: '2026-03-04T12:00:00.000Z' }),
  );

  expect(
    await screen.findByLabelText('Games between these pairs: Ann & Ben 2, Cara & Dan 1'),
  ).toBeOnTheScreen();
});

describe('correcting the last finished game', () => {
  test('can change the winner', async () => {
    await openLastGame(CLOSE_GAME);

    await correctHand(1, '100');

    expect(screen.getByRole('heading', { name: 'Winner: Team B' })).toBeOnTheScreen();
  });

  test('reopens it when the result becomes a tie', async () => {
    await openLastGame(CLOSE_GAME);

    await correctHand(1, '150');

    expect(screen.getByText('Tied — play another hand')).toBeOnTheScreen();
  });

  test('is possible after a restart', async () => {
    const services = await openScoreboard({ startingTotals: [4900, 0] });
    await addHand('150');
    await relaunchApp(services);

    await pressButton(/Winner: Team A/);
    await correctHand(1, '50');

    expect(screen.getByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
    expect(getTotals()).toEqual(['Team A: 4,950', 'Team B: 0']);
  });
});
