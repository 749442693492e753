import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasCode } from '#/api/failure';
import { profileKey } from '#/api/saved-queries';

const isOwed = (error: unknown): boolean => hasCode(error, 'second-step');

/** Whichever read is refused first has her profile read again, so she is not left on a screen of refusals. */
export function useOwesSecondStep(profileError: Error | null): boolean {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        const isRefusal =
          event.type === 'updated' && event.action.type === 'error' && isOwed(event.action.error);
        if (isRefusal && event.query.queryKey[0] !== profileKey[0])
          void queryClient.refetchQueries({ queryKey: profileKey }, { cancelRefetch: false });
      }),
    [queryClient],
  );
  return isOwed(profileError);
}
