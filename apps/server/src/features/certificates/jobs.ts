import { dayAt } from '@finlit/shared/time/days';
import { day, hour } from '@finlit/shared/time/units';
import { readEndedCondition } from '../../belonging/program-end';
import { insertUnlessPresent } from '../../db/dialect';
import { isAmong } from '../../db/narrowing';
import { withRest } from '../../db/pace';
import { transact, type Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import type { Job } from '../../jobs/job';
import { toRecords } from '../attendance/public';
import { notify } from '../notifications/public';
import { vouchedNameOf } from '../people/public';
import { selectWithSharing } from './service';

/** Marks can still arrive after the last session, so a program is looked at for this long after it ends. */
const daysWatched = 30;

/** Tells those whose records earn a certificate, and makes the rows that keep the job from telling them again. */
export async function announceEarned(
  work: Work,
  program: { id: string; title: string },
  gainerIds?: readonly string[],
): Promise<void> {
  const { tx, now } = work;
  const seats = selectWithSharing(tx).where('programs.id', '=', program.id);
  const untold = gainerIds
    ? seats.where(isAmong('enrollments.userId', gainerIds))
    : seats.where('certificates.id', 'is', null);
  // Hers is not ready until staff have vouched for her name.
  const earned = (await toRecords(tx, await untold.execute(), now))
    .filter((record) => record.completed && vouchedNameOf(record) !== null)
    .map(({ id, userId }) => ({ id, userId }));
  for (const rows of inBatches(earned))
    await insertUnlessPresent(tx, tx.insertInto('certificates').values(rows));
  await notify(
    work,
    earned.map(({ userId }) => userId),
    {
      kind: 'essential',
      title: 'Your certificate is ready',
      body: `You completed ${program.title}. Well done!`,
      targetType: 'certificate',
      targetId: program.id,
      // One that staff's change gives back is news each time.
      uniqueKey: gainerIds ? undefined : `certificate:${program.id}`,
    },
  );
}

export const announceCertificates: Job = {
  kind: 'announce-certificates',
  queue: 'upkeep',
  every: 6 * hour,
  async run(context) {
    const now = context.clock.now();
    const programs = await context.db
      .selectFrom('programs')
      .innerJoin('schools', 'schools.id', 'programs.schoolId')
      .select(['programs.id', 'title'])
      .where(await readEndedCondition(context.db, now))
      .where('endDate', '>=', dayAt(now - daysWatched * day, 'UTC'))
      .execute();
    for (const program of programs)
      await withRest(() => transact(context, (work) => announceEarned(work, program)));
  },
};
