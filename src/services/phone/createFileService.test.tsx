import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileService } from './createFileService';

// expo-file-system's own Jest mock is an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: 'backup.json', type: 'json', chunks: ['{}'] };

const listCachedFileNames = () => new Directory(Paths.cache, 'outgoing').list().map((file) => file.name);

async function scriptPickedFile(bytes) {
  const file = new File(Paths.document, 'picked.txt');
  await file.write(new Uint8Array(bytes));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return file;
}

beforeEach(() => {
  shareAsync.mockReset();
});

describe('shareFile', () => {
  test('writes text and binary chunks in order', async () => {
    await createFileService().shareFile({ ...BACKUP, chunks: ['é', new Uint8Array([0, 255]), 'z'] });

    const bytes = await new File(shareAsync.mock.lastCall[0]).bytes();
    expect([...bytes]).toEqual([0xc3, 0xa9, 0, 255, 0x7a]);
  });

  test.each([
    ['png', 'image/png', 'public.png'],
    ['json', 'application/json', 'public.json'],
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ])('shares a %s file URI with its types', async (type, mimeType, UTI) => {
    await createFileService().shareFile({ ...BACKUP, type });

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
      mimeType,
      UTI,
    });
  });

  test('keeps only the latest file in the cache', async () => {
    await createFileService().shareFile(BACKUP);

    await createFileService().shareFile({ ...BACKUP, name: 'hands.csv' });

    expect(listCachedFileNames()).toEqual(['hands.csv']);
  });

  test('rejects a second file while the share sheet is open', async () => {
    shareAsync.mockReturnValue(new Promise(() => undefined));
    const files = createFileService();
    void files.shareFile(BACKUP);

    await expect(files.shareFile(BACKUP)).rejects.toThrow('Another file is being shared');
  });

  test('shares again after a failure', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    const files = createFileService();
    await expect(files.shareFile(BACKUP)).rejects.toThrow('No activity');

    await expect(files.shareFile(BACKUP)).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  test('resolves to null when cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

    expect(await createFileService().pickFile()).toBeNull();
  });

  test('reports the name and size', async () => {
    await scriptPickedFile([1, 2, 3]);

    expect(await createFileService().pickFile()).toMatchObject({ name: 'picked.txt', byteCount: 3 });
  });

  test('decodes UTF-8 without the byte order mark', async () => {
    await scriptPickedFile([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);

    const pickedFile = await createFileService().pickFile();

    expect(await pickedFile.readText()).toBe('é');
  });

  test('reads the same text twice', async () => {
    await scriptPickedFile([0x7a]);
    const pickedFile = await createFileService().pickFile();
    await pickedFile.readText();

    expect(await pickedFile.readText()).toBe('z');
  });

  test("deletes iOS's temporary copy and keeps Android's original", async () => {
    const file = await scriptPickedFile([0x7a]);

    await (await createFileService().pickFile()).readText();

    expect(file.exists).toBe(Platform.select({ ios: false, android: true }));
  });
});
