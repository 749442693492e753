import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportsFolder } from './saved-files';

export interface FileToSave {
  name: string;
  mediaType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Hands a file to the person: the share sheet on a phone, a download on the web. */
export async function saveFile({ name, mediaType, content }: FileToSave): Promise<void> {
  const file = new File(exportsFolder(), name.replace(/[^\w. -]/g, '_'));
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType });
}
