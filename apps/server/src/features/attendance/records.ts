import type { AttendanceRecord, RecordFilters } from '@finlit/shared/attendance/contract';
import { type InferResult, type SqlBool, sql } from 'kysely';
import type { Database } from '../../db/tables';
import { readToday } from '../safeguarding/today';
import {
  type AsOf,
  hasCompleted,
  isDrifting,
  missedInARow,
  sessionsAttended,
  sessionsCounted,
  threshold,
} from './measures';

export async function readAsOf(db: Database, now: number): Promise<AsOf> {
  return { now, today: await readToday(db, now) };
}

// Wrapped so that SQLite does not pick the index on status, which would walk every approved student.
const isApproved = sql<SqlBool>`coalesce(enrollments.status, '') = 'approved'`;

/** One row for each approved student in each program. */
export function selectRecords(db: Database, asOf: AsOf, only?: RecordFilters['only']) {
  const tests = { completed: hasCompleted(asOf), drifting: isDrifting(asOf) };
  // What the rows are filtered by need not be worked out a second time.
  const flags = { ...tests, ...(only && { [only]: sql<SqlBool>`1` }) };
  return db
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'enrollments.programId')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .innerJoin('users', 'users.id', 'enrollments.userId')
    .select([
      'enrollments.id',
      'enrollments.userId',
      'enrollments.programId',
      'users.name',
      'programs.title as programTitle',
      'programs.term',
      'programs.endDate',
      'schools.name as schoolName',
      sessionsAttended(asOf.now).as('attended'),
      sessionsCounted(asOf.now).as('counted'),
      missedInARow(asOf.now).as('missedInARow'),
      threshold.as('threshold'),
      flags.completed.as('completed'),
      flags.drifting.as('drifting'),
    ])
    .where(only ? sql<SqlBool>`${isApproved} and ${tests[only]}` : isApproved);
}

export type RecordRow = InferResult<ReturnType<typeof selectRecords>>[number];

export function toRecord(row: RecordRow, { today }: AsOf): AttendanceRecord {
  return {
    ...row,
    ended: row.endDate < today,
    completed: Boolean(row.completed),
    drifting: Boolean(row.drifting),
  };
}
