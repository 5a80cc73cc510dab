import type { FileService, PickedFile } from '../../src/services/FileService';

function convertToPickedFile(file: File): PickedFile {
  return { name: file.name, byteCount: file.size, readText: () => file.text() };
}

/** Shares a file as a download, and picks one with a file input. */
export const browserFileService: FileService = {
  shareFile({ name, chunks }) {
    const blobParts = chunks.map((chunk) => (typeof chunk === 'string' ? chunk : new Uint8Array(chunk)));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(blobParts));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? convertToPickedFile(file) : null);
      };
      input.click();
    }),
};
