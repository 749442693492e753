import type { Caution } from '@finlit/shared/safeguarding/cautions';
import { looksTooOld } from '@finlit/shared/safeguarding/cautions';
import { sql } from 'kysely';
import { hasGuardianRefused } from '../../belonging/standing';
import { isAmong } from '../../db/narrowing';
import type { Database } from '../../db/tables';
import { findLikelyDuplicates } from '../people/public';
import { findDeclinedBefore } from './mailboxes';

/** What staff should know before they decide, by registration. */
export async function readCautions(
  db: Database,
  enrollmentIds: readonly string[],
  now: number,
): Promise<Map<string, Caution[]>> {
  const rows = await db
    .selectFrom('enrollments')
    .innerJoin('users', 'users.id', 'enrollments.userId')
    .select([
      'enrollments.id as enrollmentId',
      'userId',
      'programId',
      'users.id',
      'name',
      'email',
      'role',
      'schoolId',
      'birthMonth',
    ])
    .select(hasGuardianRefused(sql.ref('users.id'), sql.ref('enrollments.programId')).as('isRefused'))
    .where(isAmong('enrollments.id', enrollmentIds))
    .execute();
  const duplicatesOf = await findLikelyDuplicates(db, rows);
  const declined = await findDeclinedBefore(db, rows, now);
  return new Map(
    rows.map((row) => {
      const found = new Set<Caution>(duplicatesOf(row).map(({ reason }) => reason));
      if (looksTooOld(row, now)) found.add('too-old');
      if (declined.includes(row)) found.add('declined-before');
      if (row.isRefused) found.add('guardian-said-no');
      return [row.enrollmentId, [...found]];
    }),
  );
}
