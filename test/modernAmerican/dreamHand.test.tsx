import { screen } from '@testing-library/react-native';
import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { buildModernAmericanTeamHand } from '../builders';
import { openModernAmericanHandEntry, openScoreboard, saveHand } from '../handActions';
import { getFieldErrors, getTotals } from '../screenQueries';
import { pressButton, pressRadio } from '../userActions';

async function saveTrailingTeamDreamHand() {
  await openModernAmericanHandEntry({
    game: { startingTotals: [8000, -2000] },
    teamA: { naturalCanastas: 2 },
  });
  await pressButton('Special hand');
  await pressRadio(/^Team B/);
  await pressRadio(/^Dream hand/);
  await saveHand();
}

test('a dream hand wins for the team that trails, even when the other team reaches the target', async () => {
  await saveTrailingTeamDreamHand();

  expect(getTotals()).toEqual(['Team A: 9,000', 'Team B: 6,500']);
  expect(screen.getByRole('heading', { name: 'Winner: Team B' })).toBeOnTheScreen();
  expect(screen.getByText('Won with a dream hand')).toBeOnTheScreen();
});

test('Undo of a dream hand reopens the game', async () => {
  await saveTrailingTeamDreamHand();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
  expect(getTotals()).toEqual(['Team A: 8,000', 'Team B: −2,000']);
});

test('Save rejects a dream hand before the last hand', async () => {
  const entries = [buildModernAmericanTeamHand(), buildModernAmericanTeamHand()];
  await openScoreboard({ rulesSnapshot: MODERN_AMERICAN_RULES, hands: [entries, entries] });
  await pressButton(/^Hand 1:/);
  await pressButton('Special hand');
  await pressRadio(/^Dream hand/);

  await pressButton('Save hand');

  expect(getFieldErrors()).toEqual([
    ['Dream hand', 'A dream hand ends the game, so it must be the last hand'],
  ]);
});
