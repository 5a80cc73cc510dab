import { randomUUID } from 'expo-crypto';
import type { Services } from '../Services';
import { alertDialogService } from './alertDialogService';
import { createStorage } from './createStorage';
import { createDeviceService } from './createDeviceService';
import { createFileService } from './createFileService';
import { bundledFontService } from './bundledFontService';
import { logFailure } from './logFailure';

/** Creates every service except purchases, whose native module Expo Go lacks. */
export function createPhoneServices(): Omit<Services, 'purchases'> {
  return {
    storage: createStorage(),
    dialogs: alertDialogService,
    files: createFileService(),
    fonts: bundledFontService,
    device: createDeviceService(),
    logFailure,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    getRandomNumber: Math.random,
  };
}
