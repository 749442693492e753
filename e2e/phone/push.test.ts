import { waitFor } from '@testing-library/react-native';
import { signIn } from '../driver';
import { becomeFirstStaff } from '../journeys/steps';
import { forkServer } from '../remote-backstage';
import { createPhoneDriver, quitApp } from './phone-driver';

test('push is asked for, registered, opened from a cold start, and given up after an offline sign-out', async () => {
  const { url, backstage, stop } = await forkServer();
  process.env.EXPO_PUBLIC_API_URL = url;
  const realFetch = globalThis.fetch;
  const changes: string[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (address, init) => {
    const response = await realFetch(address, init);
    if (response.ok && init.method !== 'GET') changes.push(String(address).split('/api/v1')[1]);
    return response;
  });
  const expectChanges = (...paths: string[]) =>
    waitFor(() => expect([...new Set(changes)]).toEqual(paths), { timeout: 30_000 });

  try {
    const app = createPhoneDriver();
    await becomeFirstStaff({ backstage, device: async () => app });
    await app.open('/');
    await app.see('Never miss a session');
    expect(changes.splice(0)).not.toContain('/me/devices');
    await app.press('Turn on notifications');
    await expectChanges('/me/devices');

    app.hardware.tapped = { targetType: 'profile', targetId: 'me', notificationId: 'n1' };
    await app.open('/');
    await app.see('Sign out');
    await expectChanges('/me/devices', '/me/notifications/read');

    await app.setOffline(true);
    await app.press('Sign out');
    await app.see('Sign in or join');
    changes.length = 0;
    await app.setOffline(false);
    await signIn(app, backstage, 'dana@example.org');
    await expectChanges('/devices/release', '/auth/session', '/auth/code', '/me/devices');

    app.hardware.notificationPermission = 'denied';
    changes.length = 0;
    await app.open('/profile');
    await app.see('Open settings');
    await expectChanges('/devices/release');
  } finally {
    await quitApp();
    await stop();
  }
});
