import { openScoreboard, saveHand } from '../handActions';
import { getHandRows } from '../screenQueries';
import { increaseStepper, pressButton, pressRadio } from '../userActions';

test('two canastas, four red threes and a concealed going-out score 1,800', async () => {
  await openScoreboard();

  await pressButton('Add hand');
  await increaseStepper('Team A, Natural canastas');
  await increaseStepper('Team A, Mixed canastas');
  await pressRadio('Team A, Red threes: 4');
  await pressRadio('Team A, Going out: Concealed');
  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A +1,800, Team B 0']);
});
