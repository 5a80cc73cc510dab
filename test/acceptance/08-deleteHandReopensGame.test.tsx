import { screen } from '@testing-library/react-native';
import { buildEntries, buildFinishedGame, buildGame } from '../builders';
import { openLastGame } from '../handActions';
import { getTotals } from '../screenQueries';
import { readStoredGames } from '../storageHelpers';
import { longPressButton } from '../userActions';

test('deleting the last hand of a finished game recomputes the totals and reopens it', async () => {
  const { dialogs, storage } = await openLastGame(buildFinishedGame());

  await longPressButton(/^Hand 2:/);

  expect(await screen.findByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
  expect(dialogs.confirmations).toMatchObject([{ title: 'Delete hand 2?' }]);
  expect(getTotals()).toEqual(['Team A: 3,000', 'Team B: 0']);
  expect(readStoredGames(storage)).toMatchObject([{ status: 'active', winnerTeamIndex: null }]);
});

test('deleting the last hand leaves the game finished when a team still qualifies', async () => {
  const hands = [buildEntries(1000), buildEntries(100)];
  await openLastGame(buildGame({ startingTotals: [4000, 0], hands }));

  await longPressButton(/^Hand 2:/);

  expect(await screen.findByLabelText('Team A: 5,000')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
});
