import { day } from '@finlit/shared/time/units';
import { insertUnlessPresent, upsert } from '../../db/dialect';
import type { Tables } from '../../db/tables';
import { hashToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { enqueue, type Job } from '../../jobs/job';

/** Longer than Clerk keeps a sign-in by default, or goes on retrying a webhook. */
const retirement = 90 * day;

/** Refuses a sign-in or a webhook from now on. False if it was refused already. */
export async function retireClerkId({ tx, now }: Work, idHash: string): Promise<boolean> {
  const row = { idHash, expiresAt: now + retirement };
  return (await insertUnlessPresent(tx, tx.insertInto('retiredClerkIds').values(row))) > 0;
}

export const deleteAtClerkJob: Job<{ clerkId: string }> = {
  kind: 'clerk.delete-person',
  queue: 'identity',
  attempts: 9,
  async run({ directory }, { clerkId }) {
    if (!directory) throw new Error("Clerk's keys are no longer set");
    await directory.remove(clerkId);
  },
};

/** Her tokens are refused for good from this commit on, however long Clerk takes to delete her. */
export async function forgetClerkPerson(work: Work, clerkId: string): Promise<void> {
  const { tx } = work;
  await insertUnlessPresent(tx, tx.insertInto('retiredClerkIds').values({ idHash: hashToken(clerkId) }));
  await tx.deleteFrom('clerkMirrors').where('clerkId', '=', clerkId).execute();
  await enqueue(work, deleteAtClerkJob, { clerkId }, { uniqueKey: `${deleteAtClerkJob.kind}:${clerkId}` });
}

export async function saveMirror({ tx }: Work, mirror: Tables['clerkMirrors']): Promise<void> {
  await upsert(tx, tx.insertInto('clerkMirrors').values(mirror), mirror);
}
