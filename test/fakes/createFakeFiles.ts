import type { FileService, OutgoingFile, PickedFile } from '../../src/services/FileService';

export interface FakeFiles extends FileService {
  sharedFiles: OutgoingFile[];
  /** Scripts the picker: a file, null for a cancelled picker (the default), or an error to reject with. */
  setPickedFile: (file: PickedFile | Error | null) => void;
  failNextShare: () => void;
}

export function getFileBytes(file: OutgoingFile): Buffer {
  return Buffer.concat(file.chunks.map((chunk) => Buffer.from(chunk)));
}

/** Keeps a byte order mark. */
export function getFileText(file: OutgoingFile): string {
  return getFileBytes(file).toString();
}

export function createPickedFile(content: string | Uint8Array, name = 'backup.json'): PickedFile {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readText: async () => bytes.toString().replace(/^\uFEFF/, '') };
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: OutgoingFile[] = [];
  let pickedFile: PickedFile | Error | null = null;
  let failsNextShare = false;

  return {
    sharedFiles,

    async shareFile(file) {
      if (failsNextShare) {
        failsNextShare = false;
        throw new Error(`Scripted share failure: name=${file.name}`);
      }
      sharedFiles.push(file);
    },

    async pickFile() {
      if (pickedFile instanceof Error) throw pickedFile;
      return pickedFile;
    },

    setPickedFile(file) {
      pickedFile = file;
    },

    failNextShare() {
      failsNextShare = true;
    },
  };
}
