import type { ProgramMember } from '@finlit/shared/programs/contract';
import { insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';

export function selectMembers(db: Database, cohortId: string) {
  return db
    .selectFrom('cohortMembers')
    .innerJoin('users', 'users.id', 'cohortMembers.userId')
    .select([
      'users.id',
      'users.name',
      'users.email',
      'users.role',
      'users.verifiedAt',
      'cohortMembers.cohortId',
    ])
    .where('cohortMembers.cohortId', '=', cohortId);
}

export function toMember(
  row: Omit<ProgramMember, 'verified'> & { verifiedAt: number | null },
): ProgramMember {
  return { ...row, verified: row.verifiedAt !== null };
}

/** For volunteers and graduates. A student's place in a cohort follows from her enrollment. */
export async function addMembers(
  { tx, now }: Work,
  cohortId: string,
  userIds: readonly string[],
): Promise<void> {
  for (const batch of inBatches(userIds)) {
    const rows = batch.map((userId) => ({ cohortId, userId, createdAt: now }));
    await insertUnlessPresent(tx, tx.insertInto('cohortMembers').values(rows));
  }
}

export async function removeMember({ tx }: Work, cohortId: string, userId: string): Promise<void> {
  await tx
    .deleteFrom('cohortMembers')
    .where('cohortId', '=', cohortId)
    .where('userId', '=', userId)
    .execute();
}

export async function leaveAllCohorts({ tx }: Work, userId: string): Promise<void> {
  await tx.deleteFrom('cohortMembers').where('userId', '=', userId).execute();
}
