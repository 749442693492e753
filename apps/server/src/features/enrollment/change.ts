import type { Enrollment } from '@finlit/shared/enrollment/contract';
import type { EnrollmentChange } from '@finlit/shared/enrollment/inputs';
import { canChange } from '@finlit/shared/enrollment/rules';
import { isActive } from '@finlit/shared/enrollment/statuses';
import type { Program } from '@finlit/shared/programs/contract';
import type { Work } from '../../db/transact';
import { conflict } from '../../http/problem';
import { verifyPeople } from '../people/public';
import { lockPrograms, readLiveProgram, removeMember } from '../programs/public';
import { tellStudents } from './notices';
import { backOfLine, promote, seat, setStanding } from './seats';
import { readEnrollment } from './store';

async function checkStillEligible({ tx }: Work, userId: string, program: Program): Promise<void> {
  const person = await tx
    .selectFrom('users')
    .select(['role', 'schoolId'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (person?.role !== 'student' || person.schoolId !== program.schoolId)
    throw conflict("She is no longer a student at this program's school.");
}

async function changeStatus(
  work: Work,
  program: Program,
  enrollment: Enrollment,
  { status, cohortId }: EnrollmentChange,
): Promise<void> {
  const { id, userId, status: from } = enrollment;
  if (!canChange(from, status))
    throw conflict(`This registration is ${from} now, so it cannot become ${status}.`, 'wrong-status');
  if (!isActive(from)) await checkStillEligible(work, userId, program);

  if (status === 'approved') {
    if (program.seatsLeft <= 0)
      throw conflict('This program is full. Raise its capacity to approve more students.', 'full');
    await seat(work, program, [enrollment], cohortId);
  } else {
    const waitlistOrder = status === 'waitlisted' ? await backOfLine(work, program.id) : undefined;
    await setStanding(work, [id], { status, waitlistOrder });
  }
  await tellStudents(
    work,
    [userId],
    program,
    from === 'approved' && status === 'declined' ? 'removed' : status,
  );

  if (from !== 'approved') return;
  if (enrollment.cohortId) await removeMember(work, enrollment.cohortId, userId);
  await promote(work, program.id, 1);
}

async function changeCohort(
  work: Work,
  program: Program,
  enrollment: Enrollment,
  cohortId: string,
): Promise<void> {
  if (enrollment.cohortId) await removeMember(work, enrollment.cohortId, enrollment.userId);
  await seat(work, program, [enrollment], cohortId);
  if (!program.ended) await tellStudents(work, [enrollment.userId], program, 'moved');
}

/** Asking for the status that it already has changes nothing and tells nobody, so a retry is safe. */
export async function changeEnrollment(
  work: Work,
  { id, programId }: { id: string; programId: string },
  change: EnrollmentChange,
): Promise<Enrollment> {
  const { tx, now } = work;
  const { status, cohortId, version } = change;
  await lockPrograms(work, [programId]);
  const program = await readLiveProgram(tx, programId, now);
  const enrollment = await readEnrollment(tx, id, now);
  if (version !== undefined && version !== enrollment.version)
    throw conflict(`Someone else changed this registration first. It is ${enrollment.status} now.`, 'stale');

  if (status !== enrollment.status) await changeStatus(work, program, enrollment, change);
  else if (status === 'approved' && cohortId && cohortId !== enrollment.cohortId)
    await changeCohort(work, program, enrollment, cohortId);

  // Only staff can ask for these two, and doing so vouches for her.
  if (status === 'approved' || status === 'waitlisted') await verifyPeople(work, [enrollment.userId]);
  return readEnrollment(tx, id, now);
}
