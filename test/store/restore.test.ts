import { getGameKey, isGameKey, PROFILE_KEY } from '../../src/storage/keys';
import {
  selectActiveGame,
  selectCurrentGames,
  selectCurrentGroup,
  selectCurrentPlayers,
  selectIsPro,
} from '../../src/store/selectors';
import {
  buildEntries,
  buildFinishedGame,
  buildGame,
  buildGroup,
  buildPlayer,
  buildPlayers,
  buildProfile,
} from '../builders';
import { createBackupText, planBackupText, restoreBackupText, selectRecords } from './backupHelpers';
import {
  createSeededStorage,
  launchStoreAndLoadGames,
  launchEmptyStore,
  launchStoreOnStorage,
  launchStore,
  listRecoveryValues,
  relaunchStore,
  TWO_GROUP_PROFILE,
} from './launchStore';

const LATER_TIME = '2026-03-05T12:00:00.000Z';

const listGames = (store) => selectCurrentGames(store.getState());
const listGroupNames = (store) => store.getState().profile.groups.map((group) => group.name);
const listPlayerNames = (store) => selectCurrentPlayers(store.getState()).map((player) => player.name);

describe('merging games', () => {
  test('keeps local games that the backup lacks', async () => {
    const store = await launchStore({ games: [buildFinishedGame({ id: 'local', startedAt: LATER_TIME })] });

    await restoreBackupText(store, await createBackupText({ games: [buildFinishedGame()] }));

    expect(listGames(await relaunchStore(store))).toMatchObject([{ id: 'local' }, { id: 'game-1' }]);
  });

  test.each([
    ['a later version from the backup', LATER_TIME, 200],
    ['the local game on a tie', '2026-03-01T12:00:00.000Z', 100],
    ['a later local version', '2026-02-01T12:00:00.000Z', 100],
  ])('uses %s', async (_, updatedAt, expectedScore) => {
    const store = await launchStore({ games: [buildGame({ hands: [buildEntries(100)] })] });

    await restoreBackupText(
      store,
      await createBackupText({ games: [buildGame({ hands: [buildEntries(200)], updatedAt })] }),
    );

    expect(listGames(store)[0].hands[0].entries[0].score).toBe(expectedScore);
  });

  test('recomputes the status and the winner', async () => {
    const store = await launchEmptyStore();
    const backup = JSON.parse(await createBackupText({ games: [buildFinishedGame()] }));
    Object.assign(backup.games[0], { status: 'active', winnerTeamIndex: 1 });

    await restoreBackupText(store, JSON.stringify(backup));

    expect(listGames(store)).toEqual([buildFinishedGame()]);
  });

  test('clears the undo entry of a replaced game', async () => {
    const store = await launchStore({ games: [buildGame()] });
    await store.actions.saveHand({ gameId: 'game-1', handId: 'new', entries: buildEntries(100) });

    await restoreBackupText(
      store,
      await createBackupText({ games: [buildGame({ updatedAt: '2027-01-01T00:00:00.000Z' })] }),
    );

    expect(store.getState().undoEntry).toBeNull();
  });

  test('reports its progress up to 1', async () => {
    const store = await launchEmptyStore();
    const games = Array.from({ length: 100 }, (_, index) => buildFinishedGame({ id: `game-${index}` }));
    const fractions = [];

    await restoreBackupText(store, await createBackupText({ games }), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0, 0.5, 1]);
  });

  test('completes an interrupted restore with the same plan', async () => {
    const store = await launchEmptyStore();
    const games = ['a', 'b', 'c'].map((id) => buildFinishedGame({ id }));
    const plan = await planBackupText(store, await createBackupText({ games }));
    store.storage.failNextWrite((key) => key.endsWith('/b'));
    await store.actions.restoreBackup(plan);

    await store.actions.restoreBackup(plan);

    expect(listGames(await relaunchStore(store))).toHaveLength(3);
  });

  test('keeps the games of a group whose deletion was interrupted', async () => {
    const data = { profile: TWO_GROUP_PROFILE, games: [buildFinishedGame()] };
    const store = await launchStore(data);
    store.storage.failNextWrite(isGameKey);
    await store.actions.deleteGroup('group-1');

    await restoreBackupText(store, await createBackupText(data));

    expect(selectRecords(await relaunchStore(store)).games).toEqual([buildFinishedGame()]);
  });
});

describe('merging groups and players', () => {
  test('replaces an untouched first-launch group', async () => {
    const store = await launchEmptyStore();

    await restoreBackupText(store, await createBackupText());

    expect(listGroupNames(store)).toEqual(['Friday Club']);
  });

  test.each([
    ['has a player', (store) => store.actions.addPlayer('Eve')],
    ['was renamed', (store) => store.actions.renameGroup(selectCurrentGroup(store.getState()).id, 'Mine')],
  ])('keeps a first-launch group that %s', async (_, changeGroup) => {
    const store = await launchEmptyStore();
    await changeGroup(store);

    await restoreBackupText(store, await createBackupText());

    expect(listGroupNames(store)).toHaveLength(2);
  });

  test('numbers a restored group whose name is taken', async () => {
    const store = await launchStore();
    const profile = buildProfile({ groups: [buildGroup({ id: 'other', name: 'FRIDAY CLUB' })], players: [] });

    const plan = await planBackupText(store, await createBackupText({ profile }));

    expect(plan.nameChanges).toEqual([
      { kind: 'group', previousName: 'FRIDAY CLUB', name: 'FRIDAY CLUB (2)' },
    ]);
  });

  test('numbers a restored player whose name is taken', async () => {
    const store = await launchStore();
    const profile = buildProfile({ players: [buildPlayer({ id: 'other' })] });

    await restoreBackupText(store, await createBackupText({ profile }));

    expect(listPlayerNames(store)).toEqual(['Ann', 'Ben', 'Cara', 'Dan', 'Ann (2)']);
  });

  test('never unlocks Pro', async () => {
    const store = await launchEmptyStore();
    const backup = { ...JSON.parse(await createBackupText()), settings: { proUnlocked: true } };

    await restoreBackupText(store, JSON.stringify(backup));

    expect(selectIsPro(store.getState())).toBe(false);
  });

  test.each([
    ['one group', buildProfile(), false],
    ['two groups', TWO_GROUP_PROFILE, true],
  ])('says whether a backup with %s exceeds the free tier', async (_, profile, expected) => {
    const plan = await planBackupText(await launchEmptyStore(), await createBackupText({ profile }));

    expect(plan.exceedsFreeTier).toBe(expected);
  });

  test('lets a restored game of a second group finish without Pro', async () => {
    const store = await launchEmptyStore();
    await store.actions.addPlayer('Eve');
    await restoreBackupText(
      store,
      await createBackupText({ games: [buildGame({ startingTotals: [4900, 0] })] }),
    );
    await store.actions.switchGroup('group-1');

    await store.actions.saveHand({ gameId: 'game-1', handId: 'new', entries: buildEntries(100) });

    expect(listGames(store)[0].status).toBe('finished');
  });
});

describe('two active games', () => {
  async function prepareConflict() {
    const store = await launchStore({ games: [buildGame({ id: 'local', startedAt: LATER_TIME })] });
    const profile = buildProfile({ players: buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Eve']) });
    await store.actions.addPlayer('Eve');
    const text = await createBackupText({ profile, games: [buildGame({ id: 'restored' })] });
    return { store, text };
  }

  test('are offered as a choice', async () => {
    const { store, text } = await prepareConflict();

    expect((await planBackupText(store, text)).activeGameConflicts).toMatchObject([
      {
        group: { id: 'group-1' },
        candidates: [
          { game: { id: 'local' }, source: 'device' },
          { game: { id: 'restored' }, source: 'backup' },
        ],
      },
    ]);
  });

  test('change nothing without a choice', async () => {
    const { store, text } = await prepareConflict();
    const previousState = store.getState();

    expect(await restoreBackupText(store, text)).toEqual({ ok: false, error: { code: 'conflict' } });
    expect(store.getState()).toBe(previousState);
  });

  test.each([
    ['local', ['active', 'abandoned']],
    ['restored', ['abandoned', 'active']],
  ])('continue with the %s game and keep the other as abandoned', async (gameId, expectedStatuses) => {
    const { store, text } = await prepareConflict();

    await restoreBackupText(store, text, { continuingGameIds: [gameId] });

    expect(listGames(await relaunchStore(store)).map((game) => game.status)).toEqual(expectedStatuses);
  });

  test('are never stored when abandoning the local game fails', async () => {
    const { store, text } = await prepareConflict();
    store.storage.failWrites((key) => key.endsWith('/local'));

    await restoreBackupText(store, text, { continuingGameIds: ['restored'] });

    expect(listGames(await relaunchStore(store))).toMatchObject([{ id: 'local', status: 'active' }]);
  });

  test.each(['local', 'restored'])(
    'need no second choice or write after the %s game was chosen',
    async (gameId) => {
      const { store, text } = await prepareConflict();
      await restoreBackupText(store, text, { continuingGameIds: [gameId] });
      const { writeCount } = store.storage.counters;

      const plan = await planBackupText(store, text);
      await store.actions.restoreBackup(plan);

      expect(plan.hasChanges).toBe(false);
      expect(store.storage.counters.writeCount).toBe(writeCount);
    },
  );
});

describe('over an unreadable game', () => {
  const game = buildFinishedGame();

  function createStorageWithBrokenGame() {
    const storage = createSeededStorage();
    storage.values.set(getGameKey(game), '{"broken');
    return storage;
  }

  test('replaces it with the version from the backup', async () => {
    const store = await launchStoreAndLoadGames(createStorageWithBrokenGame());

    await restoreBackupText(store, await createBackupText({ games: [game] }));

    expect(store.getState()).toMatchObject({ unreadableGameKeys: [], gamesByGroupId: { 'group-1': [game] } });
  });

  test('copies its text to a recovery key', async () => {
    const store = await launchStoreAndLoadGames(createStorageWithBrokenGame());

    await restoreBackupText(store, await createBackupText({ games: [game] }));

    expect(listRecoveryValues(store.storage)).toEqual([{ key: getGameKey(game), value: '{"broken' }]);
  });

  test('leaves it when its text cannot be read', async () => {
    const storage = createStorageWithBrokenGame();
    storage.failReads(isGameKey);
    const store = await launchStoreAndLoadGames(storage);

    await restoreBackupText(store, await createBackupText({ games: [game] }));

    expect(storage.values.get(getGameKey(game))).toBe('{"broken');
  });
});

describe('over an unreadable profile', () => {
  function launchWithBrokenProfile(games = []) {
    const storage = createSeededStorage({ games });
    storage.values.set(PROFILE_KEY, '{"broken');
    return launchStoreOnStorage(storage);
  }

  test('opens the app with the restored data', async () => {
    const store = await launchWithBrokenProfile();

    await restoreBackupText(store, await createBackupText());

    expect(store.getState()).toMatchObject({ launchStatus: 'ready', profile: buildProfile() });
  });

  test('copies it to a recovery key', async () => {
    const store = await launchWithBrokenProfile();

    await restoreBackupText(store, await createBackupText());

    expect(listRecoveryValues(store.storage)).toEqual([{ key: 'v1/profile', value: '{"broken' }]);
  });

  test('leaves it when the recovery copy fails', async () => {
    const store = await launchWithBrokenProfile();
    store.storage.failNextWrite();

    await restoreBackupText(store, await createBackupText());

    expect(store.storage.values.get(PROFILE_KEY)).toBe('{"broken');
  });

  test('keeps a stored game that is newer than the backup', async () => {
    const store = await launchWithBrokenProfile([
      buildGame({ hands: [buildEntries(100)], updatedAt: LATER_TIME }),
    ]);

    await restoreBackupText(store, await createBackupText({ games: [buildGame()] }));

    expect(selectActiveGame(store.getState()).hands).toHaveLength(1);
  });

  test('adds the players of stored games that the backup lacks as hidden', async () => {
    const store = await launchWithBrokenProfile([buildFinishedGame()]);

    await restoreBackupText(
      store,
      await createBackupText({ profile: buildProfile({ players: buildPlayers(['Ann', 'Ben']) }) }),
    );

    expect(selectCurrentPlayers(store.getState()).slice(2)).toMatchObject([
      { id: 'cara', name: '?', hidden: true },
      { id: 'dan', name: '? (2)', hidden: true },
    ]);
  });
});
