import { screen, waitFor } from '@testing-library/react-native';
import { buildFinishedGame } from '../../../../test/builders';
import { getFileText } from '../../../../test/fakes/createFakeFiles';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import { setDeviceLocales } from '../../../../test/setup/deviceLocales';
import { openTab, pressButton } from '../../../../test/userActions';
import { getGameKey } from '../../../storage/keys';

async function openSettings(games = [buildFinishedGame()], services = createFakeServices()) {
  await renderApp({ games }, services);
  await openTab('Settings');
  return services;
}

async function findSharedText({ files }) {
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  return getFileText(files.sharedFiles[0]);
}

async function findMessageTitle({ dialogs }) {
  await waitFor(() => expect(dialogs.messages).toHaveLength(1));
  return dialogs.messages[0].title;
}

describe('Back up', () => {
  test('says that the file is how to move to a new phone', async () => {
    await openSettings();

    expect(screen.getByText(/To move to a new phone, back up here/)).toBeOnTheScreen();
  });

  test('shares a file with the games', async () => {
    const services = await openSettings();

    await pressButton(/^Back up/);

    expect(JSON.parse(await findSharedText(services)).games).toMatchObject([{ id: 'game-1' }]);
  });

  test('shows when the last file was created', async () => {
    await openSettings();

    await pressButton('Back up, No backup file created yet');

    expect(await screen.findByText('Last file created Mar 14, 2026')).toBeOnTheScreen();
  });

  test('reports the unreadable games that were left out', async () => {
    const services = createFakeServices();
    services.storage.values.set(getGameKey(buildFinishedGame({ id: 'damaged' })), '{');
    await openSettings([], services);

    await pressButton(/^Back up/);

    expect(await findMessageTitle(services)).toBe('1 game is not in the backup');
  });

  test('reports a failed share', async () => {
    const services = await openSettings();
    services.files.failNextShare();

    await pressButton(/^Back up/);

    expect(await findMessageTitle(services)).toBe("Couldn't back up");
  });

  test('says that the file exists when only its date could not be saved', async () => {
    const services = await openSettings();
    services.storage.failNextWrite();

    await pressButton(/^Back up/);

    expect(await findMessageTitle(services)).toBe('Backup file created');
  });

  test('stays the only busy row when an export is requested meanwhile', async () => {
    const services = await openSettings();
    jest.spyOn(services.files, 'shareFile').mockReturnValue(new Promise(() => {}));

    await pressButton(/^Back up/);
    await pressButton(/^Export hands as CSV/);

    expect(screen.getByRole('button', { name: /Creating the file…/ })).toHaveAccessibleName(
      'Back up, Creating the file…',
    );
  });
});

describe('Export hands as CSV', () => {
  test('labels the columns from the catalog', async () => {
    const services = await openSettings();

    await pressButton(/^Export hands as CSV/);

    expect(await findSharedText(services)).toContain(
      'Date,Game,Rules,Hand,Team,Player 1,Player 2,Went out,Special hand,',
    );
  });

  test('separates with semicolons in a region with a decimal comma', async () => {
    setDeviceLocales('en-DE');
    const services = await openSettings();

    await pressButton(/^Export hands as CSV/);

    expect(await findSharedText(services)).toContain(';Classic;1;Team A;Ann;Ben;No;');
  });

  test('says when the group has no hands', async () => {
    const services = await openSettings([]);

    await pressButton(/^Export hands as CSV/);

    expect(await findMessageTitle(services)).toBe('No hands to export yet');
  });

  test('reports a failed share', async () => {
    const services = await openSettings();
    services.files.failNextShare();

    await pressButton(/^Export hands as CSV/);

    expect(await findMessageTitle(services)).toBe("Couldn't export");
  });
});
