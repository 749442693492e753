import type { StudentConsent } from '@finlit/shared/consent/contract';
import { statusOfConsent } from '@finlit/shared/consent/rules';
import { toInstant } from '@finlit/shared/time/units';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/tables';

/**
 * The students whom each form concerns: those registered for a program, or in a session's cohort.
 * Any student may come to an open event, so there it is those who have an RSVP or have asked a guardian.
 */
export function selectStudentsAsked(db: Database, subjectIds: string[]) {
  const asked = db
    .selectFrom('enrollments')
    .select(['programId as subjectId', 'userId'])
    .where('programId', 'in', subjectIds)
    .where('active', '=', 1)
    .union(
      db
        .selectFrom('sessions')
        .innerJoin('cohortMembers', 'cohortMembers.cohortId', 'sessions.cohortId')
        .select(['sessions.id as subjectId', 'userId'])
        .where('sessions.id', 'in', subjectIds),
    )
    .union(
      db
        .selectFrom('rsvps')
        .select(['sessionId as subjectId', 'userId'])
        .where('sessionId', 'in', subjectIds),
    )
    .union(
      // A signed form stays listed after she leaves or graduates, as it is the record of what was agreed.
      db
        .selectFrom('consents')
        .innerJoin('consentRequirements as rule', 'rule.id', 'consents.subjectId')
        .select(['subjectId', 'userId'])
        .where('subjectId', 'in', subjectIds)
        .where((eb) => eb('rule.kind', '=', 'event').or('consents.status', '=', 'signed')),
    );
  return db
    .selectFrom(asked.as('asked'))
    .innerJoin('users', 'users.id', 'asked.userId')
    .leftJoin('consents', (join) =>
      join.onRef('consents.userId', '=', 'asked.userId').onRef('consents.subjectId', '=', 'asked.subjectId'),
    )
    .where((eb) => eb('users.role', '=', 'student').or('consents.status', '=', 'signed'));
}

export function selectStudentConsents(db: Database, subjectId: string) {
  return selectStudentsAsked(db, [subjectId]).select([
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
