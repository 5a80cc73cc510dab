import { buildEntries, buildGame, buildModernAmericanTeamHand } from '../../test/builders';
import {
  markGameAbandoned,
  recomputeGame,
  removeHand,
  upsertHand,
  validateHandInGame,
} from './gameTransitions';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';

const EARLIER = '2026-03-01T12:00:00.000Z';
const NOW = '2026-03-01T15:00:00.000Z';
const ACTIVE_GAME = buildGame({ startedAt: EARLIER, hands: [buildEntries(100), buildEntries(200)] });
const FINISHED_GAME = buildGame({
  startedAt: EARLIER,
  startingTotals: [4900, 4900],
  hands: [buildEntries(150)],
});
const REOPENED = { status: 'active', winnerTeamIndex: null, finishedAt: null };

test('appends a scored hand for an unknown handId', () => {
  const { value: game } = upsertHand(ACTIVE_GAME, 'hand-3', buildEntries(50, 75), NOW);

  expect(game.hands[2]).toMatchObject({
    id: 'hand-3',
    index: 2,
    createdAt: NOW,
    entries: [{ score: 50 }, { score: 75 }],
  });
});

test('replaces an edited hand at its index', () => {
  const { value: game } = upsertHand(ACTIVE_GAME, 'hand-1', buildEntries(50), NOW);

  expect(game.hands).toMatchObject([
    { id: 'hand-1', createdAt: EARLIER, entries: [{ score: 50 }, { score: 0 }] },
    { id: 'hand-2' },
  ]);
});

test('returns the issues of an invalid hand', () => {
  expect(upsertHand(ACTIVE_GAME, 'hand-3', buildEntries(3), NOW)).toEqual({
    ok: false,
    error: [{ teamIndex: 0, field: 'meldedPoints', code: 'notMultipleOfFive' }],
  });
});

test('finishes the game when a hand reaches the target', () => {
  const { value: game } = upsertHand(
    buildGame({ startingTotals: [4900, 0] }),
    'hand-1',
    buildEntries(150),
    NOW,
  );

  expect(game).toMatchObject({ status: 'finished', winnerTeamIndex: 0, finishedAt: NOW });
});

test('keeps finishedAt when an edit changes the winner', () => {
  const { value: game } = upsertHand(FINISHED_GAME, 'hand-1', buildEntries(150, 200), NOW);

  expect(game).toMatchObject({ status: 'finished', winnerTeamIndex: 1, finishedAt: EARLIER });
});

test.each([
  [50, 0],
  [150, 150],
])('reopens the game when the winning hand becomes %i to %i', (firstPoints, secondPoints) => {
  expect(
    upsertHand(FINISHED_GAME, 'hand-1', buildEntries(firstPoints, secondPoints), NOW).value,
  ).toMatchObject(REOPENED);
});

test('reopens the game when the winning hand is removed', () => {
  expect(removeHand(FINISHED_GAME, 'hand-1', NOW)).toMatchObject(REOPENED);
});

test('renumbers the hands after a removed one', () => {
  expect(removeHand(ACTIVE_GAME, 'hand-1', NOW).hands).toMatchObject([{ id: 'hand-2', index: 0 }]);
});

test('gives an abandoned game no winner', () => {
  expect(recomputeGame(markGameAbandoned(FINISHED_GAME, NOW), NOW)).toMatchObject({
    status: 'abandoned',
    winnerTeamIndex: null,
  });
});

test.each([
  ['hand-1', [{ teamIndex: 1, field: 'specialHand', code: 'dreamHandNotLast' }]],
  ['hand-2', []],
  ['hand-3', []],
])('in a game of two hands, a dream hand as %s gives the issues %j', (handId, expectedIssues) => {
  const emptyHand = buildModernAmericanTeamHand();
  const game = buildGame({
    rulesSnapshot: MODERN_AMERICAN_RULES,
    hands: [
      [emptyHand, emptyHand],
      [emptyHand, emptyHand],
    ],
  });

  expect(validateHandInGame(game, handId, [emptyHand, { ...emptyHand, specialHand: 'dreamHand' }])).toEqual(
    expectedIssues,
  );
});
