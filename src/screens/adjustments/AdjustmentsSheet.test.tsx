import { screen } from '@testing-library/react-native';
import { getLiveScores, openHandEntry, saveHand } from '../../../test/handActions';
import { getHandRows, getValueText } from '../../../test/screenQueries';
import { enterNumber, pressButton, pressRadio, selectMenuItem } from '../../../test/userActions';

async function openAdjustments(options = {}) {
  await openHandEntry(options);
  await selectMenuItem('Penalties and bonuses');
}

test('the form has no row for penalties and bonuses until one is set', async () => {
  await openHandEntry();

  expect(screen.queryByLabelText('Team A, Penalties and bonuses')).toBeNull();
});

test.each([
  ['Red three kept in hand', '−500'],
  ['Going out without permission', '−100'],
  ['Illegal take of the discard', '−50'],
])('"%s" appears in the form as %s', async (penalty, expectedText) => {
  await openAdjustments();

  await pressButton(new RegExp(`^${penalty}`));
  await pressButton('Done');

  expect(getValueText('Team A, Penalties and bonuses')).toBe(expectedText);
});

test('a penalty applies to the chosen team', async () => {
  await openAdjustments();

  await pressRadio(/^Team B/);
  await pressButton(/^Red three kept in hand/);
  await pressButton('Done');

  expect(getLiveScores()).toEqual(['0', '−500']);
});

test.each([
  ['Other penalty', 'Team A, −175'],
  ['Bonus', 'Team A, −25'],
])('75 typed as "%s" is added to an earlier penalty', async (buttonName, expectedName) => {
  await openAdjustments({ teamA: { adjustmentPoints: -100 } });

  await enterNumber(buttonName, '75');

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

test("the form's row opens the sheet for its team, where Clear removes the amount", async () => {
  await openHandEntry({ teamA: { adjustmentPoints: 50 }, teamB: { adjustmentPoints: -100 } });

  await pressButton('Team B, Penalties and bonuses');
  await pressButton('Clear');
  await pressButton('Done');

  expect(getLiveScores()).toEqual(['+50', '0']);
});

test('a team without a meld can be saved with a penalty', async () => {
  await openHandEntry({ teamA: { melded: false, adjustmentPoints: -500 } });

  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A −500, Team B 0']);
});
