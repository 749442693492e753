import { day } from '@finlit/shared/time/units';
import type { Database } from '../../db/tables';
import type { NotificationsTable } from '../../db/tables/notifications';

export interface Batch {
  batchId: string;
}

/** A notice with no end of its own is not worth an interruption after this long. */
const shelfLife = 3 * day;

export function expiryOf({ expiresAt, sentAt }: Pick<NotificationsTable, 'expiresAt' | 'sentAt'>): number {
  return expiresAt ?? sentAt + shelfLife;
}

/** Anyone near her can read a lock screen or a subject line, so these say only where to look. */
export function wordingOf(notice: Pick<NotificationsTable, 'kind' | 'targetType' | 'title' | 'body'>): {
  title: string;
  body: string;
} {
  const body = 'Open the app to read it.';
  if (notice.kind === 'enrollment') return { title: "There's news about your registration", body };
  if (notice.targetType === 'concern' || notice.targetType === 'person')
    return { title: 'Something needs your attention', body };
  return { title: notice.title, body: notice.body };
}

/** What is left of a batch, less what she has read, switched off or been suspended from since it was queued. */
export function selectUnsent(db: Database, batchId: string) {
  return db
    .selectFrom('deliveries')
    .innerJoin('notifications', 'notifications.id', 'deliveries.notificationId')
    .innerJoin('users', 'users.id', 'deliveries.userId')
    .select([
      'deliveries.id',
      'deliveries.userId',
      'notificationId',
      'kind',
      'notifications.title',
      'notifications.body',
    ])
    .select(['targetType', 'targetId', 'notifications.expiresAt', 'notifications.sentAt'])
    .where('batchId', '=', batchId)
    .where('ticketId', 'is', null)
    .where('readAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where((eb) => eb('kind', '!=', 'reminder').or('notifyReminders', '=', 1))
    .where((eb) => eb('kind', '!=', 'enrollment').or('notifyEnrollment', '=', 1))
    .orderBy('deliveries.id');
}

export async function dropUnsent(db: Database, batchId: string): Promise<void> {
  await db.deleteFrom('deliveries').where('batchId', '=', batchId).where('ticketId', 'is', null).execute();
}
