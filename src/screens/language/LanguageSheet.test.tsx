import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../../test/userActions';

async function openLanguageSheet() {
  const services = await renderApp({});
  await openTab('Settings');
  await pressButton('Language, Automatic');
  return services;
}

test('starts on Automatic and names the language that it selects', async () => {
  await openLanguageSheet();

  expect(screen.getByRole('radio', { name: 'Automatic, Follows your phone: English' })).toBeChecked();
});

test.each(['English', 'Deutsch', 'Español', 'Français', 'Nederlands'])(
  'shows %s in Settings once it is chosen',
  async (name) => {
    await openLanguageSheet();

    await pressRadio(name);

    expect(await screen.findByRole('button', { name: new RegExp(`, ${name}$`) })).toBeOnTheScreen();
  },
);

test('reports a failed write and stays open', async () => {
  const { storage, dialogs } = await openLanguageSheet();
  storage.failNextWrite();

  await pressRadio('Deutsch');

  expect(dialogs.messages).toMatchObject([{ title: "Couldn't save, try again" }]);
  expect(screen.getByRole('radio', { name: 'Deutsch' })).not.toBeChecked();
});

test('closes without a change', async () => {
  await openLanguageSheet();

  await pressButton('Close');

  expect(screen.queryByRole('radio', { name: 'Deutsch' })).toBeNull();
});
