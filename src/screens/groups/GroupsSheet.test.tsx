import { screen, waitFor } from '@testing-library/react-native';
import { buildFinishedGame, buildGame, buildGroup, buildProfile } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio, typeText } from '../../../test/userActions';

const FAMILY = buildGroup({ id: 'family', name: 'Family' });

async function openGroups({
  groups = [buildGroup(), FAMILY],
  games = [],
  services = createFakeServices(),
} = {}) {
  await renderApp({ profile: buildProfile({ groups, settings: { proUnlocked: true } }), games }, services);
  await openTab('Players');
  await pressButton('Switch group, Friday Club');
  return services;
}

function buildFamilyGames(gameCount) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildFinishedGame({ id: `game-${index}`, groupId: 'family' }),
  );
}

test('marks the current group', async () => {
  await openGroups();

  expect(await screen.findByRole('radio', { name: 'Friday Club, 4 players' })).toBeChecked();
});

test('shows which group has a game in progress', async () => {
  await openGroups({ games: [buildGame({ groupId: 'family' })] });

  expect(await screen.findByRole('radio', { name: /Game in progress$/ })).toHaveAccessibleName(/^Family/);
});

test('switches the group and closes', async () => {
  await openGroups();

  await pressRadio(/^Family/);

  expect(await screen.findByRole('button', { name: 'Switch group, Family' })).toBeOnTheScreen();
});

test('stays open when switching fails', async () => {
  const { dialogs, storage } = await openGroups();
  storage.failNextWrite();

  await pressRadio(/^Family/);

  await waitFor(() => expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]));
  expect(screen.getByRole('radio', { name: /^Friday Club/ })).toBeChecked();
});

test('closes without switching', async () => {
  await openGroups();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Switch group, Friday Club' })).toBeOnTheScreen();
});

test('creates a group and makes it current', async () => {
  await openGroups();
  await pressButton('New group');
  await typeText('Group name', 'Holiday');

  await pressButton('Create group');

  expect(await screen.findByRole('button', { name: 'Switch group, Holiday' })).toBeOnTheScreen();
});

test('renames a group and returns to the list', async () => {
  await openGroups();
  await pressButton('Rename Family');
  await typeText('Group name', 'Cousins');

  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: /^Cousins/ })).toBeOnTheScreen();
});

describe('deleting', () => {
  test.each([
    [0, /It has no games\./],
    [1, /its 1 game\./],
    [12, /its 12 games\./],
  ])('states a game count of %d', async (gameCount, expectedMessage) => {
    const { dialogs } = await openGroups({ games: buildFamilyGames(gameCount) });

    await pressButton('Delete Family');

    expect(dialogs.confirmations[0].message).toMatch(expectedMessage);
  });

  test('is unavailable until every game is loaded', async () => {
    const services = createFakeServices();
    services.storage.suspendReads((key) => key.includes('/family/'));

    await openGroups({ games: buildFamilyGames(1), services });

    expect(await screen.findByRole('progressbar', { name: 'Loading games…' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete Family' })).toBeNull();
  });

  test('the current group selects another one', async () => {
    await openGroups();

    await pressButton('Delete Friday Club');

    expect(await screen.findByRole('radio', { name: /^Family/, checked: true })).toBeOnTheScreen();
  });

  test('keeps the group when it is cancelled', async () => {
    const { dialogs } = await openGroups();
    dialogs.answerNextConfirmation(false);

    await pressButton('Delete Family');

    expect(screen.getByRole('radio', { name: /^Family/ })).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { dialogs, storage } = await openGroups();
    storage.failNextWrite();

    await pressButton('Delete Family');

    await waitFor(() => expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]));
  });

  test('is not offered for the last group', async () => {
    await openGroups({ groups: [buildGroup()] });
    await screen.findByRole('button', { name: 'Rename Friday Club' });

    expect(screen.queryByRole('button', { name: 'Delete Friday Club' })).toBeNull();
  });
});
