import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { decideRegistration, registrationRefusals } from '@finlit/shared/enrollment/rules';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { notFound, Problem } from '../../http/problem';
import { lockUser } from '../people/public';
import { findProgram, lockPrograms } from '../programs/public';
import { findDeclinedBefore, refuseCrowdedMailbox } from './mailboxes';
import { statusColumns } from './seats';
import { readEnrollment } from './store';

export async function register(work: Work, userId: string, programId: string): Promise<Enrollment> {
  const { tx, now } = work;
  await lockPrograms(work, [programId]);
  // Locked too, so that a change of role or a deletion cannot pass this registration unseen.
  const person = await lockUser(work, userId);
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
    person: { ...person, suspended: person.suspendedAt !== null },
    program,
    statuses: earlier.map(({ status }) => status),
  });
  if (!decision.ok) {
    const { reason } = decision;
    const isForbidden = reason === 'not-a-student' || reason === 'other-school';
    throw new Problem(isForbidden ? 403 : 409, registrationRefusals[reason], { code: reason });
  }

  const id = newId();
  const applicant = { userId, programId, email: person.email };
  await refuseCrowdedMailbox(work, applicant);
  // After a decline only staff can let her in, and a waitlist would do so by itself.
  const status = (await findDeclinedBefore(tx, [applicant], now)).length > 0 ? 'pending' : decision.status;
  // Only her newest registration can be reopened.
  await tx
    .updateTable('enrollments')
    .set({ lapsedFrom: null })
    .where('userId', '=', userId)
    .where('programId', '=', programId)
    .execute();
  await tx
    .insertInto('enrollments')
    .values({ ...statusColumns({ status }, now), id, userId, programId, createdAt: now })
    .execute();
  return readEnrollment(tx, id, now);
}
