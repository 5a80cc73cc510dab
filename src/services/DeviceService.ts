export type HapticKind = 'tap' | 'success' | 'error';

/** Hardware and system interface effects. No method throws: the app works without each of them. */
export interface DeviceService {
  playHaptic: (kind: HapticKind) => void;
  /** Prevents the screen from sleeping until the returned function is called. Calls may overlap. */
  keepScreenAwake: () => () => void;
  /** Applies `colorScheme` to native alerts, sheets and the keyboard. */
  setColorScheme: (colorScheme: 'system' | 'light' | 'dark') => void;
  /** Sets the colour of the root view, which is visible during rotation and sheet transitions. */
  setBackgroundColor: (color: string) => void;
  hideSplashScreen: () => void;
}
