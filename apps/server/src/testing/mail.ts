import { newId } from '../db/tokens';
import { transact } from '../db/transact';
import { inBatches } from '../db/values';
import type { NewEmail } from '../features/mail/queue';
import { queueEmails } from '../features/mail/queue';
import { createUsers } from '../features/people/service';
import type { Harness } from './harness';

/** Queues a notice's email for each of `count` new students, as if they had been notified a moment ago. */
export async function queueBacklog(
  { context }: Harness,
  count: number,
  { kind, expiresAt }: Pick<NewEmail, 'kind' | 'expiresAt'> = { kind: 'announcement' },
): Promise<void> {
  const ids = Array.from({ length: count }, newId);
  for (const batch of inBatches(ids)) {
    await transact(context, async (work) => {
      const students = batch.map((id) => ({
        name: 'Ana Lee',
        email: `${kind}-${id}@example.org`,
        role: 'student' as const,
      }));
      const notices = (await createUsers(work, students)).map((userId) => ({
        id: newId(),
        userId,
        kind: 'announcement' as const,
        title: 'Snow day',
        body: 'All of today’s sessions are off. Stay warm.',
        targetType: 'schedule' as const,
        targetId: '',
        sentAt: work.now,
        dispatchedAt: work.now,
      }));
      await work.tx.insertInto('notifications').values(notices).execute();
      await queueEmails(
        work,
        notices.map(({ id, userId }) => ({ kind, userId, aboutId: id, expiresAt })),
      );
    });
  }
}

/** A student with a seat in a program that requires consent. */
export async function prepareConsent({ add }: Harness) {
  const program = await add.program(await add.school());
  const subjectId = program.programId;
  const staff = await add.person('staff');
  const student = await add.person('student', { name: 'Ana Núñez' });
  await add.seat(program, student.id);
  await staff.call('PUT /consent-requirements/:id', {
    params: { id: subjectId },
    body: { required: true, text: 'I agree that she may take part.' },
  });
  return { staff, student, subjectId };
}
