import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, typeText } from '../../../test/userActions';

async function openRenameSheet() {
  const services = await renderApp({});
  await openTab('Players');
  await pressButton('Ann');
  await pressButton('Rename');
  return services;
}

async function saveName(name) {
  await typeText('Player name', name);
  await pressButton('Save');
}

test('starts with the current name', async () => {
  await openRenameSheet();

  expect(await screen.findByLabelText('Player name')).toHaveDisplayValue('Ann');
});

test('renames the player', async () => {
  await openRenameSheet();

  await saveName('Annie');

  expect(await screen.findByRole('heading', { name: 'Annie' })).toBeOnTheScreen();
});

test("rejects another player's name", async () => {
  await openRenameSheet();

  await saveName('ben');

  expect(await screen.findByRole('alert')).toHaveTextContent('This name is already taken');
});

test('stays open with the text when the write fails', async () => {
  const { storage } = await openRenameSheet();
  storage.failNextWrite();

  await saveName('Annie');

  expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
  expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Annie');
});

test('closes without renaming', async () => {
  await openRenameSheet();
  await typeText('Player name', 'Annie');

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Ann' })).toBeOnTheScreen();
});

test('adds a player from New Game', async () => {
  await renderApp({});
  await pressButton('New game');
  await pressButton('Add player');
  await typeText('Player name', 'Eve');

  await pressButton('Add');

  expect(await screen.findByText('Eve')).toBeOnTheScreen();
});
