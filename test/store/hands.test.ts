import { calculateTotals } from '../../src/domain/gameTotals';
import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { selectGame } from '../../src/store/selectors';
import { buildEntries, buildFinishedGame, buildGame, buildModernAmericanTeamHand } from '../builders';
import { launchStore, launchWithSuspendedGame, relaunchStore, TWO_GROUP_PROFILE } from './launchStore';

const CONFLICT = { ok: false, error: { code: 'conflict' } };
const NEW_HAND = { gameId: 'game-1', handId: 'new', entries: buildEntries(150, 50) };
const PLAYED_GAME = buildGame({ hands: [buildEntries(100), buildEntries(200)] });
const ALMOST_WON_GAME = buildGame({ startingTotals: [4900, 0] });
const LATER_TIME = '2026-03-05T12:00:00.000Z';

const getGame = (store) => selectGame(store.getState(), 'game-1');

describe('saving a hand', () => {
  test('appends a new hand', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    await store.actions.saveHand(NEW_HAND);

    expect(calculateTotals(getGame(await relaunchStore(store)))).toEqual([450, 50]);
  });

  test('replaces the hand with the same ID', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    await store.actions.saveHand({ ...NEW_HAND, handId: 'hand-1' });

    expect(calculateTotals(getGame(store))).toEqual([350, 50]);
  });

  test('rejects an invalid hand with its issues', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    expect(await store.actions.saveHand({ ...NEW_HAND, entries: buildEntries(101) })).toEqual({
      ok: false,
      error: {
        code: 'invalidHand',
        issues: [{ teamIndex: 0, field: 'meldedPoints', code: 'notMultipleOfFive' }],
      },
    });
  });

  test('finishes the game at the target', async () => {
    const store = await launchStore({ games: [ALMOST_WON_GAME] });

    await store.actions.saveHand(NEW_HAND);

    expect(getGame(store)).toMatchObject({ status: 'finished', winnerTeamIndex: 0 });
  });

  test('finishes a Modern American game with a dream hand', async () => {
    const store = await launchStore({
      games: [buildGame({ rulesSnapshot: MODERN_AMERICAN_RULES, startingTotals: [8000, -5000] })],
    });
    const entries = [
      buildModernAmericanTeamHand(),
      buildModernAmericanTeamHand({ specialHand: 'dreamHand' }),
    ];

    await store.actions.saveHand({ ...NEW_HAND, entries });

    expect(getGame(await relaunchStore(store))).toMatchObject({ status: 'finished', winnerTeamIndex: 1 });
  });

  test.each([
    ['an ordinary hand', PLAYED_GAME],
    ['the hand that finishes the game', ALMOST_WON_GAME],
  ])('writes once and keeps the undo entry on a double tap for %s', async (_, game) => {
    const store = await launchStore({ games: [game] });

    const [, second] = await Promise.all([
      store.actions.saveHand(NEW_HAND),
      store.actions.saveHand(NEW_HAND),
    ]);

    expect(second.ok).toBe(true);
    expect(store.storage.counters.writeCount).toBe(1);
    expect(store.getState().undoEntry).toMatchObject({ kind: 'added', previousGame: game });
  });

  test('advances updatedAt while the clock stands still', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    await store.actions.saveHand(NEW_HAND);
    await store.actions.saveHand({ ...NEW_HAND, handId: 'next' });

    expect(getGame(store).updatedAt).toBe('2026-03-14T12:00:00.001Z');
  });

  test('adds no hand to a finished game', async () => {
    const store = await launchStore({ games: [buildFinishedGame()] });

    expect(await store.actions.saveHand(NEW_HAND)).toEqual(CONFLICT);
  });
});

describe('correcting a finished game', () => {
  test('reopens it when no team qualifies any more', async () => {
    const store = await launchStore({ games: [buildFinishedGame()] });

    await store.actions.deleteHand('game-1', 'hand-2');

    expect(getGame(await relaunchStore(store))).toMatchObject({ status: 'active', finishedAt: null });
  });

  test.each([
    ['the group has an active game', buildGame({ id: 'later', startedAt: LATER_TIME })],
    ['a later game is finished', buildFinishedGame({ id: 'later', startedAt: LATER_TIME })],
  ])('is refused when %s', async (_, laterGame) => {
    const store = await launchStore({ games: [buildFinishedGame(), laterGame] });

    expect(await store.actions.saveHand({ ...NEW_HAND, handId: 'hand-1' })).toEqual(CONFLICT);
  });

  test('is refused when the active game is not loaded yet', async () => {
    const store = await launchWithSuspendedGame(PLAYED_GAME);

    const deletion = store.actions.deleteHand('newest-9', 'hand-2');
    setImmediate(store.resumeReads);

    expect(await deletion).toEqual(CONFLICT);
  });
});

test('deletes one hand on a double tap', async () => {
  const store = await launchStore({ games: [PLAYED_GAME] });

  await Promise.all([
    store.actions.deleteHand('game-1', 'hand-1'),
    store.actions.deleteHand('game-1', 'hand-1'),
  ]);

  expect(getGame(store).hands).toMatchObject([{ id: 'hand-2', index: 0 }]);
});

describe('undo', () => {
  test.each([
    ['an added hand', PLAYED_GAME, (actions) => actions.saveHand(NEW_HAND)],
    ['an edited hand', PLAYED_GAME, (actions) => actions.saveHand({ ...NEW_HAND, handId: 'hand-1' })],
    ['a deleted hand', PLAYED_GAME, (actions) => actions.deleteHand('game-1', 'hand-1')],
    ['the hand that finished the game', ALMOST_WON_GAME, (actions) => actions.saveHand(NEW_HAND)],
    [
      'the deletion that reopened the game',
      buildFinishedGame(),
      (actions) => actions.deleteHand('game-1', 'hand-2'),
    ],
  ])('reverts %s with a later updatedAt', async (_, game, changeHand) => {
    const store = await launchStore({ games: [game] });
    await changeHand(store.actions);

    await store.actions.undoHandChange();

    expect(getGame(await relaunchStore(store))).toEqual({ ...game, updatedAt: '2026-03-14T12:00:00.001Z' });
  });

  test.each([
    ['an undo', PLAYED_GAME, (actions) => actions.undoHandChange()],
    ['a rematch', ALMOST_WON_GAME, (actions) => actions.startRematch('game-1')],
    ['abandoning the game', PLAYED_GAME, (actions) => actions.abandonGame('game-1')],
    ['deleting the game', ALMOST_WON_GAME, (actions) => actions.deleteGame('game-1')],
    ['switching the group', PLAYED_GAME, (actions) => actions.switchGroup('group-2')],
    ['deleting the group', PLAYED_GAME, (actions) => actions.deleteGroup('group-1')],
  ])('is cleared by %s', async (_, game, runAction) => {
    const store = await launchStore({ profile: TWO_GROUP_PROFILE, games: [game] });
    await store.actions.saveHand(NEW_HAND);

    await runAction(store.actions);

    expect(store.getState().undoEntry).toBeNull();
  });

  test('reports a conflict without a change to revert', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    expect(await store.actions.undoHandChange()).toEqual(CONFLICT);
  });
});
