import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

/** Registers the tests of `defineTests` on the Android preset only. */
export function describeOnAndroid(name: string, defineTests: () => void): void {
  if (Platform.OS === 'android') describe(name, defineTests);
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Notifies the listeners that are still subscribed to the Jest preset's `AppState` mock. */
export async function moveAppToBackground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => {
    for (const [, listener] of subscribedCalls) listener('background');
  });
}
