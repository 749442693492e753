import type { EmailState } from '@finlit/shared/mail/states';
import { second } from '@finlit/shared/time/units';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConfig } from '#/api/me';

export function useSendsMail(): boolean {
  return useConfig().data?.sendsMail ?? true;
}

/** Most emails leave or are refused within moments, well before the screen's usual refresh. */
export function useLookAgainSoon(isWaiting: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isWaiting) return;
    const timers = [2, 6].map((seconds) =>
      setTimeout(() => queryClient.invalidateQueries(), seconds * second),
    );
    return () => timers.forEach(clearTimeout);
  }, [isWaiting, queryClient]);
}

/** With no mail set up, what waits will only be printed. */
export function useEmailState(state: EmailState | null): EmailState | null {
  const sendsMail = useSendsMail();
  useLookAgainSoon(sendsMail && state === 'waiting');
  return state === 'waiting' && !sendsMail ? 'printed' : state;
}
