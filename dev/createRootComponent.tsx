import type { ComponentType } from 'react';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';

export function createRootComponent(services: Services): ComponentType {
  return function RootComponent() {
    return <App services={services} />;
  };
}
