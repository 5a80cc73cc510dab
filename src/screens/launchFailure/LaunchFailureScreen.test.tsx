import { screen, waitFor } from '@testing-library/react-native';
import { buildFinishedGame, buildProfile, seedStorage } from '../../../test/builders';
import { createPickedFile, getFileBytes } from '../../../test/fakes/createFakeFiles';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { launchApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { createBackupFile } from '../../storage/backup/createBackupFile';
import { isGameKey, PROFILE_KEY } from '../../storage/keys';

const DAMAGED_PROFILE = '{"settings":';
const UNREADABLE_PROFILE_TITLE = "Couldn't read your players and groups";

let services;

beforeEach(() => {
  services = createFakeServices();
});

function findGroupButton(groupName) {
  return screen.findByRole('button', { name: `Switch group, ${groupName}` });
}

async function findMessage() {
  await waitFor(() => expect(services.dialogs.messages).toHaveLength(1));
  return services.dialogs.messages[0];
}

describe('after a failed read', () => {
  beforeEach(async () => {
    seedStorage(services.storage);
    services.storage.failReads();
    await launchApp(services);
  });

  test('says that the games could not be opened', () => {
    expect(screen.getByRole('heading', { name: "Couldn't open your games" })).toBeOnTheScreen();
  });

  test('opens the stored data on Retry', async () => {
    services.storage.clearFailures();

    await pressButton('Retry');

    expect(await findGroupButton('Friday Club')).toBeOnTheScreen();
  });
});

describe('with data of a newer format', () => {
  beforeEach(async () => {
    services.storage.values.set('v2/profile', '{}');
    await launchApp(services);
  });

  test('asks for an update', () => {
    expect(screen.getByRole('heading', { name: 'Update the app to continue' })).toBeOnTheScreen();
  });

  test('offers no action that could change the data', () => {
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('with an unreadable profile', () => {
  beforeEach(async () => {
    services.storage.values.set(PROFILE_KEY, DAMAGED_PROFILE);
    await launchApp(services);
  });

  async function restoreBackup() {
    const file = await createBackupFile(buildProfile(), [buildFinishedGame()], '2026-03-10T12:00:00.000Z');
    services.files.setPickedFile(createPickedFile(getFileBytes(file)));
    await pressButton('Restore a backup');
    await pressButton('Choose a file');
    await pressButton('Restore');
  }

  test('opens the app on Retry once the profile is readable', async () => {
    seedStorage(services.storage);

    await pressButton('Retry');

    expect(await findGroupButton('Friday Club')).toBeOnTheScreen();
  });

  test('starts with no players after Start over', async () => {
    await pressButton('Start over');

    expect(await screen.findByRole('heading', { name: 'Add four players to start' })).toBeOnTheScreen();
  });

  test('changes nothing when Start over is cancelled', async () => {
    services.dialogs.answerNextConfirmation(false);

    await pressButton('Start over');

    expect([...services.storage.values]).toEqual([[PROFILE_KEY, DAMAGED_PROFILE]]);
  });

  test('reports a failed write of Start over', async () => {
    services.storage.failNextWrite();

    await pressButton('Start over');

    expect((await findMessage()).title).toBe("Couldn't save, try again");
  });

  test('returns from the restore flow with Back', async () => {
    await pressButton('Restore a backup');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: UNREADABLE_PROFILE_TITLE })).toBeOnTheScreen();
  });

  test('opens the restored group after a restore', async () => {
    await restoreBackup();

    expect(await findGroupButton('Friday Club')).toBeOnTheScreen();
  });

  test('confirms a complete restore in a dialog', async () => {
    await restoreBackup();

    expect((await findMessage()).title).toBe('Backup restored');
  });

  test('says how to complete a restore that failed after the profile was stored', async () => {
    services.storage.failNextWrite(isGameKey);

    await restoreBackup();

    expect((await findMessage()).message).toContain('restore the file again in Settings');
  });

  test('offers Retry for a restore that failed before the profile was stored', async () => {
    services.storage.failNextWrite();
    await restoreBackup();

    await pressButton('Retry');

    expect(await findGroupButton('Friday Club')).toBeOnTheScreen();
  });
});
