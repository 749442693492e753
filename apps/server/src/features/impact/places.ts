import type { Database } from '../../db/tables';
import type { AsOf } from '../attendance/public';
import { hasCompleted, sessionsAttended, sessionsCounted } from '../attendance/public';
import type { Counts } from '../surveys/public';

/** One student in one program. */
export interface Place {
  userId: string;
  programId: string;
  term: string;
  schoolId: string;
  /** She came at least once, even if she gave up her seat later. */
  wasReached: boolean;
  /** What she adds to the program's figures. */
  counts: Counts;
}

export async function readPlaces(
  db: Database,
  asOf: AsOf,
  column: 'programId' | 'userId',
  ids: string[],
): Promise<Place[]> {
  const rows = await db
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'enrollments.programId')
    .select([
      'userId',
      'programId',
      'term',
      'schoolId',
      'status',
      sessionsAttended(asOf.now).as('present'),
      sessionsCounted(asOf.now).as('counted'),
      hasCompleted(asOf).as('completed'),
    ])
    .where(`enrollments.${column}`, 'in', ids)
    .execute();

  // A student who withdrew and came back has several enrollments. The approved one stands.
  const places = new Map<string, Place>();
  for (const { userId, programId, term, schoolId, status, present, counted, completed } of rows) {
    const key = `${programId} ${userId}`;
    if (status !== 'approved' && places.has(key)) continue;
    const seated = status === 'approved' && {
      approved: 1,
      attended: Number(present > 0),
      completed: Number(completed),
      sessionsAttended: present,
      sessionsCounted: counted,
    };
    places.set(key, {
      userId,
      programId,
      term,
      schoolId,
      wasReached: present > 0,
      counts: { registered: 1, ...seated },
    });
  }
  return [...places.values()];
}

/** Students are counted once within a scope, so a deleted one leaves a separate count for each kind of scope. */
export function reachedMeasure(scope: { term?: string; schoolId?: string }): string {
  return `reached${scope.term === undefined ? '' : 'InTerm'}${scope.schoolId === undefined ? '' : 'AtSchool'}`;
}
