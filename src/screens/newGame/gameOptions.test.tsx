import { screen } from '@testing-library/react-native';
import { buildGroup, buildProfile } from '../../../test/builders';
import { getErrorMessages, getHandRows, getAccessibleNames, getTotals } from '../../../test/screenQueries';
import { openNewGame, startGame } from '../../../test/newGameActions';
import { readStoredGames } from '../../../test/storageHelpers';
import { enterNumber, pressButton, pressRadio, typeText } from '../../../test/userActions';
import { CLASSIC_RULES } from '../../domain/classic/classicRules';

describe('team names', () => {
  test('appear trimmed on the scoreboard', async () => {
    await openNewGame();

    await typeText('Name of Team A', ' Owls ');
    await startGame();

    expect(getTotals()).toEqual(['Owls: 0', 'Team B: 0']);
  });

  test('fall back to the default when emptied', async () => {
    await openNewGame();

    await typeText('Name of Team B', '');
    await startGame();

    expect(getTotals()).toEqual(['Team A: 0', 'Team B: 0']);
  });

  test.each([
    ['team a', 'The two teams need different names'],
    ['x'.repeat(25), 'Use at most 24 characters'],
  ])('reject "%s" as the second name', async (name, expectedMessage) => {
    const { storage } = await openNewGame();

    await typeText('Name of Team B', name);
    await pressButton('Start game');

    expect(getErrorMessages()).toEqual([expectedMessage]);
    expect(readStoredGames(storage)).toEqual([]);
  });
});

describe('the target', () => {
  test('is 5,000 without Pro', async () => {
    await openNewGame();

    expect(screen.getByRole('button', { name: 'Target, Classic, 5,000' })).toBeOnTheScreen();
  });

  test("comes from the group's rules with Pro", async () => {
    const groups = [buildGroup({ rules: { ...CLASSIC_RULES, target: 3000 } })];
    await openNewGame({ profile: buildProfile({ groups, settings: { proUnlocked: true } }) });

    await startGame();

    expect(screen.getByText('Classic, house rules · first to 3,000')).toBeOnTheScreen();
  });
});

describe('the first dealer', () => {
  async function chooseDan() {
    await openNewGame();
    await pressButton('First dealer, Ann');
    await pressRadio('Dan');
  }

  test('deals the first hand', async () => {
    await chooseDan();

    await startGame();

    expect(screen.getByText('Dan deals hand 1')).toBeOnTheScreen();
  });

  test('stays the same player after Shuffle', async () => {
    await chooseDan();

    await pressButton('Shuffle teams');

    expect(screen.getByRole('button', { name: 'First dealer, Dan' })).toBeOnTheScreen();
  });
});

describe('starting totals', () => {
  async function enterStartingTotals(firstKeys, secondKeys) {
    await openNewGame();
    await enterNumber('Continue from paper', firstKeys);
    await enterNumber('Next', secondKeys);
    await pressButton('Done');
  }

  test('count toward the totals, negative ones too', async () => {
    await enterStartingTotals('3200', '-250');

    await startGame();

    expect(getTotals()).toEqual(['Team A: 3,200', 'Team B: −250']);
  });

  test('count toward the opening minimums', async () => {
    await enterStartingTotals('3200', '1500');

    await startGame();

    expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 120', 'Team B opens with 90']);
  });

  test('are not a hand', async () => {
    await enterStartingTotals('3200', '1500');

    await startGame();

    expect(getHandRows()).toEqual([]);
  });

  test.each(['5000', '123'])('reject %s', async (keys) => {
    await enterStartingTotals(keys, '0');

    await pressButton('Start game');

    expect(getErrorMessages()).toEqual(['A starting total is a multiple of 5, from −50,000 to below 5,000']);
  });

  test('focus the invalid total after Start', async () => {
    await enterStartingTotals('100', '123');

    await pressButton('Start game');

    expect(screen.getByRole('button', { name: 'Team B, Starting total' })).toBeSelected();
  });
});
