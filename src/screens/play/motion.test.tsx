import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addHand, openScoreboard } from '../../../test/handActions';

// With fake timers no animation frame runs, so each test sees the screen as it first appears.
beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(false);
});

test('a new total is shown at once while the progress bar eases', async () => {
  await openScoreboard({ startingTotals: [1000, 0] });

  await addHand('150');

  expect(screen.getByLabelText('Team A: 1,150')).toHaveTextContent('1,150');
});

test('the winner is shown at once during the celebration', async () => {
  await openScoreboard({ startingTotals: [4900, 0] });

  await addHand('150');

  expect(screen.getByRole('heading', { name: 'Winner: Team A' })).toBeOnTheScreen();
});
