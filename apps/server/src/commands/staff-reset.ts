import { SetupError } from '../config';
import { transact } from '../db/transact';
import {
  endSignIn,
  forgetAddress,
  readLiveSignIns,
  removeSecondStep,
  tellOfSecondStep,
} from '../features/sign-in/public';
import { Problem } from '../http/problem';
import type { Context } from '../ports/context';
import { readyDatabase } from './serve';

/** For someone who has lost both her authenticator app and her recovery codes. */
export async function resetSecondStep(context: Context, given: string): Promise<void> {
  await readyDatabase(context);
  const email = given.trim().toLowerCase();
  const user = await context.db
    .selectFrom('users')
    .innerJoin('secondSteps', 'secondSteps.userId', 'users.id')
    .select(['users.id', 'users.clerkId'])
    .where('email', '=', email)
    .where('turnedOnAt', 'is not', null)
    .executeTakeFirst();
  if (!user) throw new SetupError(`Nobody with the address ${email} has a second step on.`);
  const externalId = context.directory && user.clerkId;
  const signIns = await readLiveSignIns(context, { email, externalId }).catch((error: unknown) => {
    throw error instanceof Problem ? new SetupError(`${error.message}. Nothing was changed.`) : error;
  });
  await transact(context, async (work) => {
    await removeSecondStep(work, user.id);
    // A lost phone may still be signed in, and a sign-in that was waiting at the second step would now be let through.
    for (const { id } of signIns) await endSignIn(work, { externalId, signInHash: id });
    await forgetAddress(work, email);
    await tellOfSecondStep(
      work,
      user.id,
      'Your second step was reset',
      "Set it up again in Profile. If you didn't ask for this, tell whoever runs your server.",
    );
  });
  context.print(`${email} no longer has a second step, and can set one up again. Her sign-ins have ended.`);
}
