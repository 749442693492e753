import { minute, second } from '@finlit/shared/time/units';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { request } from '#/api/client';
import { useOffline } from '#/api/connection';
import { saveRead } from '#/api/hooks';
import { useMe } from '#/api/me';
import { openOutbox, refusalAtom, sendUnsentMarks, unsentMarksAtom } from '#/api/outbox';
import { tell } from '#/ui/ask';
import { rosterQuery } from './roster-query';

async function keepClass(queryClient: QueryClient, sessionId: string): Promise<void> {
  const roster = rosterQuery(sessionId);
  await queryClient.prefetchQuery({ ...roster, staleTime: minute });
  const id = queryClient.getQueryData(roster.queryKey)?.session.lessonId;
  if (id) await saveRead(queryClient, 'GET /lessons/:id', { params: { id } });
}

/** Fetches her coming rosters and their lessons while there is a signal. Saving them is up to the query. */
function useRostersAhead(enabled: boolean): void {
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['GET /me/classes'],
    async queryFn() {
      const { sessionIds } = await request('GET /me/classes');
      await Promise.all(sessionIds.map((id) => keepClass(queryClient, id)));
      return sessionIds;
    },
    refetchInterval: 5 * minute,
    enabled,
  });
}

/** For the signed-in shell: sends attendance marks whenever it can, from any screen. */
export function useAttendanceSync(): void {
  const me = useMe();
  const isOffline = useOffline();
  const hasUnsent = useAtomValue(unsentMarksAtom).length > 0;
  const [refusal, setRefusal] = useAtom(refusalAtom);
  useRostersAhead(me.role !== 'student');

  useEffect(() => void openOutbox(me.id), [me.id]);

  useEffect(() => {
    if (!hasUnsent) return;
    if (!isOffline) void sendUnsentMarks();
    const retries = setInterval(sendUnsentMarks, 10 * second);
    return () => clearInterval(retries);
  }, [hasUnsent, isOffline]);

  useEffect(() => {
    if (!refusal) return;
    tell("Some attendance wasn't saved", refusal);
    setRefusal(null);
  }, [refusal, setRefusal]);
}
