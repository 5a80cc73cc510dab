import { screen } from '@testing-library/react-native';
import { openHandEntry } from '../handActions';
import { getValueText } from '../screenQueries';
import { increaseStepper, pressButton } from '../userActions';

test('one joker, two aces and three kings total 120, which Use writes into the field', async () => {
  await openHandEntry();
  await pressButton('Count cards: Team A, Melded points');

  await increaseStepper('Team A, Jokers');
  await increaseStepper('Team A, Aces', 2);
  await increaseStepper('Team A, Kings to 8s', 3);
  expect(screen.getByText('120')).toBeOnTheScreen();
  await pressButton('Use 120');

  expect(getValueText('Team A, Melded points')).toBe('120');
});
