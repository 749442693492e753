import { describeDue, isPastDeadline } from '@finlit/shared/careers/rules';
import { addDays, dayAt } from '@finlit/shared/time/days';
import { minute } from '@finlit/shared/time/units';
import { momentAt } from '@finlit/shared/time/wall-clock';
import { withRest } from '../../db/pace';
import { transact, type Work } from '../../db/transact';
import type { Job } from '../../jobs/job';
import { notify } from '../notifications/public';

const daysAhead = [3, 1, 0];
const morning = '09:00';
const batchSize = 500;

/** Her morning three days before the deadline. If that has passed, the day before, and then the day itself. */
export function reminderMoment(deadline: string | null, timeZone: string, now: number): number | null {
  if (deadline === null) return null;
  return (
    daysAhead
      .map((days) => momentAt(addDays(deadline, -days), morning, timeZone))
      .find((moment) => moment > now) ?? null
  );
}

export async function rescheduleReminders(
  { tx, now }: Work,
  postingId: string,
  deadline: string | null,
): Promise<void> {
  const zones = await tx
    .selectFrom('savedPostings')
    .select('timeZone')
    .distinct()
    .where('postingId', '=', postingId)
    .execute();
  for (const { timeZone } of zones) {
    await tx
      .updateTable('savedPostings')
      .set({ remindAt: reminderMoment(deadline, timeZone, now) })
      .where('postingId', '=', postingId)
      .where('timeZone', '=', timeZone)
      .execute();
  }
}

/** Deals with some of the people who are due a reminder of one posting in one zone. False if nobody is due. */
async function remindNextGroup(work: Work): Promise<boolean> {
  const { tx, now } = work;
  const due = tx.selectFrom('savedPostings').where('remindAt', '<=', now);
  const group = await due.select(['postingId', 'timeZone', 'remindAt']).limit(1).executeTakeFirst();
  if (!group) return false;
  const { postingId, timeZone, remindAt } = group;
  const saves = await due
    .select(['userId', 'stage'])
    .where('postingId', '=', postingId)
    .where('timeZone', '=', timeZone)
    .where('remindAt', '=', remindAt)
    .limit(batchSize)
    .execute();
  await tx
    .updateTable('savedPostings')
    .set({ remindAt: null })
    .where('postingId', '=', postingId)
    .where(
      'userId',
      'in',
      saves.map(({ userId }) => userId),
    )
    .where('remindAt', '<=', now)
    .execute();

  const posting = await tx
    .selectFrom('postings')
    .selectAll()
    .where('id', '=', postingId)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
  const today = dayAt(now, timeZone);
  if (!posting?.deadline || isPastDeadline(posting.deadline, today)) return true;
  const yetToApply = saves.filter(({ stage }) => stage === 'saved').map(({ userId }) => userId);
  await notify(work, yetToApply, {
    kind: 'reminder',
    title: `A posting you saved closes ${describeDue(posting.deadline, today)}`,
    body: `${posting.title} at ${posting.employer}`,
    targetType: 'posting',
    targetId: postingId,
    // Each moment was promised to her, also one that comes of saving it again.
    uniqueKey: `deadline:${postingId}:${remindAt}`,
    expiresAt: momentAt(addDays(posting.deadline, 1), '00:00', timeZone),
  });
  return true;
}

export const deadlineRemindersJob: Job = {
  kind: 'deadline-reminders',
  queue: 'bulk',
  every: minute,
  async run(context) {
    while (await withRest(() => transact(context, remindNextGroup)));
  },
};
