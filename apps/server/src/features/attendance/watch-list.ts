// Working out every student's record to find the few who are drifting takes seconds at scale. This list holds
// those who could be, whatever the date or the threshold, and their records are then worked out as usual.

import { day } from '@finlit/shared/time/units';
import { insertUnlessPresent } from '../../db/dialect';
import { readToday } from '../../db/organization';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import type { Job } from '../../jobs/job';
import { hasMissedSeveral, tallyAt } from './measures';

const endOfTime = Number.MAX_SAFE_INTEGER;

export async function refreshWatchList({ tx }: Work, programId: string, cohortId: string): Promise<void> {
  const students = await tx
    .selectFrom('enrollments')
    .leftJoin('attendanceWatch', 'attendanceWatch.id', 'enrollments.id')
    .select([
      'enrollments.id',
      'attendanceWatch.id as watchedId',
      hasMissedSeveral(tallyAt(endOfTime)).as('belongs'),
    ])
    .where('enrollments.programId', '=', programId)
    .where('enrollments.status', '=', 'approved')
    .where('enrollments.cohortId', '=', cohortId)
    .execute();
  const joining = students
    .filter(({ belongs, watchedId }) => belongs && !watchedId)
    .map(({ id }) => ({ id, programId }));
  const leaving = students.filter(({ belongs, watchedId }) => !belongs && watchedId).map(({ id }) => id);
  for (const rows of inBatches(joining))
    await insertUnlessPresent(tx, tx.insertInto('attendanceWatch').values(rows));
  for (const ids of inBatches(leaving))
    await tx.deleteFrom('attendanceWatch').where('id', 'in', ids).execute();
}

export const pruneWatchList: Job = {
  kind: 'prune-attendance-watch',
  queue: 'upkeep',
  every: day,
  async run({ db, clock }) {
    const ended = await db
      .selectFrom('attendanceWatch')
      .innerJoin('programs', 'programs.id', 'attendanceWatch.programId')
      .select('programId')
      .distinct()
      .where('endDate', '<', await readToday(db, clock.now()))
      .execute();
    for (const { programId } of ended)
      await db.deleteFrom('attendanceWatch').where('programId', '=', programId).execute();
  },
};
