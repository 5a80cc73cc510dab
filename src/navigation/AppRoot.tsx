import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useI18n } from '../i18n/I18nContext';
import { LaunchFailureScreen } from '../screens/launchFailure/LaunchFailureScreen';
import { useServices } from '../services/ServicesContext';
import { useActions, useAppState } from '../store/StoreContext';
import { RootNavigator } from './RootNavigator';

/** Launches the store and loads the fonts behind the splash screen, then shows the first screen. */
export function AppRoot() {
  const { t } = useI18n();
  const { fonts, device, logFailure } = useServices();
  const actions = useActions();
  const launchStatus = useAppState((state) => state.launchStatus);
  const [areFontsSettled, setAreFontsSettled] = useState(false);
  const isSettled = areFontsSettled && launchStatus !== 'loading';
  const isReady = launchStatus === 'ready';

  const launchApp = useEffectEvent(() => void actions.launch(t('common.defaultGroupName')));
  useEffect(() => launchApp(), []);

  useEffect(() => {
    // After a failure the app runs in the system font.
    void fonts
      .registerFonts()
      .catch((error: unknown) => logFailure('registerFonts', error))
      .finally(() => setAreFontsSettled(true));
  }, [fonts, logFailure]);

  useEffect(() => {
    if (isSettled) device.hideSplashScreen();
  }, [device, isSettled]);

  useEffect(() => (isReady ? actions.subscribeToPurchases() : undefined), [actions, isReady]);

  useEffect(() => {
    // The system may terminate the app in the background without notice.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') void actions.flushDrafts();
    });
    return () => subscription.remove();
  }, [actions]);

  if (!isSettled) return null;
  return isReady ? <RootNavigator /> : <LaunchFailureScreen />;
}
