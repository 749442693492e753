import type { StudentConsent } from '@finlit/shared/consent/contract';
import { statusOfConsent } from '@finlit/shared/consent/rules';
import { toInstant } from '@finlit/shared/time/units';
import { type InferResult, type SqlBool, sql } from 'kysely';
import { inItsCohort, selectPeopleOf } from '../../belonging/ties';
import type { Database } from '../../db/tables';

/**
 * The students whom each form concerns: those registered for a program, or in a session's cohort.
 * Any student may come to an open event, so there it is those who have an RSVP or have asked a guardian.
 */
function selectAsked(db: Database, subjectIds: string[]) {
  const events = db
    .selectFrom('consentRequirements')
    .select('id')
    .where('id', 'in', subjectIds)
    .where('kind', '=', 'event');
  return db
    .selectFrom('enrollments')
    .select(['programId as subjectId', 'userId'])
    .where('programId', 'in', subjectIds)
    .where('active', '=', 1)
    .unionAll(
      selectPeopleOf(db, inItsCohort, subjectIds).select(['sessions.id as subjectId', 'users.id as userId']),
    )
    .unionAll(
      db
        .selectFrom('rsvps')
        .select(['sessionId as subjectId', 'userId'])
        .where('sessionId', 'in', subjectIds),
    )
    .unionAll(db.selectFrom('consents').select(['subjectId', 'userId']).where('subjectId', 'in', events));
}

/** Those asked who have no signed form, each once. */
export function selectMissing(db: Database, subjectIds: string[]) {
  // As one test in this order, so that a person's row is read only if she has not signed.
  const owesOne = sql<SqlBool>`case when exists (select 1 from consents
      where consents.subjectId = asked.subjectId and consents.status = 'signed' and consents.userId = asked.userId) then 0
    else (select role from users where users.id = asked.userId) = 'student' end`;
  return db
    .selectFrom(selectAsked(db, subjectIds).as('asked'))
    .select(['subjectId', 'userId'])
    .distinct()
    .where(owesOne);
}

/** A signed form stays listed after she leaves or graduates, as it is the record of what was agreed. */
export function selectSigned(db: Database, subjectIds: string[]) {
  return db
    .selectFrom('consents')
    .select(['subjectId', 'userId'])
    .where('subjectId', 'in', subjectIds)
    .where('status', '=', 'signed');
}

export function selectStudentConsents(db: Database, subjectId: string) {
  return db
    .selectFrom(
      selectMissing(db, [subjectId])
        .unionAll(selectSigned(db, [subjectId]))
        .as('asked'),
    )
    .innerJoin('users', 'users.id', 'asked.userId')
    .leftJoin('consents', (join) =>
      join.onRef('consents.userId', '=', 'asked.userId').onRef('consents.subjectId', '=', 'asked.subjectId'),
    )
    .select([
      'users.id',
      'users.name',
      'consents.id as consentId',
      'consents.status',
      'consents.guardianEmail',
      'consents.linkExpiresAt',
      'consents.requestedAt',
      'consents.decidedAt',
    ]);
}

export function toStudentConsent(
  row: InferResult<ReturnType<typeof selectStudentConsents>>[number],
  now: number,
): StudentConsent {
  return {
    ...row,
    status: statusOfConsent(row, now),
    requestedAt: toInstant(row.requestedAt),
    decidedAt: toInstant(row.decidedAt),
  };
}
