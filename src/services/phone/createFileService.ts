import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService, FileType, OutgoingFile } from '../FileService';
import { logFailure } from './logFailure';

const SHARING_OPTIONS: Record<FileType, { mimeType: string; UTI: string }> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Replaces the previously shared file, which the receiving app may still read after the share sheet closes. */
async function writeCacheFile({ name, chunks }: OutgoingFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.create();
  // On iOS, `File.write` with `append` raises an Objective-C exception on a full disk; a handle rejects.
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const chunk of chunks) {
      await handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
    }
  } finally {
    handle.close();
  }
  return file;
}

async function openShareSheet(outgoingFile: OutgoingFile): Promise<void> {
  const { uri } = await writeCacheFile(outgoingFile);
  await shareAsync(uri, SHARING_OPTIONS[outgoingFile.type]);
}

function deleteTemporaryCopy(file: File): void {
  try {
    file.delete();
  } catch (error) {
    logFailure('deleteTemporaryCopy', error);
  }
}

async function readPickedFile(file: File): Promise<string> {
  try {
    // Unlike `File.text`, `TextDecoder` removes a byte order mark on both platforms.
    return new TextDecoder().decode(await file.bytes());
  } finally {
    // The iOS picker returns a temporary copy. The Android picker returns the user's own file.
    if (Platform.OS === 'ios') deleteTemporaryCopy(file);
  }
}

export function createFileService(): FileService {
  let isSharing = false;

  return {
    async shareFile(outgoingFile) {
      if (isSharing) throw new Error(`Another file is being shared: name=${outgoingFile.name}`);
      isSharing = true;
      try {
        await openShareSheet(outgoingFile);
      } finally {
        isSharing = false;
      }
    },

    async pickFile() {
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      if (file === null) return null;
      let text: Promise<string> | undefined;
      return { name: file.name, byteCount: file.size, readText: () => (text ??= readPickedFile(file)) };
    },
  };
}
