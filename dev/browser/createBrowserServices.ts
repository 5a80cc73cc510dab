import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAssetId from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import type { Services } from '../../src/services/Services';
import { createDevelopmentServices } from '../createDevelopmentServices';
import { browserDeviceService } from './browserDeviceService';
import { browserDialogService } from './browserDialogService';
import { browserFileService } from './browserFileService';
import { browserFontService } from './browserFontService';
import './phoneDefaults.css';
import './sheet.css';

/** Resolves once Skia is loaded. */
export async function createBrowserServices(): Promise<Services> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAssetId).uri });
  const queryParameters = Object.fromEntries(new URLSearchParams(location.search));
  return createDevelopmentServices(queryParameters, {
    device: browserDeviceService,
    dialogs: browserDialogService,
    files: browserFileService,
    fonts: browserFontService,
  });
}
