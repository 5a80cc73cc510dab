export type FileType = 'png' | 'json' | 'csv';

export interface OutgoingFile {
  /** File name with its extension. */
  name: string;
  type: FileType;
  /** Written in order, so a large file is never one string. Strings are encoded as UTF-8. */
  chunks: readonly (string | Uint8Array)[];
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8, without a byte order mark. */
  readText: () => Promise<string>;
}

/** Exchanges files with other apps. Every method rejects on failure. */
export interface FileService {
  /** Opens the system share sheet. Cancelling the sheet resolves like success. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Opens the system file picker for any file type. Resolves to null when cancelled. */
  pickFile: () => Promise<PickedFile | null>;
}
