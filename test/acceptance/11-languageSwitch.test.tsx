import { act, screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../renderApp';
import { setDeviceLocales } from '../setup/deviceLocales';
import { openTab, pressButton, pressRadio } from '../userActions';

async function chooseGerman() {
  await openTab('Settings');
  await pressButton('Language, Automatic');
  await pressRadio('Deutsch');
}

describe('choosing German in Settings', () => {
  test('shows the labels in German', async () => {
    await renderApp({});

    await chooseGerman();

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeOnTheScreen();
  });

  test('shows 5000 as 5.000', async () => {
    await renderApp({});

    await chooseGerman();
    await openTab('Spielen');

    expect(await screen.findByText('Klassisch · bis 5.000')).toBeOnTheScreen();
  });

  test('persists across a relaunch', async () => {
    const services = await renderApp({});
    await chooseGerman();

    await relaunchApp(services);

    expect(await screen.findByRole('button', { name: 'Neue Partie' })).toBeOnTheScreen();
  });

  test('overrides a later change of the device language', async () => {
    await renderApp({});
    await chooseGerman();

    await act(async () => setDeviceLocales('fr-FR'));

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});

describe('Automatic', () => {
  test.each([
    ['de-DE', 'Neue Partie'],
    ['es-MX', 'Nueva partida'],
    ['fr-CA', 'Nouvelle partie'],
    ['nl-BE', 'Nieuw spel'],
  ])('follows the device language %s', async (languageTag, expectedLabel) => {
    setDeviceLocales(languageTag);

    await renderApp({});

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('follows a change of the device language while the app runs', async () => {
    await renderApp({});

    await act(async () => setDeviceLocales('nl-NL'));

    expect(await screen.findByText('Klassiek · tot 5.000')).toBeOnTheScreen();
  });

  test('falls back to English for an unsupported device language', async () => {
    setDeviceLocales('ja-JP');

    await renderApp({});

    expect(await screen.findByRole('button', { name: 'New game' })).toBeOnTheScreen();
  });
});
