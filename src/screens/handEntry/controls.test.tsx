import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildEntries } from '../../../test/builders';
import { getLiveScores, openHandEntry, openScoreboard } from '../../../test/handActions';
import { getAccessibleNames, getValueText } from '../../../test/screenQueries';
import { increaseStepper, pressButton, pressRadio, setSwitch } from '../../../test/userActions';

describe('the live totals', () => {
  test("show each team's hand score and resulting total", async () => {
    await openHandEntry({ game: { hands: [buildEntries(1000, 200)] }, teamB: { inHandPoints: 250 } });

    await increaseStepper('Team A, Natural canastas');

    expect(getAccessibleNames(/this hand/)).toEqual([
      'Team A: +500 this hand, total 1,500',
      'Team B: −250 this hand, total −50',
    ]);
  });

  test('do not count an edited hand twice', async () => {
    await openScoreboard({ hands: [buildEntries(1000), buildEntries(200)] });

    await pressButton(/^Hand 2:/);

    expect(screen.getByLabelText('Team A: +200 this hand, total 1,200')).toBeOnTheScreen();
  });
});

describe('a canasta stepper', () => {
  test('decreases', async () => {
    await openHandEntry({ teamB: { mixedCanastas: 2 } });

    await pressButton('Decrease: Team B, Mixed canastas');

    expect(getLiveScores()).toEqual(['0', '+300']);
  });

  test('stops at 0', async () => {
    await openHandEntry();

    expect(screen.getByRole('button', { name: 'Decrease: Team A, Natural canastas' })).toBeDisabled();
  });

  test('stops at 8', async () => {
    await openHandEntry({ teamB: { naturalCanastas: 8 } });

    expect(screen.getByRole('button', { name: 'Increase: Team B, Natural canastas' })).toBeDisabled();
  });

  test('gives a haptic', async () => {
    const { device } = await openHandEntry();

    await increaseStepper('Team A, Mixed canastas');

    expect(device.haptics).toEqual(['tap']);
  });
});

test('a second tap on the selected red three selects none', async () => {
  await openHandEntry({ teamA: { redThrees: 2 } });

  await pressRadio('Team A, Red threes: 2');

  expect(getLiveScores()).toEqual(['0', '0']);
});

describe('Melded', () => {
  test('starts on', async () => {
    await openScoreboard();

    await pressButton('Add hand');

    expect(screen.getByLabelText('Team A, Melded')).toHaveProp(
      Platform.OS === 'android' ? 'on' : 'value',
      true,
    );
  });

  test('keeps what was typed when it is turned off', async () => {
    await openHandEntry({ teamA: { meldedPoints: 85 } });

    await setSwitch('Team A, Melded', false);

    expect(getValueText('Team A, Melded points')).toBe('85');
  });

  test('explains negative red threes when it is off', async () => {
    await openHandEntry({ teamA: { redThrees: 1, melded: false } });

    expect(screen.getByText('Threes count against a team that has not melded')).toBeOnTheScreen();
  });
});
