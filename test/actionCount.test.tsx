import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntries } from './builders';
import { correctHand, openScoreboard, saveHand } from './handActions';
import { renderApp } from './renderApp';
import { getHandRows } from './screenQueries';
import { startFirstGame } from './newGameActions';
import { returnKey, enterNumber, increaseStepper, pressButton, pressRadio } from './userActions';

/** Starts counting taps and Return keys. These tasks need no scroll at 390×844, which only a screenshot can show. */
function countActions() {
  const taps = jest.spyOn(fireEvent, 'press').mockClear();
  const returnKeys = jest.spyOn(returnKey, 'press').mockClear();
  return () => taps.mock.calls.length + returnKeys.mock.calls.length;
}

test('the reference hand takes 20 actions from scoreboard to scoreboard', async () => {
  await openScoreboard();
  const getActionCount = countActions();

  await pressButton('Add hand');
  await pressRadio('Team A, Going out: Out');
  await increaseStepper('Team A, Natural canastas', 2);
  await increaseStepper('Team A, Mixed canastas');
  await increaseStepper('Team B, Mixed canastas');
  await pressRadio('Team A, Red threes: 2');
  await pressRadio('Team B, Red threes: 1');
  await enterNumber('Team A, Melded points', '285');
  await enterNumber('Next', '140');
  await enterNumber('Next', '65');
  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A +1,885, Team B +475']);
  expect(getActionCount()).toBe(20);
});

test('correcting a three-digit number takes 6 actions', async () => {
  await openScoreboard({ hands: [buildEntries(285, 140)] });
  const getActionCount = countActions();

  await correctHand(1, '315');

  expect(getHandRows()).toEqual(['Hand 1: Team A +315, Team B +140']);
  expect(getActionCount()).toBe(6);
});

test('the first launch takes 7 actions to a scoreboard with four named players', async () => {
  await renderApp();
  const getActionCount = countActions();

  await startFirstGame();

  expect(screen.getByText('Ann & Ben')).toBeOnTheScreen();
  expect(screen.getByText('Cara & Dan')).toBeOnTheScreen();
  expect(getActionCount()).toBe(7);
});
