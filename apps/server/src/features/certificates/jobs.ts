import { addDays } from '@finlit/shared/time/days';
import { hour } from '@finlit/shared/time/units';
import { insertUnlessPresent } from '../../db/dialect';
import { withRest } from '../../db/pace';
import { transact, type Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import type { Job } from '../../jobs/job';
import type { AsOf } from '../attendance/public';
import { hasCompleted, readAsOf } from '../attendance/public';
import { notify } from '../notifications/public';

/** Marks can still arrive after the last session, so a program is looked at for this long after it ends. */
const daysWatched = 30;

async function announce(work: Work, program: { id: string; title: string }, asOf: AsOf): Promise<void> {
  const { tx } = work;
  const earned = await tx
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'enrollments.programId')
    .leftJoin('certificates', 'certificates.id', 'enrollments.id')
    .select(['enrollments.id', 'enrollments.userId'])
    .where('programs.id', '=', program.id)
    .where('certificates.id', 'is', null)
    .where(hasCompleted(asOf))
    .execute();
  for (const rows of inBatches(earned))
    await insertUnlessPresent(tx, tx.insertInto('certificates').values(rows));
  await notify(
    work,
    earned.map(({ userId }) => userId),
    {
      kind: 'announcement',
      title: 'Your certificate is ready',
      body: `You completed ${program.title}. Well done!`,
      targetType: 'certificate',
      targetId: program.id,
      uniqueKey: `certificate:${program.id}`,
    },
  );
}

export const announceCertificates: Job = {
  kind: 'announce-certificates',
  queue: 'upkeep',
  every: 6 * hour,
  async run(context) {
    const asOf = await readAsOf(context.db, context.clock.now());
    const programs = await context.db
      .selectFrom('programs')
      .select(['id', 'title'])
      .where('endDate', '<', asOf.today)
      .where('endDate', '>=', addDays(asOf.today, -daysWatched))
      .execute();
    for (const program of programs)
      await withRest(() => transact(context, (work) => announce(work, program, asOf)));
  },
};
