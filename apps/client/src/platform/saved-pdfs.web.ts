import { savedFilesCache } from '@finlit/shared/browser/service-worker';
import type { SavedPdf } from './saved-pdfs';

/** A saved PDF is no use offline without pdf.js, which the service worker keeps only when asked. */
function keepReader(): void {
  void navigator.serviceWorker?.ready.then(({ active }) => active?.postMessage('keep-pdf-reader'));
}

export async function savedPdf(name: string): Promise<SavedPdf> {
  // A cache that is deleted while it is held open is cut loose, so a late write lands nowhere.
  const cache = await globalThis.caches?.open(savedFilesCache).catch(() => undefined);
  keepReader();
  const address = `/saved/${name}.pdf`;
  return {
    exists: async () => (await cache?.match(address)) !== undefined,
    async find() {
      const saved = await cache?.match(address);
      return saved ? new Uint8Array(await saved.arrayBuffer()) : null;
    },
    async save(bytes) {
      // With a full disk she can still read it now.
      await cache?.put(address, new Response(bytes)).catch(() => {});
      return bytes;
    },
    async forget() {
      await cache?.delete(address);
    },
  };
}
