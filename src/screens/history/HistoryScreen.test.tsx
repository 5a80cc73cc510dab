import { act, screen } from '@testing-library/react-native';
import { buildFinishedGame, buildGame, buildGroup, buildProfile } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { getAccessibleNames } from '../../../test/screenQueries';
import { openTab, pressButton } from '../../../test/userActions';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';

function buildGameOn(date, overrides = {}) {
  return buildFinishedGame({ id: date, startedAt: `${date}T12:00:00.000Z`, ...overrides });
}

async function openHistory(storedData, services = createFakeServices()) {
  await renderApp(storedData, services);
  await openTab('History');
}

function getGameRows() {
  return getAccessibleNames(/Winner: /);
}

test('games are listed newest first with date, totals, winner and variant', async () => {
  const games = [
    buildGameOn('2026-02-10', { rulesSnapshot: MODERN_AMERICAN_RULES }),
    buildGameOn('2026-03-05', { winnerTeamIndex: 1 }),
  ];

  await openHistory({ games });

  expect(getGameRows()).toEqual([
    'Mar 5, 2026, Team A: 0, Team B: 6,000, Winner: Team B, Classic',
    'Feb 10, 2026, Team A: 9,000, Team B: 0, Winner: Team A, Modern American',
  ]);
});

test('games are grouped by month and year', async () => {
  const games = ['2025-03-10', '2026-02-10', '2026-03-05', '2026-03-09'].map((date) => buildGameOn(date));

  await openHistory({ games });

  const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });
  expect(headings.map((heading) => heading.children[0])).toEqual([
    'March 2026',
    'February 2026',
    'March 2025',
  ]);
});

test('active and abandoned games leave History empty', async () => {
  await openHistory({ games: [buildGame(), buildGameOn('2026-02-10', { status: 'abandoned' })] });

  expect(screen.getByRole('heading', { name: 'No finished games yet' })).toBeOnTheScreen();
});

test("another group's games are not listed", async () => {
  const profile = buildProfile({ groups: [buildGroup(), buildGroup({ id: 'group-2', name: 'Family' })] });

  await openHistory({ profile, games: [buildGameOn('2026-02-10', { groupId: 'group-2' })] });

  expect(await screen.findByRole('heading', { name: 'No finished games yet' })).toBeOnTheScreen();
});

test('the empty state leads to Play', async () => {
  await openHistory({});

  await pressButton('Play a game');

  expect(screen.getByRole('button', { name: 'New game' })).toBeOnTheScreen();
});

describe('a history of 100 games', () => {
  const games = Array.from({ length: 100 }, (_, index) => buildGameOn(`${1926 + index}-06-15`));
  const isOldestGameKey = (key) => key.endsWith('1926-06-15');

  test('renders only its first rows', async () => {
    await openHistory({ games });

    expect((await screen.findAllByRole('button', { name: /Winner: / })).length).toBeLessThan(30);
  });

  test('shows a loading state until the oldest game is read', async () => {
    const services = createFakeServices();
    const resumeReads = services.storage.suspendReads(isOldestGameKey);
    await openHistory({ games }, services);
    expect(screen.getByRole('progressbar', { name: 'Loading games…' })).toBeOnTheScreen();

    await act(async () => resumeReads());

    expect(await screen.findByRole('heading', { name: 'June 2025' })).toBeOnTheScreen();
  });
});
