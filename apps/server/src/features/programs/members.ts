import type { ProgramMember } from '@finlit/shared/programs/contract';
import { selectMemberships } from '../../belonging/membership';
import type { Database } from '../../db/tables';

export function selectCohortPeople(db: Database, cohortId: string) {
  return selectMemberships(db)
    .innerJoin('users', 'users.id', 'membership.userId')
    .select([
      'users.id',
      'users.name',
      'users.email',
      'users.role',
      'users.verifiedAt',
      'membership.cohortId',
    ])
    .where('membership.cohortId', '=', cohortId);
}

export function toMember(
  row: Omit<ProgramMember, 'verified'> & { verifiedAt: number | null },
): ProgramMember {
  return { ...row, verified: row.verifiedAt !== null };
}
