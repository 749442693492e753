import { Directory, Paths } from 'expo-file-system';

/** Files kept for the signed-in person go in this folder, and nowhere else. */
export function savedFilesFolder(): Directory {
  return new Directory(Paths.document, 'saved');
}

export async function wipeSavedFiles(): Promise<void> {
  // The file picker leaves a copy of each file that she chose, such as a roster.
  for (const folder of [savedFilesFolder(), new Directory(Paths.cache, 'DocumentPicker')])
    if (folder.exists) folder.delete();
}
