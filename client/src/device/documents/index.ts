import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickDocument } from './types';

export const pickDocument: PickDocument = async () => {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  return picked && { name: picked.name, file: new File(picked.uri) as Blob };
};
