// Keeps the app's own files, so that it opens at once and with no network. It never touches the API:
// people's data is saved by the app, which wipes it at sign-out.
import { openTapped, showPush } from './push';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. `release` also appears in that build's index.html. */
declare const build: { release: string; files: string[]; pdfReader: string[] };

const cachePrefix = 'app-';
const cacheName = cachePrefix + build.release;

/** Where she has saved PDFs, the new release must be able to show them offline too. */
async function pdfReaderFilesInUse(): Promise<string[]> {
  const isInUse = await Promise.all(build.pdfReader.map((file) => caches.match(file, { ignoreVary: true })));
  return build.pdfReader.filter((_, index) => isInUse[index]);
}

async function install(): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.addAll([...build.files, ...(await pdfReaderFilesInUse())]);
  if (!(await savePage(cache))) throw new Error('The server has moved on to another release');
  await self.skipWaiting();
}

/** The page is saved only if it belongs with this release's files. */
async function savePage(cache: Cache): Promise<boolean> {
  const page = await fetch('/', { cache: 'no-cache' });
  const isOurs = page.ok && (await page.clone().text()).includes(build.release);
  if (isOurs) await cache.put('/', page);
  return isOurs;
}

/** The release before stays, for tabs that are still running it. */
async function activate(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name.startsWith(cachePrefix) && name !== cacheName);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function openPage(event: FetchEvent): Promise<Response> {
  const cache = await caches.open(cacheName);
  // Its headers follow the server's settings, which can change without a release.
  event.waitUntil(savePage(cache).catch(() => {}));
  return (await cache.match('/', { ignoreVary: true })) ?? fetch(event.request);
}

async function openFile(request: Request): Promise<Response> {
  const cache = await caches.open(cacheName);
  const saved =
    (await cache.match(request, { ignoreVary: true })) ??
    (request.url.includes('/_expo/') && (await caches.match(request, { ignoreVary: true })));
  if (saved) return saved;
  const response = await fetch(request);
  if (response.status === 200) await cache.put(request, response.clone());
  return response;
}

/** Its fonts and picture decoders too, since only opening a PDF would tell which of them it needs. */
async function keepPdfReader(): Promise<void> {
  await Promise.all(build.pdfReader.map((file) => openFile(new Request(file))));
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('message', (event) => {
  if (event.data === 'keep-pdf-reader') event.waitUntil(keepPdfReader().catch(() => {}));
});
self.addEventListener('push', (event) => event.waitUntil(showPush(event)));
self.addEventListener('notificationclick', (event) => event.waitUntil(openTapped(event)));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || /^\/(api\/|healthz)/.test(pathname))
    return;
  if (/\.\w+$/.test(pathname)) event.respondWith(openFile(request));
  else if (request.mode === 'navigate') event.respondWith(openPage(event));
});
