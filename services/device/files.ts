import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from './device';

export const fileCache: Device['fileCache'] = {
  getItem: async (fileName) => {
    const file = new File(Paths.cache, fileName);
    return file.exists ? file.text() : null;
  },
  setItem: async (fileName, contents) => new File(Paths.cache, fileName).write(contents),
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export async function shareCsv(fileName: string, contents: string): Promise<void> {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(contents);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function deleteSharedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
