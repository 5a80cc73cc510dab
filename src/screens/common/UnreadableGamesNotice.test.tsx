import { screen } from '@testing-library/react-native';
import { buildGame } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { getGameKey } from '../../storage/keys';

test.each([
  [['first'], "1 game couldn't be read. It is kept on this phone, but isn't shown or counted."],
  [
    ['first', 'second'],
    "2 games couldn't be read. They are kept on this phone, but aren't shown or counted.",
  ],
])('counts the unreadable games %j', async (gameIds, expectedMessage) => {
  const services = createFakeServices();
  for (const id of gameIds) services.storage.values.set(getGameKey(buildGame({ id })), '{');

  await renderApp({}, services);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows nothing when every game is readable', async () => {
  await renderApp({ games: [buildGame()] });

  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});
