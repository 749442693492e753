import { useQuery } from '@tanstack/react-query';
import { type PushPermission, push } from '#/platform/push';

/** It is read again whenever the app comes to the front, as it does on the way back from Settings. */
export function usePushPermission(): { permission: PushPermission | undefined; ask(): Promise<void> } {
  const { data, refetch } = useQuery({
    queryKey: ['push permission'],
    queryFn: push.permission,
    refetchInterval: false,
  });
  return {
    permission: data,
    async ask() {
      await push.askPermission();
      await refetch();
    },
  };
}
