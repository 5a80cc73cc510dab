import { screen } from '@testing-library/react-native';
import { getLiveScores, openHandEntry, saveHand } from '../../../test/handActions';
import { getValueText } from '../../../test/screenQueries';
import { enterNumber, increaseStepper, pressButton } from '../../../test/userActions';

const MELDED_COUNTER = 'Count cards: Team A, Melded points';

async function openCardCounter(options = {}) {
  await openHandEntry(options);
  await pressButton(MELDED_COUNTER);
}

test.each([
  ['Jokers', 'Use 50'],
  ['2s', 'Use 20'],
  ['Aces', 'Use 20'],
  ['Kings to 8s', 'Use 10'],
  ['7s to 4s', 'Use 5'],
  ['Black 3s', 'Use 5'],
])('one card of "%s" offers "%s"', async (kind, expectedName) => {
  await openCardCounter();

  await increaseStepper(`Team A, ${kind}`);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('Use replaces the value of the field that opened the counter', async () => {
  await openHandEntry({ teamB: { inHandPoints: 15 } });
  await pressButton('Count cards: Team B, Left in hand');

  await increaseStepper('Team B, Jokers');
  await pressButton('Use 50');

  expect(getLiveScores()).toEqual(['0', '−50']);
});

test('Close leaves the field unchanged', async () => {
  await openCardCounter({ teamA: { meldedPoints: 15 } });

  await increaseStepper('Team A, Jokers');
  await pressButton('Close');

  expect(getValueText('Team A, Melded points')).toBe('15');
});

test('Clear resets the counts', async () => {
  await openCardCounter();
  await increaseStepper('Team A, Jokers');

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Use 0' })).toBeOnTheScreen();
});

describe('the counts', () => {
  async function countTwoAces() {
    await openCardCounter();
    await increaseStepper('Team A, Aces', 2);
    await pressButton('Use 40');
  }

  test('are kept for the same field', async () => {
    await countTwoAces();

    await pressButton(MELDED_COUNTER);

    expect(getValueText('Team A, Aces')).toBe('2');
  });

  test.each([
    ['Team A, Left in hand', 'Team A, Aces'],
    ['Team B, Melded points', 'Team B, Aces'],
  ])('do not appear for "%s"', async (field, stepperName) => {
    await countTwoAces();

    await pressButton(`Count cards: ${field}`);

    expect(getValueText(stepperName)).toBe('0');
  });

  test('do not appear in the next hand', async () => {
    await countTwoAces();
    await saveHand();

    await pressButton('Add hand');
    await pressButton(MELDED_COUNTER);

    expect(getValueText('Team A, Aces')).toBe('0');
  });
});

describe('typing a count', () => {
  test('continues with the next kind on Next', async () => {
    await openCardCounter();

    await enterNumber('Type a number: Team A, Kings to 8s', '23');
    await enterNumber('Next', '7');
    await pressButton('Use 265');

    expect(getValueText('Team A, Melded points')).toBe('265');
  });

  test('warns of more cards than the deck has', async () => {
    await openCardCounter();

    await enterNumber('Type a number: Team A, Jokers', '5');

    expect(screen.getByText('The deck has only 4')).toBeOnTheScreen();
  });
});
