import type { FileToSave } from './save-file';

export async function saveFile({ name, mediaType, content }: FileToSave): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
