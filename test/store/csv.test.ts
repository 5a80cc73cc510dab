import Papa from 'papaparse';
import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import {
  buildEntries,
  buildFinishedGame,
  buildGame,
  buildModernAmericanTeamHand,
  buildTeamHand,
} from '../builders';
import { getSharedText } from './backupHelpers';
import { CSV_OPTIONS } from './csvOptions';
import { launchStore } from './launchStore';

async function exportText(games, delimiter = ',') {
  const store = await launchStore({ games });
  await store.actions.exportCsv('group-1', { ...CSV_OPTIONS, delimiter });
  return getSharedText(store);
}

async function exportRows(games, delimiter = ',') {
  const text = await exportText(games, delimiter);
  return Papa.parse(text, { delimiter, header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

function buildGameWithTeamName(name) {
  const { teams } = buildGame();
  return buildGame({ teams: [{ ...teams[0], name }, teams[1]], hands: [buildEntries(100)] });
}

test('starts with a byte order mark and the header', async () => {
  expect(await exportText([buildFinishedGame()], ';')).toMatch(/^\uFEFFdate;game;variant;hand;team;/);
});

test('itemizes a Classic hand', async () => {
  const teamHand = buildTeamHand({
    wentOut: 'out',
    naturalCanastas: 2,
    mixedCanastas: 1,
    redThrees: 2,
    meldedPoints: 285,
  });

  const [row] = await exportRows([
    buildGame({ hands: [[teamHand, buildTeamHand()]], startingTotals: [100, 0] }),
  ]);

  expect(row).toMatchObject({
    date: expect.stringMatching(/^2026-03-0[12]$/),
    variant: 'Classic',
    team: 'Team A',
    firstPlayer: 'Ann',
    secondPlayer: 'Ben',
    wentOut: 'Yes',
    naturalCanastas: 1000,
    mixedCanastas: 300,
    redThrees: 200,
    goingOut: 100,
    meldedPoints: 285,
    score: 1885,
    total: 1985,
    result: 'In progress',
  });
});

test('itemizes a Modern American hand', async () => {
  const teamHand = buildModernAmericanTeamHand({
    blackThrees: 2,
    meldedPoints: 150,
    hasIncompleteAces: true,
  });
  const hands = [[teamHand, buildModernAmericanTeamHand()]];

  const [row] = await exportRows([buildGame({ rulesSnapshot: MODERN_AMERICAN_RULES, hands })]);

  expect(row).toMatchObject({
    variant: 'Modern American',
    blackThrees: -300,
    meldedPoints: -150,
    incompleteAces: -2500,
    score: -2950,
  });
});

test('lists one row per team and hand, oldest game first', async () => {
  const laterGame = buildGame({
    id: 'later',
    startedAt: '2026-03-05T12:00:00.000Z',
    hands: [buildEntries(100)],
  });

  const rows = await exportRows([buildFinishedGame(), laterGame]);

  expect(rows.map(({ game, hand, total, result }) => [game, hand, total, result])).toEqual([
    [1, 1, 3000, 'Won'],
    [1, 1, 0, 'Lost'],
    [1, 2, 6000, 'Won'],
    [1, 2, 0, 'Lost'],
    [2, 1, 100, 'In progress'],
    [2, 1, 0, 'In progress'],
  ]);
});

test('numbers games across chunks', async () => {
  const games = Array.from({ length: 60 }, (_, index) => buildFinishedGame({ id: `game-${index}` }));

  const rows = await exportRows(games);

  expect([rows.length, rows.at(-1).game]).toEqual([240, 60]);
});

test.each(['=1+1', '+31', '-Aces-', '@home'])('keeps the name %s as text', async (name) => {
  expect((await exportRows([buildGameWithTeamName(name)]))[0].team).toBe(`'${name}`);
});

test('keeps a negative score as an unquoted number', async () => {
  const hands = [[buildTeamHand({ inHandPoints: 65 }), buildTeamHand()]];

  expect(await exportText([buildGame({ hands })])).toContain(',-65,-65,In progress');
});

test.each([',', ';'])(
  'preserves quotes and delimiters in a name with the delimiter %s',
  async (delimiter) => {
    expect((await exportRows([buildGameWithTeamName('Zoë; "Ace", 🃏')], delimiter))[0].team).toBe(
      'Zoë; "Ace", 🃏',
    );
  },
);

test('reports a group whose only hands are in an abandoned game', async () => {
  const store = await launchStore({
    games: [buildGame({ status: 'abandoned', hands: [buildEntries(100)] })],
  });

  expect(await store.actions.exportCsv('group-1', CSV_OPTIONS)).toEqual({
    ok: false,
    error: { code: 'noHands' },
  });
});

test('reports a failed share sheet', async () => {
  const store = await launchStore({ games: [buildFinishedGame()] });
  store.services.files.failNextShare();

  expect(await store.actions.exportCsv('group-1', CSV_OPTIONS)).toEqual({
    ok: false,
    error: { code: 'shareFailed' },
  });
});
