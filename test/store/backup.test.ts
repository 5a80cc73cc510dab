import { MAX_BACKUP_BYTE_COUNT } from '../../src/storage/backup/backupFormat';
import { selectSettings } from '../../src/store/selectors';
import { buildFinishedGame, buildGame } from '../builders';
import { createPickedFile } from '../fakes/createFakeFiles';
import { backUpStore, createBackupText, pickBackupText, planBackupText } from './backupHelpers';
import {
  createSeededStorage,
  launchStoreAndLoadGames,
  launchEmptyStore,
  launchStore,
  launchWithSuspendedGame,
  PRO_PROFILE,
} from './launchStore';

describe('creating a backup', () => {
  test('shares one dated JSON file', async () => {
    const store = await launchStore();

    await store.actions.createBackup();

    expect(store.services.files.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^canasta-backup-2026-03-1[45]\.json$/), type: 'json' },
    ]);
  });

  test('leaves out the settings', async () => {
    const text = await createBackupText({ profile: PRO_PROFILE });

    expect(Object.keys(JSON.parse(text))).toEqual([
      'app',
      'formatVersion',
      'createdAt',
      'groups',
      'players',
      'games',
    ]);
  });

  test('joins several chunks into valid JSON', async () => {
    const games = Array.from({ length: 250 }, (_, index) => buildFinishedGame({ id: `game-${index}` }));

    expect(JSON.parse(await createBackupText({ games })).games).toHaveLength(250);
  });

  test('waits for games that are not loaded yet', async () => {
    const store = await launchWithSuspendedGame(buildFinishedGame());
    setImmediate(store.resumeReads);

    expect(JSON.parse(await backUpStore(store)).games).toHaveLength(11);
  });

  test('records its time', async () => {
    const store = await launchStore();

    await store.actions.createBackup();

    expect(selectSettings(store.getState()).lastBackupAt).toBe('2026-03-14T12:00:00.000Z');
  });

  test('records no time when sharing fails', async () => {
    const store = await launchStore();
    store.services.files.failNextShare();

    expect(await store.actions.createBackup()).toEqual({ ok: false, error: { code: 'shareFailed' } });
    expect(selectSettings(store.getState()).lastBackupAt).toBeNull();
  });

  test('reports an unreadable game that it leaves out', async () => {
    const storage = createSeededStorage({ games: [buildGame()] });
    storage.values.set('v1/game/group-1/2026-01-01T00:00:00.000Z/broken', '{');
    const store = await launchStoreAndLoadGames(storage);

    expect(await store.actions.createBackup()).toEqual({
      ok: true,
      value: { unreadableGameCount: 1 },
    });
  });
});

describe('picking a backup', () => {
  const createText = () => createBackupText({ games: [buildFinishedGame()] });

  test('returns null for a cancelled picker', async () => {
    const store = await launchEmptyStore();

    expect(await store.actions.pickBackup()).toEqual({ ok: true, value: null });
  });

  test('previews what will be added without a write', async () => {
    const store = await launchEmptyStore();

    const plan = await planBackupText(store, await createText());

    expect(plan).toMatchObject({ addedGroupCount: 1, addedPlayerCount: 4, addedGames: [{ id: 'game-1' }] });
    expect(store.storage.counters.writeCount).toBe(0);
  });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ])('reads the same games from a .txt file with %s', async (_, changeText) => {
    const store = await launchEmptyStore();
    store.services.files.setPickedFile(createPickedFile(changeText(await createText()), 'backup.txt'));

    expect((await store.actions.pickBackup()).value.addedGames).toEqual([buildFinishedGame()]);
  });

  test.each([
    ['an empty file', () => '', 'emptyFile'],
    ['only whitespace', () => ' \r\n', 'emptyFile'],
    ['a truncated backup', (text) => text.slice(0, -20), 'truncatedFile'],
    ["another app's JSON", () => '{"games":[]}', 'notABackup'],
    ['a JSON null', () => 'null', 'notABackup'],
    ['a CSV file', () => 'Date,Game\r\n', 'notABackup'],
    ['a newer format', () => '{"app":"canasta-score-keeper","formatVersion":2}', 'newerFormat'],
  ])('names the cause for %s', async (_, changeText, code) => {
    const store = await launchEmptyStore();

    expect(await pickBackupText(store, changeText(await createText()))).toEqual({
      ok: false,
      error: { code },
    });
  });

  test.each([
    ['at the size limit is read', MAX_BACKUP_BYTE_COUNT, 'fileUnreadable'],
    ['above the size limit is not read', MAX_BACKUP_BYTE_COUNT + 1, 'fileTooLarge'],
  ])('a file %s', async (_, byteCount, code) => {
    const store = await launchEmptyStore();
    store.services.files.setPickedFile({
      name: 'video.mov',
      byteCount,
      readText: () => Promise.reject(new Error('Not UTF-8')),
    });

    expect(await store.actions.pickBackup()).toEqual({ ok: false, error: { code } });
  });

  test('reports a failed picker', async () => {
    const store = await launchEmptyStore();
    store.services.files.setPickedFile(new Error('Picker failed'));

    expect(await store.actions.pickBackup()).toEqual({ ok: false, error: { code: 'fileUnreadable' } });
  });

  const getEntry = (backup) => backup.games[0].hands[1].entries[0];

  test.each([
    ['no groups', (backup) => (backup.groups = []), 'groups'],
    ['a rule out of range', (backup) => (backup.groups[0].rules.target = 5), 'groups.0.rules.target'],
    ['an unknown variant', (backup) => (backup.groups[0].rules.variant = 'samba'), 'groups.0.rules'],
    ['an ID with a slash', (backup) => (backup.games[0].id = 'a/b'), 'games.0.id'],
    ['an empty name', (backup) => (backup.players[1].name = ' '), 'players.1.name'],
    ['a player without a group', (backup) => (backup.players[1].groupId = 'other'), 'players.1.groupId'],
    ['a game without a group', (backup) => (backup.games[0].groupId = 'other'), 'games.0.players'],
    ['a game with a missing player', (backup) => backup.players.pop(), 'games.0.players'],
    ['a blank team name', (backup) => (backup.games[0].teams[0].name = ' '), 'games.0.teamName'],
    ['a duplicate game', (backup) => backup.games.push(backup.games[0]), 'games.1.id'],
    ['a duplicate hand', (backup) => (backup.games[0].hands[1].id = 'hand-1'), 'games.0.hands.1'],
    ['a local date', (backup) => (backup.games[0].startedAt = '01/03/2026'), 'games.0.startedAt'],
    ['an invalid hand', (backup) => (getEntry(backup).redThrees = 5), 'games.0.hands.1'],
    ['points as text', (backup) => (getEntry(backup).meldedPoints = '500'), 'games.0.hands.1'],
    ['a misspelled field', (backup) => (getEntry(backup).meldPoints = 5), 'games.0.hands.1'],
    ['a field of the other variant', (backup) => (getEntry(backup).blackThrees = 1), 'games.0.hands.1'],
    [
      'another start time for a local game',
      (backup) => (backup.games[0].startedAt = backup.createdAt),
      'games.0',
    ],
  ])('rejects a backup with %s', async (_, editBackup, path) => {
    const store = await launchStore({ games: [buildFinishedGame()] });
    const backup = JSON.parse(await createText());
    editBackup(backup);

    expect(await pickBackupText(store, JSON.stringify(backup))).toEqual({
      ok: false,
      error: { code: 'invalidContent', path },
    });
  });
});
