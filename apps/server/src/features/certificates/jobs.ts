import { dayAt } from '@finlit/shared/time/days';
import { day, hour } from '@finlit/shared/time/units';
import { readEndedCondition } from '../../belonging/program-end';
import { withRest } from '../../db/pace';
import { transact, type Work } from '../../db/transact';
import { enqueue, type Job } from '../../jobs/job';
import { lockPrograms } from '../programs/public';
import { readSeatRecords, tellOfEarned, tellOfLost } from './news';

/** Staff may yet verify a name, so a program is looked at for this long after it ends. */
const daysWatched = 30;

/** Tells each student whose record no longer agrees with what she last heard. */
async function review(work: Work, programId: string): Promise<void> {
  await lockPrograms(work, [programId]);
  const records = await readSeatRecords(work, { programIds: [programId] });
  await tellOfEarned(
    work,
    records.filter(({ completed }) => completed),
  );
  await tellOfLost(
    work,
    records.filter(({ completed, isTold }) => isTold && !completed),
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
      .select('programs.id')
      .where(await readEndedCondition(context.db, now))
      .where('endDate', '>=', dayAt(now - daysWatched * day, 'UTC'))
      .execute();
    for (const { id } of programs) await withRest(() => transact(context, (work) => review(work, id)));
  },
};

export const reviewCertificates: Job<{ programId: string }> = {
  kind: 'review-certificates',
  queue: 'upkeep',
  run: (context, { programId }) => transact(context, (work) => review(work, programId)),
};

/** A class's first mark makes everyone else absent until she is marked too, so what follows for them waits. */
export function reviewOnceMarked(work: Work, programId: string): Promise<void> {
  const timing = { runAt: work.now + hour, uniqueKey: `review-certificates:${programId}` };
  return enqueue(work, reviewCertificates, { programId }, timing);
}
