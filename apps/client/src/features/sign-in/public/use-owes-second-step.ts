import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasCode } from '#/api/failure';

const isRefusal = (error: unknown): boolean => hasCode(error, 'second-step');

/** True from the first read that is refused for it. A query's own error would not do, as it clears at each retry. */
export function useOwesSecondStep(): boolean {
  const queryClient = useQueryClient();
  const [isOwed, setOwed] = useState(false);
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error' && isRefusal(event.action.error))
          setOwed(true);
      }),
    [queryClient],
  );
  return isOwed;
}
