import { Alert } from 'react-native';
import { alertDialogService } from './alertDialogService';

const CONFIRMATION = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel', isDestructive: true };

const getButton = (label) => Alert.alert.mock.lastCall[2].find((button) => button.text === label);
const dismissAlert = () => Alert.alert.mock.lastCall[3].onDismiss();

beforeEach(() => {
  jest.spyOn(Alert, 'alert').mockImplementation();
});

test.each([
  ['confirmed', () => getButton('Delete').onPress(), true],
  ['cancelled', () => getButton('Cancel').onPress(), false],
  ['dismissed', dismissAlert, false],
])('resolves a confirmation that is %s', async (_description, closeAlert, expected) => {
  const isConfirmed = alertDialogService.requestConfirmation(CONFIRMATION);

  closeAlert();

  expect(await isConfirmed).toBe(expected);
});

test.each([
  [true, 'destructive'],
  [false, 'default'],
])('with isDestructive=%s, the confirm button has the style %s', (isDestructive, expectedStyle) => {
  void alertDialogService.requestConfirmation({ ...CONFIRMATION, isDestructive });

  expect(getButton('Delete').style).toBe(expectedStyle);
});

test.each([
  ['its button', () => getButton('OK').onPress()],
  ['the back button', dismissAlert],
])('resolves a message that is closed with %s', async (_description, closeAlert) => {
  const dismissal = alertDialogService.showMessage({ title: 'Saved', dismissLabel: 'OK' });

  closeAlert();

  await expect(dismissal).resolves.toBeUndefined();
});
