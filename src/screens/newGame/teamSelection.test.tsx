import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlayer, buildPlayers, buildProfile } from '../../../test/builders';
import { getAccessibleNames } from '../../../test/screenQueries';
import { openNewGame, startGame } from '../../../test/newGameActions';
import { readStoredGames } from '../../../test/storageHelpers';
import { pressButton, pressCheckbox } from '../../../test/userActions';

function openWithFivePlayers() {
  return openNewGame({
    profile: buildProfile({ players: buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Eve']) }),
  });
}

async function pickPlayers(...names) {
  for (const name of names) await pressCheckbox(name);
}

/** Returns each team's players in alphabetical order, such as `['Ann Ben', 'Cara Dan']`. */
function getTeams() {
  return ['Team A', 'Team B'].map((team) =>
    getAccessibleNames(new RegExp(`^Remove \\w+ from ${team}$`))
      .map((name) => name.split(' ')[1])
      .sort()
      .join(' '),
  );
}

describe('preselection', () => {
  test('seats a group of exactly four players', async () => {
    await openNewGame();

    expect(getTeams()).toEqual(['Ann Ben', 'Cara Dan']);
  });

  test('seats nobody in a larger group', async () => {
    await openWithFivePlayers();

    expect(getTeams()).toEqual(['', '']);
  });

  test('ignores a hidden player', async () => {
    const players = [buildPlayer({ id: 'eve', name: 'Eve', hidden: true }), ...buildPlayers()];
    await openNewGame({ profile: buildProfile({ players }) });

    expect(getTeams()).toEqual(['Ann Ben', 'Cara Dan']);
    expect(screen.queryByRole('checkbox', { name: 'Eve' })).toBeNull();
  });
});

describe('picking players', () => {
  test('fills Team A and then Team B', async () => {
    const { storage } = await openWithFivePlayers();

    await pickPlayers('Eve', 'Ben', 'Ann', 'Dan');
    await startGame();

    expect(readStoredGames(storage)[0].teams).toEqual([
      { name: 'Team A', playerIds: ['eve', 'ben'] },
      { name: 'Team B', playerIds: ['ann', 'dan'] },
    ]);
  });

  test('fills the team whose empty seat was tapped', async () => {
    await openWithFivePlayers();

    await fireEvent.press(screen.getAllByRole('button', { name: 'Pick a player for Team B' })[0]);
    await pickPlayers('Eve');

    expect(getTeams()).toEqual(['', 'Eve']);
  });

  test('gives a vacated seat to the next player', async () => {
    await openWithFivePlayers();
    await pickPlayers('Ann', 'Ben', 'Cara', 'Dan');

    await pressButton('Remove Cara from Team B');
    await pickPlayers('Eve');

    expect(getTeams()).toEqual(['Ann Ben', 'Dan Eve']);
  });

  test('accepts no fifth player', async () => {
    await openWithFivePlayers();

    await pickPlayers('Ann', 'Ben', 'Cara', 'Dan');

    expect(screen.getByRole('checkbox', { name: 'Eve' })).toBeDisabled();
  });

  test('says how many players are missing instead of offering Start', async () => {
    await openWithFivePlayers();

    await pickPlayers('Ann');

    expect(screen.getByRole('button', { name: 'Pick 3 more players' })).toBeDisabled();
  });
});

describe('Shuffle', () => {
  test.each([
    [0, ['Ann Cara', 'Ben Dan']],
    [0.99, ['Ann Dan', 'Ben Cara']],
  ])('picks another pairing for the random number %d', async (randomNumber, expectedTeams) => {
    const services = await openNewGame();
    services.setRandomNumber(randomNumber);

    await pressButton('Shuffle teams');

    expect(getTeams().sort()).toEqual(expectedTeams);
  });

  test('never repeats the pairing on screen', async () => {
    const services = await openNewGame();

    for (const randomNumber of [0, 0, 0.99, 0.99, 0.5, 0.25]) {
      const previousPairing = getTeams().sort();
      services.setRandomNumber(randomNumber);
      await pressButton('Shuffle teams');

      expect(getTeams().sort()).not.toEqual(previousPairing);
    }
  });
});
