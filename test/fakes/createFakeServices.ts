import type { Services } from '../../src/services/Services';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeDialogs, type FakeDialogs } from './createFakeDialogs';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeFonts } from './createFakeFonts';
import { createFakePurchases, type FakePurchases } from './createFakePurchases';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';

const INITIAL_TIME = '2026-03-14T12:00:00.000Z';

export interface FakeServices extends Services {
  storage: FakeStorage;
  purchases: FakePurchases;
  dialogs: FakeDialogs;
  files: FakeFiles;
  device: FakeDevice;
  loggedFailures: { operationName: string; error: unknown }[];
  /** The clock stands still at `INITIAL_TIME` until it is set. */
  setCurrentTime: (timestamp: string) => void;
  /** `getRandomNumber` returns 0 until it is set. */
  setRandomNumber: (randomNumber: number) => void;
}

/** Shared by all instances, so a relaunch with new services over the same storage repeats no ID. */
let idCount = 0;

function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  let currentTime = INITIAL_TIME;
  let currentRandomNumber = 0;
  const loggedFailures: FakeServices['loggedFailures'] = [];

  return {
    storage: createFakeStorage(),
    purchases: createFakePurchases(),
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    fonts: createFakeFonts(),
    device: createFakeDevice(),
    loggedFailures,
    logFailure: (operationName, error) => {
      loggedFailures.push({ operationName, error });
    },
    createId,
    getCurrentTime: () => new Date(currentTime),
    getRandomNumber: () => currentRandomNumber,
    setCurrentTime(timestamp) {
      currentTime = timestamp;
    },
    setRandomNumber(randomNumber) {
      currentRandomNumber = randomNumber;
    },
    ...overrides,
  };
}
