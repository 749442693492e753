import { forUpdate } from '../../db/dialect';
import type { Work } from '../../db/transact';
import type { UserRow } from '../people/public';
import { lockUser } from '../people/public';
import { lockPrograms } from '../programs/public';

/** The read is a locking one, which does not fix MySQL's view, so seats are still counted afresh afterwards. */
export async function lockProgramsOf(work: Work, userIds: readonly string[]): Promise<void> {
  const enrollments = work.tx.selectFrom('enrollments').select('programId').where('userId', 'in', userIds);
  const rows = await forUpdate(work.tx, enrollments).execute();
  await lockPrograms(
    work,
    rows.map(({ programId }) => programId),
  );
}

/** Starts a change that may free her seats or move her in a line: locks her programs, then her row. */
export async function lockPerson(work: Work, userId: string): Promise<UserRow> {
  await lockProgramsOf(work, [userId]);
  return lockUser(work, userId);
}
