import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { folderIn } from '../files/folder';
import { newId } from '../ids';
import type { PickDocument } from './types';

export const pickDocument: PickDocument = async () => {
  // iOS hands over a copy in any case, and a second one would be left behind.
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' })).assets ?? [];
  if (!picked) return undefined;
  // The picker's own folder outlasts a sign-out.
  const file = new File(folderIn(Paths.cache), `picked.${newId()}`);
  await new File(picked.uri).move(file);
  return { name: picked.name, file: file as Blob };
};
