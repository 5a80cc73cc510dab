import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone/createPhoneServices';
import { createFailureLogger } from './src/services/phone/logFailure';
import { createPurchaseService } from './src/services/phone/purchases/createPurchaseService';

// App hides the splash screen once its fonts and theme are loaded.
preventAutoHideAsync().catch(createFailureLogger('preventAutoHideAsync'));

const services = { ...createPhoneServices(), purchases: createPurchaseService() };

registerRootComponent(() => createElement(App, { services }));
