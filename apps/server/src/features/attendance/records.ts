import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { type InferResult, type SqlBool, sql } from 'kysely';
import { readToday } from '../../db/organization';
import type { Database } from '../../db/tables';
import { type AsOf, hasCompleted, isDrifting, type Tally, tallyAt } from './measures';

export async function readAsOf(db: Database, now: number): Promise<AsOf> {
  return { now, today: await readToday(db, now) };
}

// Wrapped so that SQLite does not pick the index on status, which would walk every approved student.
const isApproved = sql<SqlBool>`coalesce(enrollments.status, '') = 'approved'`;

/** One row for each approved student in each program. */
export function selectApproved(db: Database) {
  return db
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'enrollments.programId')
    .innerJoin('users', 'users.id', 'enrollments.userId')
    .where(isApproved);
}

function columnsOf(tally: Tally) {
  return [
    tally.attended.as('attended'),
    tally.counted.as('counted'),
    tally.missedInARow.as('missedInARow'),
    tally.threshold.as('threshold'),
  ] as const;
}

export function selectRecords(db: Database, asOf: AsOf, tally = tallyAt(asOf.now)) {
  return selectApproved(db)
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .select([
      'enrollments.id',
      'enrollments.userId',
      'enrollments.programId',
      'users.name',
      'programs.title as programTitle',
      'programs.term',
      'programs.endDate',
      'schools.name as schoolName',
      ...columnsOf(tally),
      hasCompleted(asOf, tally).as('completed'),
      isDrifting(asOf, tally).as('drifting'),
    ]);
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

const tallied: Tally = {
  attended: sql`tally.attended`,
  counted: sql`tally.counted`,
  missedInARow: sql`tally.missedInARow`,
  threshold: sql`tally.threshold`,
};

/** A page of records, in the order of the ids. Each number is worked out once, however many verdicts use it. */
export async function readRecords(db: Database, asOf: AsOf, ids: string[]): Promise<AttendanceRecord[]> {
  if (ids.length === 0) return [];
  const tallies = db
    .selectFrom('enrollments')
    .select(['enrollments.id', ...columnsOf(tallyAt(asOf.now))])
    .where('enrollments.id', 'in', ids)
    // Without a limit, either database would copy the subqueries back to each place that uses them.
    .limit(ids.length);
  const rows = await selectRecords(db, asOf, tallied)
    .innerJoin(tallies.as('tally'), 'tally.id', 'enrollments.id')
    .execute();
  const byId = new Map(rows.map((row) => [row.id, toRecord(row, asOf)]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
