import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { DeviceService, HapticKind } from '../DeviceService';
import { createFailureLogger } from './logFailure';

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// These follow the user's touch feedback setting and need no VIBRATE permission.
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  tap: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function createDeviceService(): DeviceService {
  let wakeLockCount = 0;

  return {
    playHaptic(kind) {
      const playback =
        Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind]) : IOS_HAPTICS[kind]();
      playback.catch(createFailureLogger('playHaptic'));
    },

    keepScreenAwake() {
      // The screen stays awake while any tag is active, so each caller gets its own.
      wakeLockCount += 1;
      const tag = `wakeLock${wakeLockCount}`;
      activateKeepAwakeAsync(tag).catch(createFailureLogger('activateKeepAwakeAsync'));
      return () => {
        deactivateKeepAwake(tag).catch(createFailureLogger('deactivateKeepAwake'));
      };
    },

    setColorScheme(colorScheme) {
      Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
    },

    setBackgroundColor(color) {
      setBackgroundColorAsync(color).catch(createFailureLogger('setBackgroundColorAsync'));
    },

    hideSplashScreen() {
      hideAsync().catch(createFailureLogger('hideSplashScreen'));
    },
  };
}
