import { screen } from '@testing-library/react-native';
import { buildPlayers, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

test('a player added from New Game takes the next empty seat', async () => {
  await renderApp({ profile: buildProfile({ players: buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Eve']) }) });
  await pressButton('New game');
  await pressButton('Add player');
  await typeText('Player name', 'Fay');

  await pressButton('Add');

  expect(await screen.findByRole('button', { name: 'Remove Fay from Team A' })).toBeOnTheScreen();
});
