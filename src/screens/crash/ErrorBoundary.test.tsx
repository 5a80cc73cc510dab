import { screen } from '@testing-library/react-native';
import { buildEntries, buildGame } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

/** The scoreboard's first attempt to keep the screen awake throws inside an effect. */
async function crashScoreboard() {
  const services = createFakeServices();
  jest.spyOn(services.device, 'keepScreenAwake').mockImplementationOnce(() => {
    throw new Error('Scripted failure: keepScreenAwake');
  });
  return renderApp({ games: [buildGame({ hands: [buildEntries(285, 140)] })] }, services);
}

test('an unexpected error shows the crash screen', async () => {
  await crashScoreboard();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('an error before the first screen hides the splash screen', async () => {
  const services = createFakeServices();
  services.fonts.registerFonts = () => {
    throw new Error('Scripted failure: registerFonts');
  };

  await renderApp({}, services);

  expect(services.device.isSplashScreenVisible).toBe(false);
});

test('Restart returns to the stored game', async () => {
  await crashScoreboard();

  await pressButton('Restart');

  expect(await screen.findByRole('button', { name: 'Hand 1: Team A +285, Team B +140' })).toBeOnTheScreen();
});
