import { screen } from '@testing-library/react-native';
import { buildFinishedGame } from '../builders';
import { renderApp } from '../renderApp';
import { getTotals } from '../screenQueries';
import { readStoredGames } from '../storageHelpers';
import { pressButton } from '../userActions';

test('Rematch starts an active game with the same teams and names, at 0', async () => {
  const teams = [
    { name: 'Owls', playerIds: ['ann', 'dan'] },
    { name: 'Foxes', playerIds: ['cara', 'ben'] },
  ];
  const { storage } = await renderApp({ games: [buildFinishedGame({ teams, startingTotals: [100, 200] })] });

  await pressButton('Rematch');

  expect(await screen.findByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
  expect(getTotals()).toEqual(['Owls: 0', 'Foxes: 0']);
  expect(readStoredGames(storage)).toMatchObject([{ status: 'finished' }, { status: 'active', teams }]);
});
