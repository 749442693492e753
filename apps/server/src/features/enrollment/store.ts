import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { hasEnded } from '@finlit/shared/programs/rules';
import { toInstant } from '@finlit/shared/time/units';
import type { Database } from '../../db/tables';
import { inBatches } from '../../db/values';
import { found } from '../../http/problem';

export function selectEnrollments(db: Database) {
  return db
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'enrollments.programId')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .leftJoin('cohorts', 'cohorts.id', 'enrollments.cohortId')
    .selectAll('enrollments')
    .select((eb) => [
      'programs.title as programTitle',
      'programs.term',
      'programs.startDate',
      'programs.endDate',
      'schools.timeZone',
      'cohorts.name as cohortName',
      eb
        .selectFrom('enrollments as line')
        .select((line) => line.fn.countAll<number>().as('count'))
        .whereRef('line.programId', '=', 'enrollments.programId')
        .whereRef('line.waitlistOrder', '<=', 'enrollments.waitlistOrder')
        .as('waitlistPlace'),
    ]);
}

type Row = Awaited<ReturnType<ReturnType<typeof selectEnrollments>['execute']>>[number];

export function toEnrollment(row: Row, now: number): Enrollment {
  return {
    ...row,
    programEnded: hasEnded(row, now),
    waitlistPlace: row.waitlistPlace || null,
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  };
}

export async function readEnrollment(db: Database, id: string, now: number): Promise<Enrollment> {
  const row = await selectEnrollments(db).where('enrollments.id', '=', id).executeTakeFirst();
  return toEnrollment(found(row, 'registration'), now);
}

/** The programs to lock before these people's seats are released. Read it before the transaction starts. */
export async function findProgramIdsOf(db: Database, userIds: readonly string[]): Promise<string[]> {
  const programIds = new Set<string>();
  for (const batch of inBatches(userIds)) {
    const rows = await db
      .selectFrom('enrollments')
      .select('programId')
      .where('userId', 'in', batch)
      .execute();
    for (const { programId } of rows) programIds.add(programId);
  }
  return [...programIds];
}
