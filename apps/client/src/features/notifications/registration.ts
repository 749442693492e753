import { request } from '#/api/client';
import { push } from '#/platform/push';
import { deviceStore } from '#/platform/storage';

const readServerKey = async (): Promise<string | null> => (await request('GET /web-push/key')).key;

async function release(token: string): Promise<void> {
  await request('POST /devices/release', { body: { token } });
}

/** Tells the server whether this device is hers. With permission withdrawn, it is given up. */
export async function updateRegistration(): Promise<void> {
  const earlier = await deviceStore.get<string>('push-token');
  const address = (await push.permission()) === 'granted' ? await push.address(readServerKey) : null;
  if (earlier && earlier !== address?.token) await release(earlier);
  if (!address) return deviceStore.remove('push-token');
  await deviceStore.set('push-token', address.token);
  await request('POST /me/devices', { body: address });
}
