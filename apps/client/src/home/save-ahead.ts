import type { ListKey } from '@finlit/shared/api/types';
import type { Role } from '@finlit/shared/people/roles';
import { second } from '@finlit/shared/time/units';
import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useOffline } from '#/api/connection';
import { saveList } from '#/api/hooks';
import { useMe } from '#/api/me';

/** Home reads the schedule itself. */
const lists: Record<Role, ListKey[]> = {
  student: ['GET /me/cohorts', 'GET /resources', 'GET /programs'],
  volunteer: ['GET /me/cohorts', 'GET /resources'],
  alumna: ['GET /me/cohorts', 'GET /resources'],
  staff: ['GET /resources'],
};

const pause = 3 * second;

/** Once Home has loaded and rested, saves her other screens for when she has no signal. */
export function SaveAhead(): null {
  const { role } = useMe();
  const queryClient = useQueryClient();
  const isLoading = useIsFetching({ type: 'active' }) > 0;
  const isOffline = useOffline();
  const isIdle = useIsFocused() && !isLoading && !isOffline;

  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => {
      for (const key of lists[role]) void saveList(queryClient, key);
    }, pause);
    return () => clearTimeout(timer);
  }, [isIdle, role, queryClient]);
  return null;
}
