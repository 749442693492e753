import { savedFilesCache } from '@finlit/shared/browser/service-worker';

export async function wipeSavedFiles(): Promise<void> {
  // Browsers offer caches only to secure pages.
  await globalThis.caches?.delete(savedFilesCache);
}

/** A browser keeps nothing here but her PDFs. */
export async function tidySavedFiles(): Promise<void> {}
