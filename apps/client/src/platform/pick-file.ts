import { getDocumentAsync } from 'expo-document-picker';

interface PickedFile {
  name: string;
  size: number;
  /** Reading waits until it is needed, so that an oversized file can be refused first. */
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Null if she closes the picker. */
export async function pickFile(mediaTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    size: asset.size ?? 0,
    read: async () => new Uint8Array(await (asset.file ?? (await fetch(asset.uri))).arrayBuffer()),
  };
}
