import { screen } from '@testing-library/react-native';
import { getLiveScores, openHandEntry } from '../../../test/handActions';
import { getAccessibleName, getValueText } from '../../../test/screenQueries';
import { enterNumber, pressButton } from '../../../test/userActions';

const FIELD_NAME = 'Team A, Melded points';

describe('typing', () => {
  test.each([
    ['the first digit replaces the old value', '70', '+70'],
    ['Plus adds piles', '95+45', '+140'],
    ['Plus as the first key adds to the old value', '+15', '+300'],
    ['a trailing Plus adds nothing', '95++', '+95'],
    ['a fifth digit is ignored', '10005', '+1,000'],
  ])('%s', async (_behaviour, keys, expectedScore) => {
    await openHandEntry({ teamA: { meldedPoints: 285 } });

    await enterNumber(FIELD_NAME, keys);

    expect(getLiveScores()).toEqual([expectedScore, '0']);
  });

  test('a sum is shown as its piles while it is typed', async () => {
    await openHandEntry();

    await enterNumber(FIELD_NAME, '95+45');

    expect(getValueText(FIELD_NAME)).toBe('95 + 45');
  });

  test('a sum is shown as its result once the keypad is hidden', async () => {
    await openHandEntry();
    await enterNumber(FIELD_NAME, '95+45');

    await pressButton('Hide keypad');

    expect(getValueText(FIELD_NAME)).toBe('140');
  });

  test('backspace deletes the last digit', async () => {
    await openHandEntry();
    await enterNumber(FIELD_NAME, '255');

    await pressButton('Delete last digit');

    expect(getValueText(FIELD_NAME)).toBe('25');
  });
});

describe('Next', () => {
  /** Returns the fields that are focused from Team A's melded points until the keypad hides. */
  async function listFocusedFields() {
    const fieldNames = [];
    await pressButton(FIELD_NAME);
    while (screen.queryByRole('button', { name: 'Next' }) && fieldNames.length < 10) {
      fieldNames.push(getAccessibleName(screen.getByRole('button', { selected: true })));
      await pressButton('Next');
    }
    return fieldNames;
  }

  test('runs row by row when nobody went out', async () => {
    await openHandEntry();

    expect(await listFocusedFields()).toEqual([
      'Team A, Melded points',
      'Team B, Melded points',
      'Team A, Left in hand',
      'Team B, Left in hand',
    ]);
  });

  test("skips the held cards of the team that went out and ends at its partner's cards", async () => {
    await openHandEntry({ teamA: { wentOut: 'out' } });

    expect(await listFocusedFields()).toEqual([
      'Team A, Melded points',
      'Team B, Melded points',
      'Team B, Left in hand',
      'Team A, Partner’s cards',
    ]);
  });
});
