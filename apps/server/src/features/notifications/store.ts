import type { Notification } from '@finlit/shared/notifications/contract';
import { toInstant } from '@finlit/shared/time/units';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';
import type { NotificationsTable } from '../../db/tables/notifications';
import type { Work } from '../../db/transact';

export function selectNotifications(db: Database, userId: string) {
  return db
    .selectFrom('notifications')
    .select(['id', 'userId', 'kind', 'title', 'body', 'targetType', 'targetId', 'readAt', 'sentAt'])
    .where('userId', '=', userId);
}

export function toNotification(row: Pick<NotificationsTable, keyof Notification>): Notification {
  return { ...row, readAt: toInstant(row.readAt), sentAt: toInstant(row.sentAt) };
}

const selectUnreadCount = preparedQuery((db, given: { userId: string }) =>
  db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', given.userId)
    .where('readAt', 'is', null),
);

export async function countUnread(db: Database, userId: string): Promise<number> {
  const [row] = await selectUnreadCount(db, { userId });
  return row?.count ?? 0;
}

export async function markRead({ tx, now }: Work, userId: string, ids?: string[]): Promise<void> {
  const unread = tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}
