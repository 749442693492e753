import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiFailure } from '#/api/failure';
import { useRead } from '#/api/hooks';
import { useMe } from '#/api/me';
import { type PushPermission, push } from '#/platform/push';
import { toast } from '#/platform/toast';
import { updateRegistration } from './registration';

/** It is read again whenever the app comes to the front, as it does on the way back from Settings. */
export const permissionQuery = queryOptions({
  queryKey: ['push permission'],
  queryFn: push.permission,
  refetchInterval: false,
});

export function useDevicePermission(): PushPermission | undefined {
  return useQuery(permissionQuery).data;
}

/** Some browsers give permission and then cannot subscribe, so nothing is promised until the server has it. */
async function subscribeBrowser(): Promise<void> {
  try {
    await updateRegistration();
  } catch (error) {
    await push.forget();
    if (error instanceof ApiFailure) throw error;
    const detail = "This browser couldn't turn on notifications. They still show up in the app.";
    throw new ApiFailure({ status: 0, detail });
  }
  toast('Notifications are on');
}

interface PushChoice {
  /** `unsupported` too where the server sends no pushes to browsers. */
  permission: PushPermission | undefined;
  /** Call it straight from a tap. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
}

export function usePushPermission(): PushChoice {
  const { id } = useMe();
  const queryClient = useQueryClient();
  const permission = useDevicePermission();
  const isBrowser = push.device === 'browser';
  const server = useRead(
    'GET /web-push/key',
    {},
    {
      enabled: isBrowser && permission !== undefined && permission !== 'unsupported',
      refetchInterval: false,
    },
  );
  const reread = (): Promise<void> => queryClient.invalidateQueries(permissionQuery);

  async function turnOn(): Promise<void> {
    await push.askPermission(id);
    if (isBrowser && (await push.permission()) === 'granted') await subscribeBrowser();
  }
  return {
    permission: isBrowser && !server.data?.key ? 'unsupported' : permission,
    turnOn: () => turnOn().finally(reread),
    turnOff: () => push.forget().finally(reread),
  };
}
