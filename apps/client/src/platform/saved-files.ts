import { Directory, Paths } from 'expo-file-system';

/** Files kept for the signed-in person go in this folder, and nowhere else. */
export function savedFilesFolder(): Directory {
  return new Directory(Paths.document, 'saved');
}

export async function wipeSavedFiles(): Promise<void> {
  const folder = savedFilesFolder();
  if (folder.exists) folder.delete();
}
