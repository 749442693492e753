import type { Cohort, ProgramMember } from '@finlit/shared/programs/contract';
import type { Work } from '../../db/transact';
import { conflict, found } from '../../http/problem';
import { verifyPeople } from '../people/service';
import { readCohort } from '../programs/cohorts';
import { lockPrograms } from '../programs/lock';
import { addMembers, removeMember, selectMembers, toMember } from '../programs/members';
import { changeEnrollment } from './change';

async function readStanding(work: Work, cohort: Cohort, userId: string) {
  await lockPrograms(work, [cohort.programId]);
  await readCohort(work.tx, cohort.id);
  const standing = await work.tx
    .selectFrom('users')
    .leftJoin('enrollments', (join) =>
      join
        .onRef('enrollments.userId', '=', 'users.id')
        .on('enrollments.programId', '=', cohort.programId)
        .on('enrollments.status', '=', 'approved'),
    )
    .select(['users.role', 'enrollments.id as seatId', 'enrollments.cohortId as seatCohortId'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return found(standing, 'person');
}

/** Adds a volunteer or a graduate, or moves someone who has a seat over from another of the program's cohorts. */
export async function assignToCohort(work: Work, cohort: Cohort, userId: string): Promise<ProgramMember> {
  const { role, seatId } = await readStanding(work, cohort, userId);
  if (seatId) {
    await changeEnrollment(
      work,
      { id: seatId, programId: cohort.programId },
      { status: 'approved', cohortId: cohort.id },
    );
  } else if (role === 'student') {
    throw conflict('A student joins a cohort when her registration is approved.', 'not-approved');
  }
  await addMembers(work, cohort.id, [userId]);
  await verifyPeople(work, [userId]);
  return toMember(
    await selectMembers(work.tx, cohort.id).where('users.id', '=', userId).executeTakeFirstOrThrow(),
  );
}

/** Someone who holds a seat there loses it too, since nobody is approved without a cohort. */
export async function removeFromCohort(work: Work, cohort: Cohort, userId: string): Promise<void> {
  const { seatId, seatCohortId } = await readStanding(work, cohort, userId);
  if (seatId && seatCohortId === cohort.id)
    await changeEnrollment(work, { id: seatId, programId: cohort.programId }, { status: 'declined' });
  else await removeMember(work, cohort.id, userId);
}
