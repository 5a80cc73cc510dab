import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { getGameKey, isGameKey, PROFILE_KEY } from '../../src/storage/keys';
import {
  selectActiveGame,
  selectCurrentGames,
  selectCurrentGroup,
  selectCurrentPlayers,
} from '../../src/store/selectors';
import { buildEntries, buildFinishedGame, buildGame, buildGameSetup, buildProfile } from '../builders';
import { createFakeStorage } from '../fakes/createFakeStorage';
import {
  buildNewestGames,
  createSeededStorage,
  launchStoreAndLoadGames,
  launchEmptyStore,
  launchStoreOnStorage,
  launchStore,
  launchWithSuspendedGame,
  listRecoveryValues,
  relaunchStore,
} from './launchStore';

const listGameIds = (store) => selectCurrentGames(store.getState()).map((game) => game.id);

describe('first launch', () => {
  test('creates one group with the default name', async () => {
    const store = await launchEmptyStore();

    expect(store.getState().profile.groups).toMatchObject([{ name: 'My group' }]);
  });

  test('opens while the storage rejects writes', async () => {
    const storage = createFakeStorage();
    storage.failWrites();

    const store = await launchStoreAndLoadGames(storage);

    expect(store.getState().launchStatus).toBe('ready');
  });

  test('stores the first group with the first change', async () => {
    const store = await launchEmptyStore();
    await store.actions.addPlayer('Ann');

    const relaunched = await relaunchStore(store);

    expect(selectCurrentGroup(relaunched.getState())).toEqual(selectCurrentGroup(store.getState()));
  });

  test('keeps the state when launch is called again', async () => {
    const store = await launchEmptyStore();
    const state = store.getState();

    await store.actions.launch('Another name');

    expect(store.getState()).toBe(state);
  });
});

describe('loading games', () => {
  test('is ready before the older games are loaded', async () => {
    const store = await launchWithSuspendedGame(buildFinishedGame());

    expect(store.getState()).toMatchObject({ launchStatus: 'ready', gameLoadStatus: 'loading' });
  });

  test('lists older games last once they are loaded', async () => {
    const store = await launchWithSuspendedGame(buildFinishedGame({ id: 'oldest' }));

    store.resumeReads();
    await store.actions.waitUntilGamesLoaded();

    expect(listGameIds(store).slice(-3)).toEqual(['newest-1', 'newest-0', 'oldest']);
  });

  test('keeps a hand that was saved while older games were loading', async () => {
    const activeGame = buildGame({ id: 'active', startedAt: '2026-03-10T12:00:00.000Z' });
    const store = await launchWithSuspendedGame(buildFinishedGame(), { games: [activeGame] });

    await store.actions.saveHand({ gameId: 'active', handId: 'new', entries: buildEntries(100) });
    store.resumeReads();
    await store.actions.waitUntilGamesLoaded();

    expect(selectActiveGame(store.getState()).hands).toHaveLength(1);
  });

  test('loads a history of several batches', async () => {
    const games = Array.from({ length: 250 }, (_, index) => buildFinishedGame({ id: `game-${index}` }));

    const store = await launchStore({ games });

    expect(new Set(listGameIds(store)).size).toBe(250);
  });
});

describe('failed reads', () => {
  async function launchWithFailedHistory() {
    const olderGames = [buildFinishedGame({ id: 'older-1' }), buildFinishedGame({ id: 'older-2' })];
    const storage = createSeededStorage({ games: [...olderGames, ...buildNewestGames()] });
    storage.failReads((key) => key.includes('older'));
    return launchStoreAndLoadGames(storage);
  }

  test.each([
    ['the key list', undefined],
    ['the profile', (key) => key === PROFILE_KEY],
    ['every game', isGameKey],
  ])('reports a failed read of %s instead of starting empty', async (_, matchesKey) => {
    const storage = createSeededStorage({ games: buildNewestGames() });
    storage.failReads(matchesKey);

    const store = await launchStoreAndLoadGames(storage);

    expect(store.getState()).toMatchObject({ launchStatus: 'readFailed', profile: null });
  });

  test('opens the stored data on a retry', async () => {
    const storage = createSeededStorage();
    storage.failReads();
    const store = await launchStoreOnStorage(storage);

    storage.clearFailures();
    await store.actions.launch('My group');

    expect(selectCurrentPlayers(store.getState())).toHaveLength(4);
  });

  test('marks the history as failed when older games cannot be read', async () => {
    const store = await launchWithFailedHistory();

    expect(store.getState().gameLoadStatus).toBe('failed');
  });

  test('starts no game while the history cannot be read', async () => {
    const store = await launchWithFailedHistory();

    expect(await store.actions.startGame(buildGameSetup())).toEqual({
      ok: false,
      error: { code: 'readFailed' },
    });
  });

  test('loads the history on a retry', async () => {
    const store = await launchWithFailedHistory();

    store.storage.clearFailures();
    await store.actions.waitUntilGamesLoaded();

    expect(listGameIds(store)).toHaveLength(12);
  });

  test('reports a game that fails by itself and loads the others', async () => {
    const storage = createSeededStorage({ games: buildNewestGames() });
    storage.failReads((key) => key.endsWith('newest-3'));

    const store = await launchStoreAndLoadGames(storage);

    expect(store.getState().unreadableGameKeys).toEqual([
      'v1/game/group-1/2026-03-02T03:00:00.000Z/newest-3',
    ]);
    expect(listGameIds(store)).toHaveLength(9);
  });
});

describe('unreadable game', () => {
  const game = buildFinishedGame();
  const encodeGame = (changes) => JSON.stringify({ ...game, ...changes });

  function createStorageWithGameValue(value) {
    const storage = createSeededStorage();
    storage.values.set(getGameKey(game), value);
    return storage;
  }

  test.each([
    ['truncated JSON', encodeGame({}).slice(0, 100)],
    ['null', 'null'],
    ['missing hands', encodeGame({ hands: undefined })],
    ['one team', encodeGame({ teams: [game.teams[0]] })],
    ['incomplete rules', encodeGame({ rulesSnapshot: { variant: 'classic' } })],
    ['hands of the other variant', encodeGame({ rulesSnapshot: MODERN_AMERICAN_RULES })],
    ['an invalid date', encodeGame({ finishedAt: '2026-13-01T00:00:00.000Z' })],
    ['a finished status without a winner', encodeGame({ winnerTeamIndex: null })],
    ['a wrong hand index', encodeGame({ hands: game.hands.slice(1) })],
    ['the ID of another game', encodeGame({ id: 'other' })],
  ])('is reported and not loaded for %s', async (_, value) => {
    const store = await launchStoreAndLoadGames(createStorageWithGameValue(value));

    expect(store.getState().unreadableGameKeys).toEqual([getGameKey(game)]);
    expect(listGameIds(store)).toEqual([]);
  });

  test('stays in storage while play continues', async () => {
    const store = await launchStoreAndLoadGames(createStorageWithGameValue('{"broken'));

    await store.actions.startGame(buildGameSetup());

    expect(store.storage.values.get(getGameKey(game))).toBe('{"broken');
  });

  test('blocks deleting a player who may be in it', async () => {
    const store = await launchStoreAndLoadGames(createStorageWithGameValue('{"broken'));

    expect(await store.actions.deletePlayer('ann')).toEqual({ ok: false, error: { code: 'playerHasGames' } });
  });

  test('is not assumed for a value padded with whitespace', async () => {
    const store = await launchStoreAndLoadGames(createStorageWithGameValue(`${encodeGame({})}    `));

    expect(listGameIds(store)).toEqual(['game-1']);
  });
});

describe('unreadable profile', () => {
  function launchWithProfileValue(value) {
    const storage = createSeededStorage({ games: [buildFinishedGame()] });
    if (value === null) storage.values.delete(PROFILE_KEY);
    else storage.values.set(PROFILE_KEY, value);
    return launchStoreOnStorage(storage);
  }

  test.each([
    ['truncated JSON', '{"settings":'],
    ['an empty object', '{}'],
    ['an unknown current group', JSON.stringify(buildProfile({ settings: { currentGroupId: 'unknown' } }))],
    ['an unknown language', JSON.stringify(buildProfile({ settings: { language: 'xx' } }))],
    ['a missing profile beside stored games', null],
  ])('is reported without a write for %s', async (_, value) => {
    const store = await launchWithProfileValue(value);

    expect(store.getState().launchStatus).toBe('profileUnreadable');
    expect(store.storage.counters.writeCount).toBe(0);
  });

  test('is copied to a recovery key by starting over', async () => {
    const store = await launchWithProfileValue('{"settings":');

    await store.actions.startOver('My group');

    expect(listRecoveryValues(store.storage)).toEqual([{ key: 'v1/profile', value: '{"settings":' }]);
  });

  test('is replaced by a new profile by starting over', async () => {
    const store = await launchWithProfileValue('{"settings":');

    await store.actions.startOver('New group');

    expect(selectCurrentGroup((await relaunchStore(store)).getState()).name).toBe('New group');
  });

  test('keeps its games in storage after starting over', async () => {
    const store = await launchWithProfileValue('{"settings":');

    await store.actions.startOver('My group');
    const relaunched = await relaunchStore(store);

    expect(relaunched.storage.values.has(getGameKey(buildFinishedGame()))).toBe(true);
  });

  test('is not overwritten when the recovery copy fails', async () => {
    const store = await launchWithProfileValue('{"settings":');
    store.storage.failNextWrite();

    const result = await store.actions.startOver('My group');

    expect(result).toEqual({ ok: false, error: { code: 'writeFailed' } });
    expect(store.storage.values.get(PROFILE_KEY)).toBe('{"settings":');
  });

  test('is required for starting over', async () => {
    const store = await launchStore();

    expect(await store.actions.startOver('My group')).toEqual({ ok: false, error: { code: 'conflict' } });
  });
});

test('reports a newer format without a write', async () => {
  const storage = createSeededStorage();
  storage.values.set('v2/profile', '{}');

  const store = await launchStoreAndLoadGames(storage);

  expect(store.getState().launchStatus).toBe('newerFormat');
  expect(storage.counters.writeCount).toBe(0);
});
