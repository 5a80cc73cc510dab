import { buildEntries } from '../builders';
import { addHand, openScoreboard } from '../handActions';
import { getAccessibleNames } from '../screenQueries';

test('a hand that takes Team A from 1,450 to 1,550 raises its opening minimum to 90', async () => {
  await openScoreboard({ hands: [buildEntries(1450)] });
  expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 50', 'Team B opens with 50']);

  await addHand('100');

  expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 90', 'Team B opens with 50']);
});
