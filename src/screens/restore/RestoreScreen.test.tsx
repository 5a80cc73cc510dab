import { screen } from '@testing-library/react-native';
import {
  buildEntries,
  buildFinishedGame,
  buildGame,
  buildGroup,
  buildPlayer,
  buildPlayers,
  buildProfile,
} from '../../../test/builders';
import { createPickedFile, getFileText } from '../../../test/fakes/createFakeFiles';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../../test/userActions';
import { createBackupFile } from '../../storage/backup/createBackupFile';
import { getGameKey, isGameKey } from '../../storage/keys';

async function buildBackupText({ profile = buildProfile(), games = [buildFinishedGame()] } = {}) {
  return getFileText(await createBackupFile(profile, games, '2026-03-10T12:00:00.000Z'));
}

async function openRestoreScreen(storedData) {
  const services = await renderApp(storedData);
  await openTab('Settings');
  await pressButton('Restore a backup');
  return services;
}

async function chooseFile(services, file) {
  services.files.setPickedFile(file);
  await pressButton(/^Choose (a|another) file$/);
}

/** Without `storedData` the app is a fresh install. */
async function openPreview(backup = {}, storedData = undefined) {
  const services = await openRestoreScreen(storedData);
  await chooseFile(services, createPickedFile(await buildBackupText(backup)));
  await screen.findByRole('heading', { name: 'Backup from Mar 10, 2026' });
  return services;
}

function readStoredGame({ storage }, game) {
  return JSON.parse(storage.values.get(getGameKey(game)));
}

describe('choosing a file', () => {
  test('stays on the first step when the picker is cancelled', async () => {
    const services = await openRestoreScreen({});

    await chooseFile(services, null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  test('shows the check progress while the file is read', async () => {
    const services = await openRestoreScreen({});

    await chooseFile(services, { ...createPickedFile('{}'), readText: () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Checking the file…' })).toBeOnTheScreen();
  });

  test.each([
    ['This file is empty', () => createPickedFile('')],
    ['This backup is incomplete', (text) => createPickedFile(text.slice(0, -20))],
    ["This isn't a Canasta backup", () => createPickedFile('{"recipes":[]}')],
    [
      'This backup needs a newer app',
      (text) => createPickedFile(text.replace('"formatVersion":1', '"formatVersion":2')),
    ],
    [
      'This backup is damaged',
      (text) => createPickedFile(text.replace('"naturalCanastas":5', '"naturalCanastas":-5')),
    ],
    ['This file is too large', (text) => ({ ...createPickedFile(text), byteCount: 200_000_001 })],
    ["Couldn't open this file", () => new Error('Scripted picker failure')],
  ])('names the cause of a rejection: %s', async (expectedTitle, createFile) => {
    const services = await openRestoreScreen({});

    await chooseFile(services, createFile(await buildBackupText()));

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('accepts another file after a rejection', async () => {
    const services = await openRestoreScreen({});
    await chooseFile(services, createPickedFile(''));

    await chooseFile(services, createPickedFile(await buildBackupText()));

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  test('says when the phone already has everything', async () => {
    const services = await openRestoreScreen({ games: [buildFinishedGame()] });

    await chooseFile(services, createPickedFile(await buildBackupText()));

    expect(await screen.findByRole('heading', { name: 'Nothing new in this backup' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('counts what will be added', async () => {
    await openPreview();

    expect(screen.getAllByLabelText(/^Adds /).map((element) => element.props['aria-label'])).toEqual([
      'Adds 1 group',
      'Adds 4 players',
      'Adds 1 game',
    ]);
  });

  test('writes nothing', async () => {
    const services = await openPreview({}, {});

    expect(services.storage.counters.writeCount).toBe(0);
  });

  test('says that the untouched first group gives way', async () => {
    await openPreview();

    expect(
      screen.getByText('The empty group “My table” makes way for the restored groups.'),
    ).toBeOnTheScreen();
  });

  test('says how a duplicate name is settled', async () => {
    await openPreview(
      { profile: buildProfile({ players: [...buildPlayers(), buildPlayer({ id: 'eve-2', name: 'Eve' })] }) },
      { profile: buildProfile({ players: buildPlayers(['Eve']) }) },
    );

    expect(screen.getByText('Player “Eve” becomes “Eve (2)”')).toBeOnTheScreen();
  });

  test('says that a later version replaces a game', async () => {
    const laterGame = { ...buildFinishedGame({ winnerTeamIndex: 1 }), updatedAt: '2026-03-09T12:00:00.000Z' };

    await openPreview({ games: [laterGame] }, { games: [buildFinishedGame()] });

    expect(screen.getByText(/^1 game is newer in the backup/)).toBeOnTheScreen();
  });

  describe('of a backup with two groups', () => {
    const backup = {
      profile: buildProfile({ groups: [buildGroup(), buildGroup({ id: 'group-2', name: 'Family' })] }),
    };

    test('says what stays limited without Pro', async () => {
      await openPreview(backup, {});

      expect(screen.getByText(/New games start in “Friday Club” only/)).toBeOnTheScreen();
    });

    test('names no limit with Pro', async () => {
      await openPreview(backup, { profile: buildProfile({ settings: { proUnlocked: true } }) });

      expect(screen.queryByText(/Without Pro/)).toBeNull();
    });
  });
});

describe('with an active game on both sides', () => {
  const deviceGame = buildGame({ id: 'device-game', hands: [buildEntries(100)] });
  const backupGame = buildGame({ id: 'backup-game', hands: [buildEntries(200)] });

  test('requires a choice before restoring', async () => {
    await openPreview({ games: [backupGame] }, { games: [deviceGame] });

    expect(screen.getByRole('button', { name: 'Choose which game continues' })).toBeDisabled();
  });

  test.each([
    [/^On this phone, Team A 100/, ['active', 'abandoned']],
    [/^From the backup, Team A 200/, ['abandoned', 'active']],
  ])('continues the game chosen as %s', async (optionName, expectedStatuses) => {
    const services = await openPreview({ games: [backupGame] }, { games: [deviceGame] });

    await pressRadio(optionName);
    await pressButton('Restore');

    await screen.findByRole('heading', { name: 'Backup restored' });
    expect([deviceGame, backupGame].map((game) => readStoredGame(services, game).status)).toEqual(
      expectedStatuses,
    );
  });
});

describe('restoring', () => {
  test('shows a progress bar until the writes end', async () => {
    const services = await openPreview();
    jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

    await pressButton('Restore');

    expect(await screen.findByRole('progressbar', { name: 'Restoring your games…' })).toBeOnTheScreen();
  });

  test('returns to Settings in the restored group', async () => {
    await openPreview();

    await pressButton('Restore');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: /^Export hands as CSV, Friday Club/ }),
    ).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const services = await openPreview();
    services.storage.failNextWrite(isGameKey);

    await pressButton('Restore');

    expect(await screen.findByRole('heading', { name: "Couldn't finish restoring" })).toBeOnTheScreen();
  });

  test('stores the missing game on Retry', async () => {
    const services = await openPreview();
    services.storage.failNextWrite(isGameKey);
    await pressButton('Restore');

    await pressButton('Retry');

    await screen.findByRole('heading', { name: 'Backup restored' });
    expect(readStoredGame(services, buildFinishedGame()).status).toBe('finished');
  });
});
