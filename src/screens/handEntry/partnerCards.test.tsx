import { screen } from '@testing-library/react-native';
import { openHandEntry, saveHand } from '../../../test/handActions';
import { getErrorMessages, getHandRows, getAccessibleNames, getValueText } from '../../../test/screenQueries';
import { enterNumber, pressButton, pressRadio } from '../../../test/userActions';

const WENT_OUT = { wentOut: 'out', mixedCanastas: 1, meldedPoints: 100 };

test('only the team that went out has the field', async () => {
  await openHandEntry();

  await pressRadio('Team B, Going out: Concealed');

  expect(getAccessibleNames(/^Team ., Partner’s cards/)).toEqual(['Team B, Partner’s cards']);
});

test("the partner's cards are subtracted", async () => {
  await openHandEntry({ teamA: WENT_OUT });

  await enterNumber('Team A, Partner’s cards', '35');
  await saveHand();

  expect(getHandRows()).toEqual(['Hand 1: Team A +465, Team B 0']);
});

test("one tap on the error adds the cards left in hand to the partner's cards", async () => {
  await openHandEntry({ teamA: { ...WENT_OUT, inHandPoints: 35, partnerHandPoints: 10 } });
  await pressButton('Save hand');

  await pressButton('Count 35 as the partner’s cards');

  expect(getValueText('Team A, Partner’s cards')).toBe('45');
  expect(getErrorMessages()).toEqual([]);
});

test("unmarking the team as out adds the partner's cards to the cards left in hand", async () => {
  await openHandEntry({ teamA: { ...WENT_OUT, inHandPoints: 35, partnerHandPoints: 10 } });

  await pressRadio('Team A, Going out: No');

  expect(getValueText('Team A, Left in hand')).toBe('45');
  expect(screen.queryByLabelText('Team A, Partner’s cards')).toBeNull();
});
