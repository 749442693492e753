import { second } from '@finlit/shared/time/units';
import { transact } from '../db/transact';
import { type Notice, notify } from '../features/notifications/notify';
import type { Harness } from './harness';

/** Writes a reminder, unless `notice` says otherwise, and runs the jobs that deliver it. */
export async function deliverNotice(
  server: Harness,
  people: { id: string }[],
  notice: Partial<Notice> = {},
): Promise<void> {
  const usual = {
    kind: 'reminder',
    title: 'Budgets start in 1 hour',
    body: 'Room 204',
    targetType: 'session',
    targetId: 's1',
  } as const;
  const userIds = people.map(({ id }) => id);
  await transact(server.context, (work) => notify(work, userIds, { ...usual, ...notice }));
  await server.passTime(2 * second);
}
