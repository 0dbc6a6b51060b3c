import { Directory } from 'expo-file-system';

/** Where a phone keeps an account's files. Signing out empties it. */
export function folderIn(parent: Directory): Directory {
  const directory = new Directory(parent, 'photos');
  directory.create({ idempotent: true });
  return directory;
}
