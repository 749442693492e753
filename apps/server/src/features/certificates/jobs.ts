import { dayAt } from '@finlit/shared/time/days';
import { day, hour } from '@finlit/shared/time/units';
import { readEndedCondition } from '../../belonging/program-end';
import { insertUnlessPresent } from '../../db/dialect';
import { withRest } from '../../db/pace';
import { transact, type Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import type { Job } from '../../jobs/job';
import { toRecords } from '../attendance/public';
import { type Notice, notify } from '../notifications/public';
import { vouchedNameOf } from '../people/public';
import { selectWithSharing } from './service';

/** Marks can still arrive after the last session, so a program is looked at for this long after it ends. */
const daysWatched = 30;

export function certificateIsReady(program: { id: string; title: string }): Notice {
  return {
    kind: 'essential',
    title: 'Your certificate is ready',
    body: `You completed ${program.title}. Well done!`,
    targetType: 'certificate',
    targetId: program.id,
    uniqueKey: `certificate:${program.id}`,
  };
}

async function announce(work: Work, program: { id: string; title: string }): Promise<void> {
  const { tx, now } = work;
  const untold = await selectWithSharing(tx)
    .where('programs.id', '=', program.id)
    .where('certificates.id', 'is', null)
    .execute();
  const earned = (await toRecords(tx, untold, now))
    .filter((record) => record.completed && vouchedNameOf(record) !== null)
    .map(({ id, userId }) => ({ id, userId }));
  for (const rows of inBatches(earned))
    await insertUnlessPresent(tx, tx.insertInto('certificates').values(rows));
  await notify(
    work,
    earned.map(({ userId }) => userId),
    certificateIsReady(program),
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
      await withRest(() => transact(context, (work) => announce(work, program)));
  },
};
