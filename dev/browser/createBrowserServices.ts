import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAssetId from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { createPhoneServices } from '../../src/services/phone/createPhoneServices';
import type { Services } from '../../src/services/Services';
import { createFakePurchaseService } from '../createFakePurchaseService';
import { browserDeviceService } from './browserDeviceService';
import { browserDialogService } from './browserDialogService';
import { browserFileService } from './browserFileService';
import { browserFontService } from './browserFontService';

/** Resolves once Skia is loaded. */
export async function createBrowserServices(): Promise<Services> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAssetId).uri });
  return {
    ...createPhoneServices(),
    purchases: createFakePurchaseService('purchased'),
    device: browserDeviceService,
    dialogs: browserDialogService,
    files: browserFileService,
    fonts: browserFontService,
  };
}
