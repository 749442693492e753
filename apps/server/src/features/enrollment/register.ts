import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { decideRegistration, registrationRefusals } from '@finlit/shared/enrollment/rules';
import { forUpdate } from '../../db/dialect';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { found, notFound, Problem } from '../../http/problem';
import { findProgram, lockPrograms } from '../programs/public';
import { backOfLine, standingColumns } from './seats';
import { readEnrollment } from './store';

export async function register(work: Work, userId: string, programId: string): Promise<Enrollment> {
  const { tx, now } = work;
  await lockPrograms(work, [programId]);
  // Locked too, so that a change of role or a deletion cannot pass this registration unseen.
  const person = await forUpdate(
    tx,
    tx.selectFrom('users').select(['role', 'schoolId']).where('id', '=', userId),
  ).executeTakeFirst();
  const program = await findProgram(tx, programId, now);
  if (!program || program.archived) {
    const { message } = notFound('program');
    throw new Problem(404, message, { fields: { programId: message } });
  }
  const earlier = await tx
    .selectFrom('enrollments')
    .select('status')
    .where('userId', '=', userId)
    .where('programId', '=', programId)
    .execute();

  const decision = decideRegistration({
    person: found(person, 'person'),
    program,
    statuses: earlier.map(({ status }) => status),
  });
  if (!decision.ok) {
    const { reason } = decision;
    const isForbidden = reason === 'not-a-student' || reason === 'other-school';
    throw new Problem(isForbidden ? 403 : 409, registrationRefusals[reason], { code: reason });
  }

  const id = newId();
  const { status } = decision;
  const waitlistOrder = status === 'waitlisted' ? await backOfLine(work, programId) : undefined;
  await tx
    .insertInto('enrollments')
    .values({ ...standingColumns({ status, waitlistOrder }, now), id, userId, programId, createdAt: now })
    .execute();
  return readEnrollment(tx, id, now);
}
