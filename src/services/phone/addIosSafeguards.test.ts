import { addIosSafeguards } from './addIosSafeguards';

/** Models RNCAsyncStorage.mm. In a manifest, null marks a value that has its own file. */
function createNativeStorage(disk) {
  const manifest = new Map(disk.manifest);

  function saveManifest() {
    if (disk.isManifestWriteFailing) throw new Error('Failed to write manifest file.');
    disk.manifest = new Map(manifest);
  }

  function readValue(key) {
    if (manifest.get(key) !== null) return manifest.get(key) ?? null;
    if (!disk.isFileReadFailing) return disk.files.get(key) ?? null;
    manifest.delete(key);
    throw Object.assign(new Error('Failed to read storage file.'), { key });
  }

  return {
    getAllKeys: async () => [...manifest.keys()],
    getItems: async (keys) => keys.map(readValue),
    async setItem(key, value) {
      if (value.length <= 1024) {
        disk.files.delete(key);
        manifest.set(key, value);
        return saveManifest();
      }
      if (disk.isFileWriteFailing) throw new Error('Failed to write value.');
      disk.files.set(key, value);
      if (manifest.get(key) === null) return;
      manifest.set(key, null);
      saveManifest();
    },
    async removeItems(keys) {
      for (const key of keys) disk.files.delete(key);
      if (keys.filter((key) => manifest.delete(key)).length > 0) saveManifest();
    },
  };
}

const LONG_VALUE = JSON.stringify('x'.repeat(2000));

let disk;
let storage;

const launchStorage = () => addIosSafeguards(createNativeStorage(disk));

async function readAfterRestart(key) {
  const [value] = await launchStorage().getItems([key]);
  return JSON.parse(value);
}

async function runWithFault(faultName, operation) {
  disk[faultName] = true;
  await expect(operation()).rejects.toThrow('Failed to');
  disk[faultName] = false;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  disk = { manifest: new Map(), files: new Map() };
  storage = launchStorage();
});

test('stores a value that shrinks without depending on the manifest', async () => {
  await storage.setItem('game', LONG_VALUE);
  disk.isManifestWriteFailing = true;

  await storage.setItem('game', '1');

  expect(await readAfterRestart('game')).toBe(1);
});

test('persists a new key that is retried after a failed manifest write', async () => {
  await runWithFault('isManifestWriteFailing', () => storage.setItem('game', '1'));

  await storage.setItem('game', '2');

  expect(await readAfterRestart('game')).toBe(2);
});

test('does not persist a failed new key with a later write', async () => {
  await runWithFault('isManifestWriteFailing', () => storage.setItem('failedGame', '1'));

  await storage.setItem('game', '2');

  expect(await launchStorage().getAllKeys()).toEqual(['game']);
});

test('persists a removed key that is added again after a failed manifest write', async () => {
  await storage.setItem('draft', '1');
  await storage.removeItems(['draft']);
  await runWithFault('isManifestWriteFailing', () => storage.setItem('draft', '2'));

  await storage.setItem('draft', '3');

  expect(await readAfterRestart('draft')).toBe(3);
});

test("keeps an earlier launch's value after a failed write", async () => {
  await storage.setItem('game', '1');
  storage = launchStorage();

  await runWithFault('isFileWriteFailing', () => storage.setItem('game', '2'));

  expect(await readAfterRestart('game')).toBe(1);
});

test('keeps the previous value after a failed write', async () => {
  await storage.setItem('game', '1');

  await runWithFault('isFileWriteFailing', () => storage.setItem('game', '2'));

  expect(await readAfterRestart('game')).toBe(1);
});

describe('after a failed read', () => {
  beforeEach(async () => {
    await storage.setItem('profile', '1');
    await runWithFault('isFileReadFailing', () => storage.getItems(['profile']));
  });

  test('does not report the value as missing', async () => {
    await expect(storage.getItems(['profile'])).rejects.toThrow('Value is unreadable: key=profile');
  });

  test('still lists the key', async () => {
    expect(await storage.getAllKeys()).toEqual(['profile']);
  });

  test('reads the key again once it is written', async () => {
    await storage.setItem('profile', '2');

    expect((await storage.getItems(['profile'])).map(JSON.parse)).toEqual([2]);
  });

  test('allows removing the key', async () => {
    await storage.removeItems(['profile']);

    expect(await storage.getItems(['profile'])).toEqual([null]);
  });
});
