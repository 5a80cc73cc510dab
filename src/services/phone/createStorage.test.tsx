import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStorage } from './createStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('returns values in the order of the keys, with null for a missing key', async () => {
  const storage = createStorage();
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  const values = await storage.getItems(['second', 'missing', 'first']);

  expect(values.map((value) => value && JSON.parse(value))).toEqual([2, null, 1]);
});

test('lists the keys that were not removed', async () => {
  const storage = createStorage();
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  await storage.removeItems(['first']);

  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('pads a short value on iOS only', async () => {
  await createStorage().setItem('key', '1');

  expect(await AsyncStorage.getItem('key')).toHaveLength(Platform.select({ ios: 1025, android: 1 }));
});
