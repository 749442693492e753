import { sql } from 'kysely';
import type { Database } from '../../db/tables';

/** Sessions at which she was marked, and her cohorts' finished ones at which only others were. */
export function selectOwnSessions(db: Database, userId: string, now: number) {
  const taken = db
    .selectFrom('enrollments')
    .innerJoin('sessions', 'sessions.cohortId', 'enrollments.cohortId')
    .select('sessions.id as sessionId')
    .where('enrollments.userId', '=', userId)
    .where('enrollments.active', '=', 1)
    .where('sessions.endsAt', '<=', now)
    .where((eb) =>
      eb.exists(eb.selectFrom('attendance').select('sessionId').whereRef('sessionId', '=', 'sessions.id')),
    );
  const marked = db.selectFrom('attendance').select('sessionId').where('userId', '=', userId);
  return db
    .selectFrom(marked.union(taken).as('hers'))
    .innerJoin('sessions', 'sessions.id', 'hers.sessionId')
    .leftJoin('attendance', (join) =>
      join.onRef('attendance.sessionId', '=', 'sessions.id').on('attendance.userId', '=', userId),
    )
    .leftJoin('cohorts', 'cohorts.id', 'sessions.cohortId')
    .leftJoin('programs', 'programs.id', 'cohorts.programId')
    .leftJoin('schools', 'schools.id', 'programs.schoolId')
    .select([
      'sessions.id',
      'sessions.title',
      'sessions.startsAt',
      'programs.title as programTitle',
      'attendance.status',
      sql<string>`coalesce(schools.timeZone, sessions.timeZone, 'UTC')`.as('timeZone'),
    ])
    .where('sessions.cancelledAt', 'is', null);
}
