import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';
import { createDeviceService } from './createDeviceService';

jest.mock('expo-keep-awake');
jest.mock('expo-haptics');

function trackWakeLocks() {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  return activeTags;
}

function mockHaptics(implementation) {
  for (const play of [impactAsync, notificationAsync, performAndroidHapticsAsync]) {
    play.mockImplementation(implementation);
  }
}

test.each([
  ['tap', { ios: 'light', android: 'virtual-key' }],
  ['success', { ios: 'success', android: 'confirm' }],
  ['error', { ios: 'error', android: 'reject' }],
])("plays the platform's %s haptic", (kind, expectedEffects) => {
  const effects = [];
  mockHaptics(async (effect) => effects.push(effect));

  createDeviceService().playHaptic(kind);

  expect(effects).toEqual([Platform.select(expectedEffects)]);
});

test('logs a haptic that the device does not support', async () => {
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementation(resolve));
  mockHaptics(() => Promise.reject(new Error('Not supported')));

  createDeviceService().playHaptic('success');

  expect(await warning).toBe('Operation failed: operationName=playHaptic');
});

test('keeps the screen awake while one of two overlapping callers remains', () => {
  const activeTags = trackWakeLocks();
  const device = createDeviceService();
  const releaseFirstLock = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
])('applies the colour scheme %s as %s', (colorScheme, expected) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDeviceService().setColorScheme(colorScheme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});
