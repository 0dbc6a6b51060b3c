import { getDocumentAsync } from 'expo-document-picker';
import type { PickDocument } from './types';

export const pickDocument: PickDocument = async () => {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return picked?.file && { name: picked.name, file: picked.file };
};
