import { type Directory, File, Paths } from 'expo-file-system';
import { folderIn } from './folder';
import type { FileStore, PutFile } from './types';

function fileStore(parent: () => Directory): FileStore {
  const folder = (): Directory => folderIn(parent());
  return {
    copyIn: (name, uri) => new File(uri).copy(new File(folder(), name)),
    write: async (name, bytes) => new File(folder(), name).write(new Uint8Array(bytes)),
    async open(name) {
      const file = new File(folder(), name);
      return file.exists ? { uri: file.uri, close: () => undefined } : undefined;
    },
    names: async () => Array.from(folder().list(), ({ name }) => name),
    async clear(prefix) {
      for (const file of folder().list()) if (file.name.startsWith(prefix)) file.delete();
    },
  };
}

/** What exists nowhere else yet. The system leaves it alone. */
export const keptFiles: FileStore = fileStore(() => Paths.document);

/** What can be fetched again. It stays out of backups, and the system may remove it. */
export const cachedFiles: FileStore = fileStore(() => Paths.cache);

export const putFile: PutFile = (uri, { url, headers, signal, onProgress }) =>
  new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
