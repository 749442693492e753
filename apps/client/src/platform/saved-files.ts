import { Directory, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** PDFs kept for offline reading. The system may empty the cache, so they are in Documents. */
const pdfFolder = (): Directory => new Directory(Paths.document, 'saved');

/** A PDF is named for its id. Release 1.0.0 put exports in the same folder, and none of those is. */
const savedPdfName = /^[\w-]+\.pdf$/;

/** Files on their way to the share sheet, which may list minors. No phone backs up its cache. */
export const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** Android's backup is off for the whole app. On iOS, Documents is backed up unless a folder says otherwise. */
function keepOutOfBackups({ uri }: Directory): void {
  if (process.env.EXPO_OS !== 'ios') return;
  // The library puts the scheme back. If this fails she can still read, and the next launch tries again.
  ReactNativeBlobUtil.ios.excludeFromBackupKey(uri.replace('file://', '')).catch(() => {});
}

export function openPdfFolder(): Directory {
  const folder = pdfFolder();
  if (!folder.exists) {
    folder.create({ intermediates: true });
    keepOutOfBackups(folder);
  }
  return folder;
}

function remove(...folders: Directory[]): void {
  for (const folder of folders) if (folder.exists) folder.delete();
}

/** The file picker leaves a copy of each file that she chose, such as a roster. */
const removePassingFiles = (): void => remove(exportsFolder(), new Directory(Paths.cache, 'DocumentPicker'));

/** For each launch: leaves only her PDFs, and those out of backups. */
export async function tidySavedFiles(): Promise<void> {
  removePassingFiles();
  const folder = pdfFolder();
  if (!folder.exists) return;
  keepOutOfBackups(folder);
  for (const file of folder.list()) if (!savedPdfName.test(file.name)) file.delete();
}

export async function wipeSavedFiles(): Promise<void> {
  remove(pdfFolder());
  removePassingFiles();
}
