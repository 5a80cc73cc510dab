import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../src/App';
import { seedStorage, type StoredData } from './builders';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

/** Renders the real `App` on what `services.storage` holds, and waits until it leaves the splash screen. */
export async function launchApp(services: FakeServices): Promise<void> {
  // Animation frames update React outside `act`, so the device has Reduce Motion on.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
}

/** Launches on `storedData`, or as a fresh install without it. */
export async function renderApp(
  storedData?: StoredData,
  services = createFakeServices(),
): Promise<FakeServices> {
  if (storedData) seedStorage(services.storage, storedData);
  await launchApp(services);
  return services;
}

/** Terminates the app and launches it again on the same storage. */
export async function relaunchApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await launchApp(services);
}
