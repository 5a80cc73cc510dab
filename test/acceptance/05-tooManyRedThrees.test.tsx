import { openHandEntry } from '../handActions';
import { getFieldErrors } from '../screenQueries';
import { readStoredGames } from '../storageHelpers';
import { pressButton, pressRadio } from '../userActions';

test('saving is blocked when the teams have five red threes', async () => {
  const { storage } = await openHandEntry();

  await pressRadio('Team A, Red threes: 3');
  await pressRadio('Team B, Red threes: 2');
  await pressButton('Save hand');

  expect(getFieldErrors()).toEqual([['Red threes', 'There are only four red threes']]);
  expect(readStoredGames(storage)[0].hands).toEqual([]);
});
