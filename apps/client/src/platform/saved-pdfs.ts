import { File } from 'expo-file-system';
import { openPdfFolder } from './saved-files';

/** A file's address on a phone, and its bytes on the web. */
export type PdfSource = string | Uint8Array<ArrayBuffer>;

/** Get it before a download starts. If saved files are wiped meanwhile, `save` keeps nothing. */
export interface SavedPdf {
  exists(): Promise<boolean>;
  find(): Promise<PdfSource | null>;
  save(bytes: Uint8Array<ArrayBuffer>): Promise<PdfSource>;
  forget(): Promise<void>;
}

export async function savedPdf(name: string): Promise<SavedPdf> {
  const folder = openPdfFolder();
  const file = new File(folder, `${name}.pdf`);
  return {
    exists: async () => file.exists,
    find: async () => (file.exists ? file.uri : null),
    async save(bytes) {
      if (!folder.exists) throw new Error('Saved files were wiped during the download');
      file.create({ overwrite: true });
      await file.write(bytes);
      return file.uri;
    },
    async forget() {
      if (file.exists) file.delete();
    },
  };
}
