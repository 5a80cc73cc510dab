import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import { relaunchApp, renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../../test/userActions';

async function openSettings(profile = buildProfile()) {
  const services = await renderApp({ profile });
  await openTab('Settings');
  return services;
}

describe('appearance', () => {
  test('applies the dark theme at once', async () => {
    const { device } = await openSettings();

    await pressRadio('Dark');

    expect(device).toMatchObject({ colorScheme: 'dark', backgroundColor: '#0D1412' });
  });

  test('keeps the theme after a relaunch', async () => {
    const services = await openSettings();
    await pressRadio('Dark');

    await relaunchApp(services);
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('reports a failed write and keeps the theme', async () => {
    const { storage, dialogs } = await openSettings();
    storage.failNextWrite();

    await pressRadio('Dark');

    expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('Pro card', () => {
  test('opens the Pro screen from Buy', async () => {
    await openSettings();

    await pressButton('Buy Pro');

    expect(await screen.findByRole('button', { name: 'Buy Pro · $4.99' })).toBeOnTheScreen();
  });

  test('shows Pro as unlocked after a restore', async () => {
    const { purchases } = await openSettings();
    purchases.results.restore = true;

    await pressButton('Restore purchase');

    expect(
      await screen.findByRole('button', { name: 'Canasta Pro, Unlocked. Thank you!' }),
    ).toBeOnTheScreen();
  });

  test.each([
    [false, /^No purchase to restore/],
    ['unavailable', /^Store unavailable/],
  ] as const)('explains the restore result %s', async (result, expected) => {
    const { purchases, dialogs } = await openSettings();
    purchases.results.restore = result;

    await pressButton('Restore purchase');

    expect(dialogs.messages).toMatchObject([{ message: expect.stringMatching(expected) }]);
  });

  test('offers no purchase with Pro', async () => {
    await openSettings(buildProfile({ settings: { proUnlocked: true } }));

    expect(screen.queryByRole('button', { name: 'Buy Pro' })).toBeNull();
  });
});
