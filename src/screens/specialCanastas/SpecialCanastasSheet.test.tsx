import { screen } from '@testing-library/react-native';
import { getLiveScores, openModernAmericanHandEntry } from '../../../test/handActions';
import { pressButton, pressRadio } from '../../../test/userActions';

async function chooseOption(name, options = {}) {
  await openModernAmericanHandEntry(options);
  await pressButton('Special canastas');
  await pressRadio(name);
  await pressButton('Done');
}

test.each([
  ['Canasta of sevens', 'Team B, Canasta of sevens: +2,500'],
  ['Canasta of aces', 'Team B, Canasta of aces: +2,500'],
  ['Wild canasta: 1–3 jokers', 'Team B, Wild canastas: +2,000'],
  ['Wild canasta: All 4 jokers', 'Team B, Wild canastas: +2,500'],
  ['Wild canasta: Only 2s', 'Team B, Wild canastas: +3,000'],
])('"%s" appears in the form with its points', async (canasta, expectedName) => {
  await chooseOption(`Team B, ${canasta}: Yes`);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('another type of wild canasta replaces the first', async () => {
  await chooseOption('Team A, Wild canasta: Only 2s: Yes', { teamA: { wildCanastaType: 'mixed' } });

  expect(getLiveScores()).toEqual(['+3,000', '0']);
});

test('No removes a special canasta', async () => {
  await chooseOption('Team A, Wild canasta: Only 2s: No', { teamA: { wildCanastaType: 'allTwos' } });

  expect(getLiveScores()).toEqual(['0', '0']);
});

test('No for another type keeps the wild canasta', async () => {
  await chooseOption('Team A, Wild canasta: Only 2s: No', { teamA: { wildCanastaType: 'mixed' } });

  expect(getLiveScores()).toEqual(['+2,000', '0']);
});
