import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { Services } from '../src/services/Services';

async function createServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  }
  const { createDevelopmentServices } = await import('./createDevelopmentServices');
  return createDevelopmentServices();
}

async function loadRootComponent() {
  const services = await createServices();
  // In a browser, Skia must be loaded before the app imports it.
  const { createRootComponent } = await import('./createRootComponent');
  return { default: createRootComponent(services) };
}

registerRootComponent(lazy(loadRootComponent));
