import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back action with `onBack` while `isEnabled` is true. */
export function useAndroidBackHandler(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
