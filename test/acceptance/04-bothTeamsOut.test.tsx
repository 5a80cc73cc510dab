import { openHandEntry } from '../handActions';
import { getFieldErrors } from '../screenQueries';
import { readStoredGames } from '../storageHelpers';
import { pressButton, pressRadio } from '../userActions';

test('saving is blocked with an error when both teams are marked as out', async () => {
  const { storage } = await openHandEntry({ teamA: { mixedCanastas: 1 }, teamB: { mixedCanastas: 1 } });

  await pressRadio('Team A, Going out: Out');
  await pressRadio('Team B, Going out: Out');
  await pressButton('Save hand');

  expect(getFieldErrors()).toEqual([['Going out', 'Only one team can go out']]);
  expect(readStoredGames(storage)[0].hands).toEqual([]);
});
