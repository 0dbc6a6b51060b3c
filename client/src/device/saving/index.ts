import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { folderIn } from '../files/folder';
import type { Saving } from './types';

export const saving: Saving = {
  saveFile: (_name, uri) => shareAsync(uri),
  async saveDownload(name, url, headers) {
    const file = await File.downloadFileAsync(url, new File(folderIn(Paths.cache), name), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
  async saveBytes(name, bytes, mimeType) {
    const file = new File(folderIn(Paths.cache), name);
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
  },
};
