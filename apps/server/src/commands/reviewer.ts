import { SetupError } from '../config';
import { transact } from '../db/transact';
import { closeReviewAccess, openReviewAccess } from '../features/sign-in/public';
import type { Context } from '../ports/context';
import { readyDatabase } from './serve';

export async function addReviewer(context: Context): Promise<void> {
  if (context.config.clerk)
    throw new SetupError(
      'Clerk signs people in here, and takes no code of ours. Give the reviewer a mailbox that she can open.',
    );
  await readyDatabase(context);
  const { email, code } = await transact(context, openReviewAccess);
  context.print(
    `Reviewers sign in as ${email}. Tell staff not to verify that account: the code would stop working.`,
  );
  context.print(`Press "I have a sign-in card", and type this code, which can be used again: ${code}`);
}

export async function removeReviewer(context: Context): Promise<void> {
  await readyDatabase(context);
  await transact(context, closeReviewAccess);
  context.print('No review code works now, and the sign-ins that any made have ended.');
}
