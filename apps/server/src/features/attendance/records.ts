import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { defaultThreshold } from '@finlit/shared/attendance/rules';
import { groupBy } from '@finlit/shared/lists/group-by';
import { hasEnded } from '@finlit/shared/programs/rules';
import type { InferResult, SqlBool } from 'kysely';
import { sql } from 'kysely';
import { unindexed } from '../../db/dialect';
import type { Database } from '../../db/tables';
import { countedClassesOf, readHistory } from './classes';
import { isDrifting, meetsThreshold, tallyOf } from './tally';

/** Archiving a running program cancels its remaining sessions at the same moment. */
const wasCalledOff = sql<SqlBool>`(programs.archivedAt is not null and exists (
  select 1 from sessions as dropped
  where dropped.cohortId = enrollments.cohortId and dropped.cancelledAt = programs.archivedAt
    and dropped.startsAt > programs.archivedAt))`;

/** Enrollments of any status, with what their records need besides marks. */
export function selectEnrolled(db: Database) {
  return db
    .selectFrom('programs')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .innerJoin('enrollments', 'enrollments.programId', 'programs.id')
    .innerJoin('users', 'users.id', 'enrollments.userId')
    .leftJoin('attendanceThresholds', 'attendanceThresholds.id', 'programs.id')
    .select([
      'enrollments.id',
      'enrollments.userId',
      'enrollments.programId',
      'enrollments.status',
      'users.name',
      'programs.title as programTitle',
      'programs.term',
      'programs.endDate',
      'programs.archivedAt',
      'programs.schoolId',
      'schools.label as schoolName',
      'schools.timeZone',
      'attendanceThresholds.percent',
      wasCalledOff.as('calledOff'),
    ]);
}

/** One row for each student who has a seat, or had one when its program ended. */
export function selectSeated(db: Database) {
  return selectEnrolled(db).where(unindexed('enrollments.status'), '=', 'approved');
}

type EnrolledRow = InferResult<ReturnType<typeof selectEnrolled>>[number];

export async function toRecords<Row extends EnrolledRow>(
  db: Database,
  rows: readonly Row[],
  now: number,
): Promise<(Row & AttendanceRecord)[]> {
  const history = await readHistory(db, rows, now);
  const endedIds = new Set(
    [...groupBy(rows, ({ programId }) => programId)].flatMap(([id, [first]]) =>
      first && hasEnded(first, now) ? id : [],
    ),
  );
  return rows.map((row) => {
    const tally = tallyOf(countedClassesOf(history, row, now));
    const threshold = row.percent ?? defaultThreshold;
    const ended = endedIds.has(row.programId);
    // A class left over after the last day takes no certificate back.
    const calledOff = Boolean(row.calledOff) && !hasEnded(row, row.archivedAt ?? now);
    const hasSeat = row.status === 'approved';
    return {
      ...row,
      ...tally,
      threshold,
      ended,
      calledOff,
      completed: hasSeat && ended && !calledOff && meetsThreshold(tally, threshold),
      drifting: hasSeat && !ended && row.archivedAt === null && isDrifting(tally, threshold),
    };
  });
}
