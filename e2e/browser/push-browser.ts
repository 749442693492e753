// Chromium would subscribe at Google, so `pushManager` is answered by the stand-in. The service worker, the
// permission and the notifications are Chromium's own.
import type { Client } from '../../apps/server/src/testing/client';
import type { WebPushStandIn } from '../../apps/server/src/testing/stand-ins/web-push';
import type { Stage } from './stage';

function replacePushManager(): void {
  const wrap = (held) =>
    held && {
      endpoint: held.token,
      options: { applicationServerKey: Uint8Array.from(held.serverKey).buffer },
      toJSON: () => ({ keys: held.keys }),
      unsubscribe: () => window.pushStandIn('unsubscribe'),
    };
  PushManager.prototype.getSubscription = async () => wrap(await window.pushStandIn('get'));
  PushManager.prototype.subscribe = async ({ applicationServerKey }) =>
    wrap(await window.pushStandIn('subscribe', [...applicationServerKey]));

  const requestPermission = Notification.requestPermission;
  Notification.requestPermission = async () => {
    await window.pushStandIn('ask', window.event?.type);
    return requestPermission();
  };
}

/** A browser that says yes when the page asks for notifications, with its service worker running. */
export async function openPushBrowser(stage: Stage, hosts: WebPushStandIn, person: Client) {
  const app = await stage.device(person, { serviceWorkers: 'allow' });
  const context = app.page.context();
  const state = {
    subscription: null,
    /** For each time that the page asked for permission, the event that it was handling. */
    askedDuring: [],
    /** The push service that it subscribes at, or null for a browser that cannot. */
    host: 'fcm.googleapis.com',
  };
  const actions = {
    get: () => state.subscription,
    subscribe(serverKey) {
      if (!state.host) throw new Error('Registration failed - push service error');
      const key = Buffer.from(serverKey).toString('base64url');
      state.subscription ??= { serverKey, ...hosts.subscribe(key, state.host) };
      return state.subscription;
    },
    unsubscribe() {
      state.subscription = null;
    },
    async ask(eventType) {
      state.askedDuring.push(eventType);
      await context.grantPermissions(['notifications']);
    },
  };
  await context.exposeFunction('pushStandIn', (action, value) => actions[action](value));
  await context.addInitScript(replacePushManager);

  const devTools = await context.newCDPSession(app.page);
  const registrationId = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  const workerStarted = context.waitForEvent('serviceworker');
  await app.open('/');
  const worker = await workerStarted;
  await app.page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  return {
    app,
    state,
    /** Hands the worker what the stand-in decrypted, and waits until it has dealt with it. */
    async deliver({ content }: WebPushStandIn['pushed'][number]): Promise<void> {
      await worker.evaluate(() => {
        self.pushHandled = new Promise((resolve) => {
          PushEvent.prototype.waitUntil = function (work) {
            ExtendableEvent.prototype.waitUntil.call(this, work);
            resolve(work);
          };
        });
      });
      await devTools.send('ServiceWorker.deliverPushMessage', {
        origin: stage.server.url,
        registrationId: await registrationId,
        data: JSON.stringify(content),
      });
      await worker.evaluate(() => self.pushHandled);
    },
    shown: (): Promise<{ title: string; body: string }[]> =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title, body }) => ({ title, body })),
      ),
    /**
     * No protocol can press a notification, and only a real press may open or focus a window. So this sends the
     * event by hand, and gives what the worker asked for.
     */
    tap: (): Promise<{ opened?: string; focused?: string }> =>
      worker.evaluate(async () => {
        const asked = {};
        self.clients.openWindow = async (address) => Object.assign(asked, { opened: String(address) });
        WindowClient.prototype.focus = async function () {
          asked.focused = this.url;
        };
        const [notification] = await self.registration.getNotifications();
        await new Promise((waitUntil) =>
          self.dispatchEvent(
            Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil }),
          ),
        );
        return asked;
      }),
  };
}
