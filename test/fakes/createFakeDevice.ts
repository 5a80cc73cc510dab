import type { DeviceService, HapticKind } from '../../src/services/DeviceService';

export interface FakeDevice extends DeviceService {
  haptics: HapticKind[];
  colorScheme: 'system' | 'light' | 'dark';
  backgroundColor: string | null;
  isSplashScreenVisible: boolean;
  isScreenKeptAwake: boolean;
}

export function createFakeDevice(): FakeDevice {
  const wakeLocks = new Set<symbol>();
  const device: FakeDevice = {
    haptics: [],
    colorScheme: 'system',
    backgroundColor: null,
    isSplashScreenVisible: true,

    get isScreenKeptAwake() {
      return wakeLocks.size > 0;
    },

    playHaptic(kind) {
      device.haptics.push(kind);
    },

    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },

    setColorScheme(colorScheme) {
      device.colorScheme = colorScheme;
    },

    setBackgroundColor(color) {
      device.backgroundColor = color;
    },

    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
  };
  return device;
}
