import { screen } from '@testing-library/react-native';
import type { StoredData } from './builders';
import type { FakeServices } from './fakes/createFakeServices';
import { renderApp } from './renderApp';
import { returnKey, pressButton, typeText } from './userActions';

export async function openNewGame(storedData: StoredData = {}): Promise<FakeServices> {
  const services = await renderApp(storedData);
  await pressButton('New game');
  return services;
}

/** Starts the game that New Game shows and waits for its scoreboard. */
export async function startGame(): Promise<void> {
  await pressButton('Start game');
  await screen.findByRole('button', { name: 'Add hand' });
}

/** Goes from a fresh install to the scoreboard of Ann and Ben against Cara and Dan. */
export async function startFirstGame(): Promise<void> {
  await pressButton('Add players');
  for (const name of ['Ann', 'Ben', 'Cara', 'Dan']) {
    await typeText('Player name', name);
    await returnKey.press('Player name');
  }
  await pressButton('Start a game');
  await startGame();
}
