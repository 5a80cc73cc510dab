import type { Services } from '../src/services/Services';
import { MAX_BACKUP_BYTE_COUNT } from '../src/storage/backup/backupFormat';
import { FORMAT_VERSION, isGameKey, PROFILE_KEY } from '../src/storage/keys';
import { LAUNCH_GAME_COUNT } from '../src/storage/readLaunchData';

/** Returns the services that the fault replaces. */
type Fault = (services: Services) => Partial<Services>;

/** Replaces an asynchronous call. */
type FaultyCall = () => Promise<never>;

function throwFault(): never {
  throw new Error('Injected fault');
}

const rejectCall: FaultyCall = () => Promise.resolve().then(throwFault);
const suspendCall: FaultyCall = () => new Promise(() => undefined);

function createWriteFault(setItem: FaultyCall): Fault {
  return ({ storage }) => ({ storage: { ...storage, setItem } });
}

function createFontFault(readFontBytes: FaultyCall): Fault {
  return ({ fonts }) => ({ fonts: { ...fonts, readFontBytes } });
}

function createPickedFileFault(changes: { readText: FaultyCall } | { byteCount: number }): Fault {
  return ({ files }) => ({
    files: { ...files, pickFile: () => files.pickFile().then((file) => file && { ...file, ...changes }) },
  });
}

/** Affects every read of a game after those that the launch needs. */
function createHistoryFault(call: FaultyCall): Fault {
  return ({ storage }) => {
    let readGameCount = 0;
    function getItems(keys: readonly string[]) {
      readGameCount += keys.filter(isGameKey).length;
      return readGameCount > LAUNCH_GAME_COUNT ? call() : storage.getItems(keys);
    }
    return { storage: { ...storage, getItems } };
  };
}

/** The value at the first key that satisfies `isTarget` reads as invalid JSON. The stored value stays intact. */
function createUnreadableValueFault(isTarget: (key: string) => boolean): Fault {
  return ({ storage }) => {
    async function getItems(keys: readonly string[]) {
      const targetKey = (await storage.getAllKeys()).find(isTarget);
      return (await storage.getItems(keys)).map((value, index) => (keys[index] === targetKey ? '{' : value));
    }
    return { storage: { ...storage, getItems } };
  };
}

/** Each fault puts the preview in a loading or error state that working services never reach or stay in. */
export const FAULTS = {
  readFails: ({ storage }) => ({ storage: { ...storage, getAllKeys: rejectCall } }),
  newerFormat: ({ storage }) => ({
    storage: { ...storage, getAllKeys: () => Promise.resolve([`v${FORMAT_VERSION + 1}/profile`]) },
  }),
  unreadableProfile: createUnreadableValueFault((key) => key === PROFILE_KEY),
  unreadableGame: createUnreadableValueFault(isGameKey),
  historyFails: createHistoryFault(rejectCall),
  historyHangs: createHistoryFault(suspendCall),
  writeFails: createWriteFault(rejectCall),
  writeHangs: createWriteFault(suspendCall),
  fontReadFails: createFontFault(rejectCall),
  fontReadHangs: createFontFault(suspendCall),
  fileReadFails: createPickedFileFault({ readText: rejectCall }),
  fileTooLarge: createPickedFileFault({ byteCount: MAX_BACKUP_BYTE_COUNT + 1 }),
  shareFails: ({ files }) => ({ files: { ...files, shareFile: rejectCall } }),
  /** Throws in an effect of the live scoreboard. */
  crash: ({ device }) => ({ device: { ...device, keepScreenAwake: throwFault } }),
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;
