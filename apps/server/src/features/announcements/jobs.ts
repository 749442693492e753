import type { Selectable } from 'kysely';
import { selectAudience } from '../../belonging/audience';
import { withRest } from '../../db/pace';
import type { AnnouncementsTable } from '../../db/tables/notifications';
import { transact, type Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import type { Job } from '../../jobs/job';
import { notify, shorten } from '../notifications/public';

const peoplePerRead = 2000;
const peoplePerWrite = 50;

export const noticeKey = (announcementId: string): string => `announcement:${announcementId}`;

/** Progress commits with the rows, so a job that was cut short carries on where it stopped. */
async function tell(
  work: Work,
  { id, title, body }: Selectable<AnnouncementsTable>,
  userIds: string[],
): Promise<void> {
  const lastUserId = userIds.at(-1) ?? '';
  const { numUpdatedRows } = await work.tx
    .updateTable('announcements')
    .set((eb) => ({ lastUserId, reached: eb('reached', '+', userIds.length) }))
    .where('id', '=', id)
    .where('lastUserId', '<', lastUserId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await notify(work, userIds, {
    kind: 'essential',
    title,
    body: shorten(body, 160),
    targetType: 'announcement',
    targetId: id,
    uniqueKey: noticeKey(id),
  });
}

export const announceJob: Job<{ id: string }> = {
  kind: 'announcements.send',
  queue: 'bulk',
  attempts: 7,
  async run(context, { id }) {
    const { db, clock } = context;
    while (true) {
      const announcement = await db
        .selectFrom('announcements')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      const next = selectAudience(db, JSON.parse(announcement.audience))
        .select('id')
        .where('id', '>', announcement.lastUserId)
        .orderBy('id')
        .limit(peoplePerRead);
      const userIds = (await withRest(() => next.execute())).map((person) => person.id);
      if (userIds.length === 0) break;
      for (const batch of inBatches(userIds, peoplePerWrite))
        await withRest(() => transact(context, (work) => tell(work, announcement, batch)));
    }
    await db.updateTable('announcements').set({ finishedAt: clock.now() }).where('id', '=', id).execute();
  },
};
