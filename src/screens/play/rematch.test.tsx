import { screen } from '@testing-library/react-native';
import { buildFinishedGame, buildGroup, buildProfile } from '../../../test/builders';
import { openLastGame } from '../../../test/handActions';
import { renderApp } from '../../../test/renderApp';
import { readStoredGames, suspendWrites } from '../../../test/storageHelpers';
import { doubleTapButton, pressButton } from '../../../test/userActions';
import { MODERN_AMERICAN_RULES } from '../../domain/modernAmerican/modernAmericanRules';

test('a rematch continues the dealer rotation', async () => {
  await openLastGame(buildFinishedGame());

  await pressButton('Rematch');

  expect(await screen.findByText('Ben deals hand 1')).toBeOnTheScreen();
});

test("a rematch uses the group's current rules", async () => {
  const groups = [buildGroup({ rules: MODERN_AMERICAN_RULES })];
  const profile = buildProfile({ groups, settings: { proUnlocked: true } });
  await renderApp({ profile, games: [buildFinishedGame()] });

  await pressButton('Rematch');

  expect(await screen.findByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
  expect(screen.getByText('Modern American · first to 8,500')).toBeOnTheScreen();
});

test('a double tap starts one rematch', async () => {
  const { dialogs, storage } = await openLastGame(buildFinishedGame());
  const resumeWrites = suspendWrites(storage);

  await doubleTapButton('Rematch');
  await resumeWrites();

  expect(readStoredGames(storage)).toMatchObject([{ status: 'finished' }, { status: 'active' }]);
  expect(dialogs.confirmations).toEqual([]);
});

test('a failed write is reported and starts no rematch', async () => {
  const { dialogs, storage } = await openLastGame(buildFinishedGame());
  storage.failNextWrite();

  await pressButton('Rematch');

  expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
  expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
});
