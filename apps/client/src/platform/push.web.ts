import {
  type PushNews,
  pushOwnerAddress,
  savedFilesCache,
  tappedParameter,
} from '@finlit/shared/browser/service-worker';
import type { Push } from './push';

// Browsers offer service workers only to secure pages.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** Until its worker is running, a browser cannot subscribe. */
async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = 'PushManager' in window ? await workers?.getRegistration() : undefined;
  return registration?.active ? registration : undefined;
}

async function hasOwner(): Promise<boolean> {
  return Boolean(await globalThis.caches?.match(pushOwnerAddress, { cacheName: savedFilesCache }));
}

async function unsubscribe(): Promise<void> {
  await (await (await findRegistration())?.pushManager.getSubscription())?.unsubscribe();
}

function toBytes(base64Url: string): Uint8Array<ArrayBuffer> {
  const base64 = base64Url.replace(/-/g, '+').replace(/_/g, '/');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export const push: Push = {
  device: 'browser',
  async permission() {
    // Only iPhones and iPads both have `standalone` and keep push from a page until it is on the Home Screen.
    if (!('PushManager' in window))
      return 'standalone' in navigator && !navigator.standalone ? 'needs-home-screen' : 'unsupported';
    if (!(await findRegistration())) return 'unsupported';
    if (Notification.permission === 'denied') return 'blocked';
    // The browser's permission outlasts a sign-in, and the last person's yes is not this one's.
    return Notification.permission === 'granted' && (await hasOwner()) ? 'granted' : 'unasked';
  },
  async askPermission(userId) {
    // Safari asks only if nothing was awaited since the tap. A cache that a sign-out wipes meanwhile takes no late write.
    const [answer, cache] = await Promise.all([
      Notification.requestPermission(),
      caches.open(savedFilesCache),
    ]);
    if (answer !== 'granted') return;
    await unsubscribe();
    await cache.put(pushOwnerAddress, new Response(userId));
  },
  openSettings: null,
  async address(readServerKey) {
    const [registration, key] = await Promise.all([findRegistration(), readServerKey()]);
    if (!registration || !key) throw new Error('Web Push is off');
    const { pushManager } = registration;
    const applicationServerKey = toBytes(key);
    const earlierKey = (await pushManager.getSubscription())?.options.applicationServerKey;
    // The server's key changes if it is restored from a backup that had none.
    if (earlierKey && String(new Uint8Array(earlierKey)) !== String(applicationServerKey))
      await unsubscribe();
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
    return { token: subscription.endpoint, keys: { p256dh, auth } };
  },
  listen({ onTap, onOpened, onArrival, onChange }) {
    function hear({ data: news, ports }: MessageEvent<PushNews>): void {
      if (news.push === 'roll-call') ports[0]?.postMessage(null);
      if (news.push === 'arrived') onArrival();
      if (news.push === 'tapped') onTap(news.data);
    }
    const tapped = new URLSearchParams(location.search).get(tappedParameter);
    if (tapped) onOpened(tapped);
    const listening = new AbortController();
    workers?.addEventListener('message', hear, { signal: listening.signal });
    workers?.addEventListener('controllerchange', onChange, { signal: listening.signal });
    return () => listening.abort();
  },
  async forget() {
    if (await hasOwner()) await (await caches.open(savedFilesCache)).delete(pushOwnerAddress);
    for (const shown of (await (await findRegistration())?.getNotifications()) ?? []) shown.close();
    await unsubscribe();
  },
};
