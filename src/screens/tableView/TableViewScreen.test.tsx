import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildEntries } from '../../../test/builders';
import { openScoreboard } from '../../../test/handActions';
import { getAccessibleNames, getTotals } from '../../../test/screenQueries';
import { pressButton } from '../../../test/userActions';

async function openTableView() {
  await openScoreboard({ startingTotals: [1500, -300], hands: [buildEntries(1500, 50)] });
  await pressButton('Table view');
}

function isUpsideDown(element) {
  if (element === null) return false;
  const transforms = StyleSheet.flatten(element.props.style)?.transform ?? [];
  return transforms.some(({ rotate }) => rotate === '180deg') || isUpsideDown(element.parent);
}

function listUpsideDownTotals() {
  return getTotals().filter((name) => isUpsideDown(screen.getByLabelText(name)));
}

test('both totals are shown', async () => {
  await openTableView();

  expect(screen.getByRole('heading', { name: 'Team A: 3,000' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Team B: −250' })).toBeOnTheScreen();
});

test('both opening minimums are shown', async () => {
  await openTableView();

  expect(getAccessibleNames(/opens with/)).toEqual(['Team A opens with 120', 'Team B opens with 50']);
});

test('the next dealer is shown', async () => {
  await openTableView();

  expect(screen.getByText('Cara deals hand 2')).toBeOnTheScreen();
});

test('both halves face the scorekeeper at first', async () => {
  await openTableView();

  expect(listUpsideDownTotals()).toEqual([]);
});

test('the top half can be turned to face the other side', async () => {
  await openTableView();

  await pressButton('Turn the top half');

  expect(listUpsideDownTotals()).toEqual(['Team A: 3,000']);
});

test('Close returns to the scoreboard', async () => {
  await openTableView();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Add hand' })).toBeOnTheScreen();
});
