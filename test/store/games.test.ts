import { CLASSIC_RULES } from '../../src/domain/classic/classicRules';
import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { selectActiveGame, selectCurrentGames } from '../../src/store/selectors';
import {
  buildEntries,
  buildFinishedGame,
  buildGame,
  buildGameSetup,
  buildGroup,
  buildProfile,
} from '../builders';
import { launchStore, launchWithSuspendedGame, relaunchStore, TWO_GROUP_PROFILE } from './launchStore';

const SETUP = buildGameSetup();
const PLAYED_GAME = buildGame({ hands: [buildEntries(100)] });
const ACTIVE_GAME_EXISTS = { ok: false, error: { code: 'activeGameExists' } };

const listStatuses = (store) => selectCurrentGames(store.getState()).map((game) => game.status);

describe('starting a game', () => {
  test('stores normalized team names', async () => {
    const store = await launchStore();

    await store.actions.startGame({
      ...SETUP,
      teams: [{ ...SETUP.teams[0], name: ' Red   Queens ' }, SETUP.teams[1]],
    });

    expect(selectActiveGame((await relaunchStore(store)).getState()).teams[0].name).toBe('Red Queens');
  });

  test('rejects players of another group', async () => {
    const store = await launchStore({ profile: TWO_GROUP_PROFILE });
    await store.actions.switchGroup('group-2');

    expect(await store.actions.startGame(SETUP)).toEqual({
      ok: false,
      error: { code: 'invalidSetup', issues: [{ field: 'players' }] },
    });
  });

  test.each([
    ["the group's rules with Pro", true, MODERN_AMERICAN_RULES],
    ['the default rules without Pro', false, CLASSIC_RULES],
  ])('uses %s', async (_, proUnlocked, expectedRules) => {
    const groups = [buildGroup({ rules: MODERN_AMERICAN_RULES })];
    const store = await launchStore({ profile: buildProfile({ groups, settings: { proUnlocked } }) });

    await store.actions.startGame(SETUP);

    expect(selectActiveGame(store.getState()).rulesSnapshot).toEqual(expectedRules);
  });

  test('requires Pro outside the first group', async () => {
    const groups = [buildGroup({ id: 'group-0', name: 'First' }), buildGroup()];
    const store = await launchStore({
      profile: buildProfile({ groups, settings: { currentGroupId: 'group-1' } }),
    });

    expect(await store.actions.startGame(SETUP)).toEqual({ ok: false, error: { code: 'proRequired' } });
  });

  test('sorts it newest when the clock has gone back', async () => {
    const store = await launchStore({ games: [buildFinishedGame()] });
    store.services.setCurrentTime('2020-01-01T00:00:00.000Z');

    await store.actions.startGame(SETUP);

    expect(listStatuses(await relaunchStore(store))).toEqual(['active', 'finished']);
  });

  test('acts once on a double tap', async () => {
    const store = await launchStore();

    const [first, second] = await Promise.all([
      store.actions.startGame(SETUP),
      store.actions.startGame(SETUP),
    ]);

    expect(second).toEqual(first);
    expect(listStatuses(store)).toEqual(['active']);
  });

  test('does not take a different setup for a double tap', async () => {
    const store = await launchStore();
    await store.actions.startGame(SETUP);

    expect(await store.actions.startGame({ ...SETUP, firstDealerSeat: 1 })).toEqual(ACTIVE_GAME_EXISTS);
  });

  test('leaves one active game when a rejected write was stored anyway', async () => {
    const store = await launchStore();
    jest.spyOn(store.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      store.storage.values.set(key, value);
      throw new Error('Manifest write failed');
    });

    await store.actions.startGame(SETUP);
    await store.actions.startGame(SETUP);

    expect(listStatuses(await relaunchStore(store))).toEqual(['active']);
  });
});

describe('replacing the active game', () => {
  test.each([undefined, 'other'])('is refused with replacedGameId=%s', async (replacedGameId) => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    expect(await store.actions.startGame(SETUP, { replacedGameId })).toEqual(ACTIVE_GAME_EXISTS);
  });

  test('is refused when that game is not loaded yet', async () => {
    const store = await launchWithSuspendedGame(PLAYED_GAME);

    const start = store.actions.startGame(SETUP);
    store.resumeReads();

    expect(await start).toEqual(ACTIVE_GAME_EXISTS);
  });

  test('abandons it once on a double tap', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });

    await store.actions.startGame(SETUP, { replacedGameId: 'game-1' });
    await store.actions.startGame(SETUP, { replacedGameId: 'game-1' });

    expect(listStatuses(await relaunchStore(store))).toEqual(['active', 'abandoned']);
  });

  test('leaves no active game when the second write fails', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });
    store.storage.failNextWrite((key) => !key.endsWith('/game-1'));

    await store.actions.startGame(SETUP, { replacedGameId: 'game-1' });

    expect(listStatuses(store)).toEqual(['abandoned']);
  });

  test('is completed by a retry after the second write failed', async () => {
    const store = await launchStore({ games: [PLAYED_GAME] });
    store.storage.failNextWrite((key) => !key.endsWith('/game-1'));
    await store.actions.startGame(SETUP, { replacedGameId: 'game-1' });

    await store.actions.startGame(SETUP, { replacedGameId: 'game-1' });

    expect(listStatuses(store)).toEqual(['active', 'abandoned']);
  });
});

describe('rematch', () => {
  test('keeps the teams, continues the deal and starts from 0', async () => {
    const store = await launchStore({ games: [buildFinishedGame({ startingTotals: [100, 200] })] });

    await store.actions.startRematch('game-1');

    expect(selectActiveGame(store.getState())).toMatchObject({
      teams: SETUP.teams,
      firstDealerSeat: 2,
      startingTotals: [0, 0],
      hands: [],
    });
  });

  test('acts once on a double tap', async () => {
    const store = await launchStore({ games: [buildFinishedGame()] });

    const first = await store.actions.startRematch('game-1');
    const second = await store.actions.startRematch('game-1');

    expect(second).toEqual(first);
    expect(listStatuses(store)).toEqual(['active', 'finished']);
  });
});

test.each([
  ['keeps an abandoned game that has hands', PLAYED_GAME, ['abandoned']],
  ['removes an abandoned game without hands', buildGame(), []],
  ['does not abandon a finished game', buildFinishedGame(), ['finished']],
])('%s', async (_, game, expectedStatuses) => {
  const store = await launchStore({ games: [game] });

  await store.actions.abandonGame('game-1');

  expect(listStatuses(await relaunchStore(store))).toEqual(expectedStatuses);
});

test('deletes a finished game', async () => {
  const store = await launchStore({ games: [buildFinishedGame()] });

  await store.actions.deleteGame('game-1');

  expect([...store.storage.values.keys()]).toEqual(['v1/profile']);
});
