import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from './navigation/AppRoot';
import { SettingsProvider } from './navigation/SettingsProvider';
import { ErrorBoundary } from './screens/crash/ErrorBoundary';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createAppStore } from './store/createAppStore';
import { StoreContext } from './store/StoreContext';
import { ReducedMotionProvider } from './ui/ReducedMotionContext';

export function App({ services }: { services: Services }) {
  const [store, setStore] = useState(() => createAppStore(services));

  async function restartApp() {
    await store.actions.flushDrafts();
    setStore(createAppStore(services));
  }

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ReducedMotionProvider>
            <SettingsProvider>
              <ErrorBoundary onRestart={restartApp}>
                <AppRoot />
              </ErrorBoundary>
            </SettingsProvider>
          </ReducedMotionProvider>
        </SafeAreaProvider>
      </StoreContext>
    </ServicesContext>
  );
}
