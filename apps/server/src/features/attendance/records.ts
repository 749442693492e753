import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import type { InferResult } from 'kysely';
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

/** One row for each approved student in each program. */
export function selectRecords(db: Database, asOf: AsOf) {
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
      hasCompleted(asOf).as('completed'),
      isDrifting(asOf).as('drifting'),
    ])
    .where('enrollments.status', '=', 'approved');
}

export function toRecord(
  row: InferResult<ReturnType<typeof selectRecords>>[number],
  { today }: AsOf,
): AttendanceRecord {
  return {
    ...row,
    ended: row.endDate < today,
    completed: Boolean(row.completed),
    drifting: Boolean(row.drifting),
  };
}
