import { openScoreboard, saveHand } from '../handActions';
import { getHandRows } from '../screenQueries';
import { pressButton, pressRadio, setSwitch } from '../userActions';

test('two red threes without a meld score −200', async () => {
  await openScoreboard();

  await pressButton('Add hand');
  await pressRadio('Team B, Red threes: 2');
  await setSwitch('Team B, Melded', false);
  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A 0, Team B −200']);
});
