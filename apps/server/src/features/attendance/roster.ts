import type { ClassSession, Mark, RosterEntry } from '@finlit/shared/attendance/contract';
import { latestFirst } from '@finlit/shared/attendance/rules';
import { day, toInstant } from '@finlit/shared/time/units';
import { type InferResult, type SqlBool, sql } from 'kysely';
import type { Database } from '../../db/tables';
import type { AttendanceTable } from '../../db/tables/attendance';
import type { Viewer } from '../../db/viewers';
import { Problem } from '../../http/problem';
import { lacksEventConsent, lacksProgramConsent } from '../consent/public';
import { sessionsInPlace } from '../schedule/public';

export type ClassRow = ClassSession & { cohortId: string | null; programId: string | null };

/** The sessions that she teaches, and for a volunteer her cohorts' others too, as she may stand in. */
function selectHerSessions(db: Database, { id, role }: Viewer) {
  const taught = db.selectFrom('sessionVolunteers').select('sessionId').where('userId', '=', id);
  const ofHerCohorts = db
    .selectFrom('cohortMembers')
    .innerJoin('sessions', 'sessions.cohortId', 'cohortMembers.cohortId')
    .select('sessions.id as sessionId')
    .where('userId', '=', id);
  return db
    .selectFrom((role === 'volunteer' ? taught.union(ofHerCohorts) : taught).as('hers'))
    .innerJoin('sessions', 'sessions.id', 'hers.sessionId')
    .select('sessions.id');
}

export async function mayTakeAttendance(db: Database, viewer: Viewer, sessionId: string): Promise<boolean> {
  if (viewer.role === 'staff') return true;
  return (
    viewer.verified &&
    (await selectHerSessions(db, viewer).where('sessions.id', '=', sessionId).executeTakeFirst()) !==
      undefined
  );
}

const mostRostersKept = 10;

export async function findComingClasses(db: Database, viewer: Viewer, now: number): Promise<string[]> {
  if (!viewer.verified) return [];
  const sessions = await selectHerSessions(db, viewer)
    .where('sessions.cancelledAt', 'is', null)
    .where((eb) => eb.between('sessions.startsAt', now - day, now + 14 * day))
    .orderBy('sessions.startsAt')
    .limit(mostRostersKept)
    .execute();
  return sessions.map(({ id }) => id);
}

export async function readClass(db: Database, id: string): Promise<ClassRow> {
  const row = await sessionsInPlace(db)
    .leftJoin('lessons', (join) =>
      join.onRef('lessons.id', '=', 'sessions.lessonId').on('lessons.archivedAt', 'is', null),
    )
    .select([
      'sessions.id',
      'sessions.title',
      'sessions.startsAt',
      'sessions.location',
      'sessions.cancelledAt',
      'sessions.cohortId',
      'cohorts.programId',
      'cohorts.name as cohortName',
      'lessons.id as lessonId',
      'lessons.title as lessonTitle',
    ])
    .where('sessions.id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Problem(404, 'That session has been removed.', { code: 'no-class' });
  return {
    ...row,
    timeZone: row.zone,
    startsAt: toInstant(row.startsAt),
    cancelled: row.cancelledAt !== null,
  };
}

/** The cohort's approved students, or those with an RSVP to an event. Whoever has been marked stays on it. */
export function selectRoster(db: Database, { id, cohortId, programId }: ClassRow) {
  const expected = cohortId
    ? db
        .selectFrom('enrollments')
        .select('userId')
        .where('programId', '=', programId)
        .where('status', '=', 'approved')
        .where('cohortId', '=', cohortId)
    : db
        .selectFrom('rsvps')
        .innerJoin('users', 'users.id', 'rsvps.userId')
        .select('userId')
        .where('sessionId', '=', id)
        .where('role', '=', 'student');
  const marked = db.selectFrom('attendance').select('userId').where('sessionId', '=', id);
  const student = sql.ref('users.id');
  return db
    .selectFrom(marked.union(expected).as('roster'))
    .innerJoin('users', 'users.id', 'roster.userId')
    .leftJoin('attendance', (join) =>
      join.onRef('attendance.userId', '=', 'users.id').on('attendance.sessionId', '=', id),
    )
    .leftJoin('users as marker', 'marker.id', 'attendance.markedById')
    .select([
      'users.id',
      'users.name',
      'attendance.status',
      'attendance.markedAt',
      'marker.name as markedByName',
      sql<SqlBool>`(${lacksProgramConsent(student, programId ?? '')} or ${lacksEventConsent(student, id)})`.as(
        'lacksConsent',
      ),
    ]);
}

function toMark(row: Pick<AttendanceTable, 'status' | 'markedAt'> & { markedByName: string | null }): Mark {
  return { status: row.status, markedAt: toInstant(row.markedAt), markedByName: row.markedByName };
}

export async function toEntries(
  db: Database,
  sessionId: string,
  rows: InferResult<ReturnType<typeof selectRoster>>,
): Promise<RosterEntry[]> {
  if (rows.length === 0) return [];
  const history = await db
    .selectFrom('attendanceMarks as marks')
    .leftJoin('users', 'users.id', 'marks.markedById')
    .select(['marks.id', 'userId', 'status', 'markedAt', 'users.name as markedByName'])
    .where('sessionId', '=', sessionId)
    .where(
      'userId',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
  history.sort(latestFirst);
  return rows.map(({ id, name, lacksConsent, status, markedAt, markedByName }) => {
    const replaced = history.find((mark) => mark.userId === id && mark.status !== status);
    return {
      id,
      name,
      lacksConsent: Boolean(lacksConsent),
      mark: status && markedAt !== null ? toMark({ status, markedAt, markedByName }) : null,
      replaced: replaced ? toMark(replaced) : null,
    };
  });
}
