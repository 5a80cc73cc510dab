import type { DeviceService } from './DeviceService';
import type { DialogService } from './DialogService';
import type { FileService } from './FileService';
import type { FontService } from './FontService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PurchaseService } from './PurchaseService';

/** Every dependency that differs between the phone, development and tests. An entry point supplies it. */
export interface Services {
  purchases: PurchaseService;
  storage: KeyValueStorage;
  dialogs: DialogService;
  files: FileService;
  fonts: FontService;
  device: DeviceService;
  /** Records the cause of a failure that the user sees only as a general message. */
  logFailure: (operationName: string, error: unknown) => void;
  getCurrentTime: () => Date;
  /** Returns a UUID. */
  createId: () => string;
  /** Returns a number in the range [0, 1). */
  getRandomNumber: () => number;
}
