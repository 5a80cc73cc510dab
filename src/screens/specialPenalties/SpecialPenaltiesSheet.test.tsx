import { screen } from '@testing-library/react-native';
import { getLiveScores, openModernAmericanHandEntry } from '../../../test/handActions';
import { increaseStepper, pressButton, pressRadio } from '../../../test/userActions';

async function openPenalties() {
  await openModernAmericanHandEntry();
  await pressButton('Penalties');
}

test.each([
  ['Incomplete sevens', '−2,500'],
  ['Incomplete aces', '−2,500'],
  ['Incomplete wild cards', '−2,000'],
])('"%s" appears in the form as %s', async (penalty, expectedPoints) => {
  await openPenalties();

  await pressRadio(`Team B, ${penalty}: Yes`);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: `Team B, ${penalty}: ${expectedPoints}` })).toBeOnTheScreen();
});

test('each held set of sevens or aces costs 1,500', async () => {
  await openPenalties();

  await increaseStepper('Team A, Sevens or aces held', 2);
  await pressButton('Done');

  expect(getLiveScores()).toEqual(['−3,000', '0']);
});

test('a penalty in the form opens the sheet, where No removes it', async () => {
  await openModernAmericanHandEntry({ teamA: { hasIncompleteAces: true } });

  await pressButton('Team A, Incomplete aces: −2,500');
  await pressRadio('Team A, Incomplete aces: No');
  await pressButton('Done');

  expect(getLiveScores()).toEqual(['0', '0']);
});
