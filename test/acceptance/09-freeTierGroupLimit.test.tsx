import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab, pressButton, typeText } from '../userActions';

async function requestSecondGroup() {
  await renderApp({});
  await openTab('Players');
  await pressButton('Switch group, Friday Club');
  await pressButton('New group with Pro');
}

test('creating a second group without Pro opens the Pro screen', async () => {
  await requestSecondGroup();

  expect(await screen.findByRole('heading', { name: 'Canasta Pro' })).toBeOnTheScreen();
});

test('buying Pro continues with the second group', async () => {
  await requestSecondGroup();

  await pressButton('Buy Pro · $4.99');
  await typeText('Group name', 'Family');
  await pressButton('Create group');

  expect(await screen.findByRole('button', { name: 'Switch group, Family' })).toBeOnTheScreen();
});
