import { screen } from '@testing-library/react-native';
import { addHand, saveHand } from '../handActions';
import { renderApp } from '../renderApp';
import { getTotals } from '../screenQueries';
import { startFirstGame } from '../newGameActions';
import { enterNumber, increaseStepper, openTab, pressButton } from '../userActions';

test('a hand that takes Team A from 4,900 to 5,050 wins the game and puts it in History', async () => {
  await renderApp();
  await startFirstGame();
  await pressButton('Add hand');
  await increaseStepper('Team A, Natural canastas', 8);
  await enterNumber('Team A, Melded points', '900');
  await saveHand();
  expect(getTotals()).toEqual(['Team A: 4,900', 'Team B: 0']);

  await addHand('150');

  expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
  expect(getTotals()).toEqual(['Team A: 5,050', 'Team B: 0']);
  await openTab('History');
  expect(
    await screen.findByRole('button', {
      name: 'Mar 14, 2026, Team A: 5,050, Team B: 0, Winner: Team A, Classic',
    }),
  ).toBeOnTheScreen();
});
