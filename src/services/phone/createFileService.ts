import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService, FileType } from '../FileService';

const SHARING_OPTIONS: Record<FileType, { mimeType: string; UTI: string }> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export function createFileService(): FileService {
  return {
    async shareFile({ name, type, chunks }) {
      const directory = new Directory(Paths.cache, 'shared');
      directory.create({ overwrite: true });
      const file = new File(directory, name);
      file.create();
      for (const chunk of chunks) await file.write(chunk, { append: true });
      await shareAsync(file.uri, SHARING_OPTIONS[type]);
    },
    async pickFile() {
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      if (file === null) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readText: async () => new TextDecoder().decode(await file.bytes()),
      };
    },
  };
}
