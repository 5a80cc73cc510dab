import { fireEvent, screen } from '@testing-library/react-native';
import { buildGame, buildGroup, buildPlayer, buildPlayers, buildProfile } from '../../../test/builders';
import { relaunchApp, renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio, typeText } from '../../../test/userActions';
import { suspendWrites } from '../../../test/storageHelpers';

async function openPlayers(players = buildPlayers(), games = []) {
  const services = await renderApp({ profile: buildProfile({ players }), games });
  await openTab('Players');
  return services;
}

function getNameField() {
  return screen.getByLabelText('Player name');
}

async function submitName(name) {
  await typeText('Player name', name);
  await fireEvent(getNameField(), 'submitEditing');
}

describe('the name field', () => {
  test('is focused when Play asks for players', async () => {
    await renderApp();

    await pressButton('Add players');

    expect(await screen.findByLabelText('Player name')).toHaveProp('autoFocus', true);
  });

  test('replaces the leaderboard when Play asks for players', async () => {
    await openPlayers([]);
    await pressRadio('Leaderboard');
    await openTab('Play');

    await pressButton('Add players');

    expect(await screen.findByLabelText('Player name')).toHaveProp('autoFocus', true);
  });

  test('is not focused when the tab is opened later', async () => {
    await renderApp();
    await pressButton('Add players');
    await openTab('Play');

    await openTab('Players');

    expect(getNameField()).toHaveProp('autoFocus', false);
  });

  test('stores a player on Return', async () => {
    const services = await openPlayers([]);
    await submitName('  Ruth ');
    await screen.findByRole('button', { name: 'Ruth' });

    await relaunchApp(services);
    await openTab('Players');

    expect(screen.getByRole('button', { name: 'Ruth' })).toBeOnTheScreen();
  });

  test('adds a player with the Add button', async () => {
    await openPlayers([]);
    await typeText('Player name', 'Ruth');

    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Ruth' })).toBeOnTheScreen();
  });

  test.each([
    [' ', 'Enter a name'],
    ['ANN', 'This name is already taken'],
    ['x'.repeat(31), 'Use at most 30 characters'],
  ])('keeps %p and shows "%s"', async (name, expectedMessage) => {
    await openPlayers();

    await submitName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getNameField()).toHaveDisplayValue(name);
  });

  test('clears its error when the text changes', async () => {
    await openPlayers();
    await submitName('Ann');

    await typeText('Player name', 'Anna');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps its text across a visit to the leaderboard', async () => {
    await openPlayers();
    await typeText('Player name', 'Ru');

    await pressRadio('Leaderboard');
    await pressRadio('Players');

    expect(getNameField()).toHaveDisplayValue('Ru');
  });

  test('keeps the name when the write fails', async () => {
    const { storage } = await openPlayers();
    storage.failNextWrite();

    await submitName('Ruth');

    expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(getNameField()).toHaveDisplayValue('Ruth');
  });

  test('adds every name that is submitted while a write is pending', async () => {
    const resumeWrites = suspendWrites((await openPlayers([])).storage);
    for (const name of ['Ruth', 'Sam', 'Inge']) await submitName(name);

    await resumeWrites();

    expect(await screen.findByRole('heading', { name: '3 players' })).toBeOnTheScreen();
  });

  test.each([
    ['succeeds', () => {}],
    ['fails', (storage) => storage.failNextWrite()],
  ])('keeps the next name when the pending write %s', async (_outcome, scriptWrite) => {
    const { storage } = await openPlayers([]);
    const resumeWrites = suspendWrites(storage);
    scriptWrite(storage);
    await submitName('Ruth');
    await typeText('Player name', 'Sa');

    await resumeWrites();

    expect(getNameField()).toHaveDisplayValue('Sa');
  });

  test('offers a retry for a name that failed after the next one was started', async () => {
    const { storage } = await openPlayers([]);
    const resumeWrites = suspendWrites(storage);
    storage.failNextWrite();
    await submitName('Ruth');
    await typeText('Player name', 'Sa');
    await resumeWrites();
    await screen.findByRole('alert', { name: "Couldn't save Ruth, try again" });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Ruth' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the list', () => {
  test.each([
    [[], "Who's playing?"],
    [['Ann'], 'Add 3 more players'],
    [['Ann', 'Ben', 'Cara'], 'Add 1 more player'],
  ])('with the players %p says "%s"', async (names, expectedTitle) => {
    await openPlayers(buildPlayers(names));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('is alphabetical, with hidden players last', async () => {
    await openPlayers([buildPlayer({ hidden: true }), ...buildPlayers(['Zoe', 'Émile'])]);

    const rows = screen.getAllByRole('button', { name: /^(Ann|Zoe|Émile)$/ });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(['Émile', 'Zoe', 'Ann']);
  });
});

describe('Start a game', () => {
  test('appears with the fourth name and opens New Game', async () => {
    await openPlayers(buildPlayers(['Ann', 'Ben', 'Cara']));
    await submitName('Dan');

    await pressButton('Start a game');

    expect(await screen.findByRole('heading', { name: 'New game' })).toBeOnTheScreen();
  });

  test('is absent when one of four players is hidden', async () => {
    await openPlayers([buildPlayer({ hidden: true }), ...buildPlayers(['Ben', 'Cara', 'Dan'])]);

    expect(screen.queryByRole('button', { name: 'Start a game' })).toBeNull();
  });

  test('is absent during a game', async () => {
    await openPlayers(buildPlayers(), [buildGame()]);

    expect(screen.queryByRole('button', { name: 'Start a game' })).toBeNull();
  });

  test('opens the Pro screen in a second group without Pro', async () => {
    const groups = [buildGroup({ id: 'family', name: 'Family' }), buildGroup()];
    await renderApp({ profile: buildProfile({ groups, settings: { currentGroupId: 'group-1' } }) });
    await openTab('Players');

    await pressButton('Start a game');

    expect(await screen.findByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
  });
});
