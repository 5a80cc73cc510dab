import type { DeviceService } from '../../src/services/DeviceService';

const doNothing = () => undefined;

/** The preview has no haptics, wake lock or splash screen. */
export const browserDeviceService: DeviceService = {
  playHaptic: doNothing,
  keepScreenAwake: () => doNothing,
  hideSplashScreen: doNothing,
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
  },
  setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
};
