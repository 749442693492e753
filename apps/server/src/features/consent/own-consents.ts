import type { ConsentScope, MyConsent } from '@finlit/shared/consent/contract';
import { statusOfConsent } from '@finlit/shared/consent/rules';
import { hasEnded } from '@finlit/shared/programs/rules';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { hasTie, inItsCohort, invitedToIt, selectSessionsOf } from '../../belonging/ties';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';
import { selectRequirements } from './requirements';

/** For a query from `selectRequirements`: she is registered for the program, or may come to the event. */
export function appliesTo(userId: string | Expression<unknown>): RawBuilder<SqlBool> {
  return sql`(rule.required = 1 and programs.archivedAt is null and sessions.cancelledAt is null and (
    exists (select 1 from enrollments where enrollments.userId = ${userId} and enrollments.programId = rule.id and enrollments.active = 1)
    or ${hasTie(inItsCohort, userId)} or ${hasTie(invitedToIt, userId)}))`;
}

function selectOwn(db: Database, userId: string) {
  return selectRequirements(db)
    .leftJoin('consents', (join) =>
      join.onRef('consents.subjectId', '=', 'rule.id').on('consents.userId', '=', userId),
    )
    .select(['consents.status', 'consents.guardianEmail', 'consents.linkExpiresAt'])
    .where(appliesTo(userId))
    .orderBy('rule.id');
}

type OwnRow = Awaited<ReturnType<ReturnType<typeof selectOwn>['execute']>>[number];

function toMyConsent(row: OwnRow, now: number): MyConsent {
  return { ...row, subjectId: row.id, status: statusOfConsent(row, now) };
}

/** A session answers for its program too, since that is what withholds its video link. */
export async function findConsents(
  db: Database,
  userId: string,
  { programId = '', sessionId = '' }: ConsentScope,
  now: number,
): Promise<MyConsent[]> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('cohorts', 'cohorts.id', 'sessions.cohortId')
    .select('programId')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  const rows = await selectOwn(db, userId)
    .where('rule.id', 'in', [programId, sessionId, session?.programId ?? ''])
    .execute();
  return rows.map((row) => toMyConsent(row, now));
}

const findUnsigned = preparedQuery((db, { userId, now }: { userId: string; now: number }) => {
  const subjects = db
    .selectFrom('enrollments')
    .select('programId as id')
    .where('userId', '=', userId)
    .union(
      selectSessionsOf(db, inItsCohort, userId).select('sessions.id').where('sessions.startsAt', '>', now),
    )
    .union(db.selectFrom('rsvps').select('sessionId as id').where('userId', '=', userId))
    .union(db.selectFrom('consents').select('subjectId as id').where('userId', '=', userId));
  return selectOwn(db, userId)
    .innerJoin(subjects.as('hers'), 'hers.id', 'rule.id')
    .where((eb) => eb('consents.status', 'is', null).or('consents.status', '!=', 'signed'))
    .leftJoin('schools', 'schools.id', 'programs.schoolId')
    .select(['programs.endDate', 'schools.timeZone'])
    .where((eb) => eb('programs.id', 'is not', null).or('sessions.endsAt', '>', now));
});

/** What she still needs a signature for, among the programs and events that she has a part in. */
export async function findUnsignedConsents(db: Database, userId: string, now: number): Promise<MyConsent[]> {
  const rows = await findUnsigned(db, { userId, now });
  return rows
    .filter(({ endDate, timeZone }) => !(endDate && timeZone && hasEnded({ endDate, timeZone }, now)))
    .map((row) => toMyConsent(row, now));
}
