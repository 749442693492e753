/** Files kept for the signed-in person go in this cache, and nowhere else. */
export const savedFilesCache = 'saved-files';

export async function wipeSavedFiles(): Promise<void> {
  // Browsers offer caches only to secure pages.
  await globalThis.caches?.delete(savedFilesCache);
}
