import type { NotificationKind, TargetType } from '@finlit/shared/notifications/targets';
import { insertUnlessPresent } from '../../db/dialect';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';

export interface Notice {
  /** Reminders and enrollment changes obey her toggles. What she must not miss is an announcement. */
  kind: NotificationKind;
  title: string;
  body: string;
  targetType: TargetType;
  targetId: string;
  /** Nobody gets two notices with the same key. */
  uniqueKey?: string;
  /** After this, it is not pushed or emailed. */
  expiresAt?: number;
}

const toggles = { reminder: 'notifyReminders', enrollment: 'notifyEnrollment', announcement: null } as const;

/** Writes the in-app rows in the transaction of their cause. A job delivers them afterwards. */
export async function notify({ tx, now }: Work, userIds: readonly string[], notice: Notice): Promise<void> {
  const toggle = toggles[notice.kind];
  for (const batch of inBatches([...new Set(userIds)])) {
    const people = tx
      .selectFrom('users')
      .select('id')
      .where('id', 'in', batch)
      .where('suspendedAt', 'is', null);
    const willing = await (toggle ? people.where(toggle, '=', 1) : people).execute();
    const rows = willing.map((user) => ({ ...notice, id: newId(), userId: user.id, sentAt: now }));
    if (rows.length > 0) await insertUnlessPresent(tx, tx.insertInto('notifications').values(rows));
  }
}

/** On one line, and never cut in the middle of a character. */
export function shorten(text: string, length: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > length
    ? `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}
