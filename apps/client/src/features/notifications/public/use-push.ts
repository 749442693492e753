import { type TargetType, targetPath, targetTypes } from '@finlit/shared/notifications/targets';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { request } from '#/api/client';
import { useOffline } from '#/api/connection';
import { push } from '#/platform/push';
import { deviceStore } from '#/platform/storage';
import { usePushPermission } from '../use-push-permission';

/** With permission withdrawn, the device is given up, so that her notifications go by email again. */
async function updateRegistration(): Promise<void> {
  if ((await push.permission()) === 'granted') {
    const token = await push.token();
    await deviceStore.set('push-token', token);
    await request('POST /me/devices', { body: { token } });
    return;
  }
  const token = await deviceStore.get<string>('push-token');
  if (!token) return;
  await request('POST /devices/release', { body: { token } });
  await deviceStore.remove('push-token');
}

// The app works without push, and tries again at the next launch or connection.
const tryToRegister = (): void => void updateRegistration().catch(() => {});

/** For the signed-in shell: keeps this device registered as hers, and opens what she taps. */
export function usePush(): void {
  const queryClient = useQueryClient();
  const { permission } = usePushPermission();
  const isOffline = useOffline();

  useEffect(() => {
    if (permission && !isOffline) tryToRegister();
  }, [permission, isOffline]);

  useEffect(() => {
    const refresh = (): void => void queryClient.invalidateQueries();
    return push.listen({
      onArrival: refresh,
      onNewToken: tryToRegister,
      onTap({ targetType, targetId, notificationId }) {
        // A newer server may name a kind of item that this build lacks.
        const isKnown = targetTypes.includes(targetType as TargetType);
        router.push(isKnown ? targetPath(targetType as TargetType, String(targetId)) : '/notifications');
        if (typeof notificationId === 'string')
          request('POST /me/notifications/read', { body: { ids: [notificationId] } }).then(refresh, () => {});
      },
    });
  }, [queryClient]);
}
