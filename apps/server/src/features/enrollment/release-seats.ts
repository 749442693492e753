import type { Program } from '@finlit/shared/programs/contract';
import { hasEnded } from '@finlit/shared/programs/rules';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { removeMember } from '../programs/public';
import { tellStudents } from './notices';
import { promote, setStanding } from './seats';
import { selectEnrollments } from './store';

/**
 * For people who stop being students, or leave: withdraws their requests and their seats in running programs,
 * and promotes the next in line. A seat in a program that has ended is history, and stays.
 * The caller has locked the programs from `findProgramIdsOf`. Pass a whole class at once,
 * so that none of its members is promoted into a seat that she then gives up.
 */
export async function releaseSeats(
  work: Work,
  people: string | readonly string[],
  { keepCohorts = false, tell = true } = {},
): Promise<void> {
  const { tx, now } = work;
  const freed = new Map<string, number>();
  for (const userIds of inBatches([people].flat())) {
    const active = await selectEnrollments(tx)
      .where('enrollments.userId', 'in', userIds)
      .where('enrollments.active', '=', 1)
      .where('programs.archivedAt', 'is', null)
      .execute();
    const leaving = active.filter((row) => row.status !== 'approved' || !hasEnded(row, now));
    await setStanding(
      work,
      leaving.map(({ id }) => id),
      { status: 'withdrawn' },
    );
    for (const { userId, programId, programTitle, cohortId } of leaving) {
      if (tell) await tellStudents(work, [userId], { id: programId, title: programTitle }, 'withdrawn');
      if (!cohortId) continue;
      if (!keepCohorts) await removeMember(work, cohortId, userId);
      freed.set(programId, (freed.get(programId) ?? 0) + 1);
    }
  }
  for (const [programId, count] of freed) await promote(work, programId, count);
}

/** For a locked program that is about to be archived. Approved enrollments stay, as its history. */
export async function closeEnrollment(work: Work, program: Program): Promise<void> {
  const active = await work.tx
    .selectFrom('enrollments')
    .select(['id', 'userId', 'status'])
    .where('programId', '=', program.id)
    .where('active', '=', 1)
    .execute();
  const waiting = active.filter(({ status }) => status !== 'approved');
  await setStanding(
    work,
    waiting.map(({ id }) => id),
    { status: 'withdrawn' },
  );
  if (!program.ended)
    await tellStudents(
      work,
      active.map(({ userId }) => userId),
      program,
      'cancelled',
    );
}
