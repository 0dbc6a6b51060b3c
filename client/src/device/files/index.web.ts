import { indexedDbStorage } from '../storage/indexedDb';
import type { FileStore, PutFile } from './types';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

function fileStore(database: string): FileStore {
  const blobs = indexedDbStorage(database);
  // Safari's private windows cannot store a Blob, but can store its bytes.
  const put = (name: string, blob: Blob): Promise<void> =>
    blobs.set(name, blob).catch(async () => blobs.set(name, await blob.arrayBuffer()));
  return {
    copyIn: async (name, uri) => put(name, await blobAt(uri)),
    write: (name, bytes) => put(name, new Blob([bytes])),
    async open(name) {
      const stored = await blobs.get<Blob | ArrayBuffer>(name);
      if (!stored) return undefined;
      // The fixed type keeps a picked file from ever opening as a page of this origin.
      const uri = URL.createObjectURL(new Blob([stored], { type: 'image/jpeg' }));
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },
    names: () => blobs.keys(''),
    clear: blobs.clear,
  };
}

export const keptFiles: FileStore = fileStore('classroom-kept-files');
export const cachedFiles: FileStore = fileStore('classroom-cached-files');

// fetch cannot report an upload's progress.
export const putFile: PutFile = async (uri, { url, headers, signal, onProgress }) => {
  const blob = await blobAt(uri);
  if (signal.aborted) throw new Error('The upload was stopped');
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onloadend = () => reject(new Error('The upload got no answer'));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
};
