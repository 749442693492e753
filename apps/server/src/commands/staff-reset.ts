import { SetupError } from '../config';
import { transact } from '../db/transact';
import { forgetAddress, removeSecondStep, tellOfSecondStep } from '../features/sign-in/public';
import type { Context } from '../ports/context';
import { readyDatabase } from './serve';

/** For someone who has lost both her authenticator app and her recovery codes. */
export async function resetSecondStep(context: Context, given: string): Promise<void> {
  await readyDatabase(context);
  const email = given.trim().toLowerCase();
  const user = await context.db
    .selectFrom('users')
    .innerJoin('secondSteps', 'secondSteps.userId', 'users.id')
    .select('users.id')
    .where('email', '=', email)
    .where('turnedOnAt', 'is not', null)
    .executeTakeFirst();
  if (!user) throw new SetupError(`Nobody with the address ${email} has a second step on.`);
  await transact(context, async (work) => {
    await removeSecondStep(work, user.id);
    // A lost phone may still be signed in, and a sign-in that was waiting at the second step would now be let through.
    await forgetAddress(work, email);
    await tellOfSecondStep(
      work,
      user.id,
      'Your second step was reset',
      "Set it up again in Profile. If you didn't ask for this, tell whoever runs your server.",
    );
  });
  const signIns = context.config.clerk
    ? "Her sign-ins at Clerk go on: end them in Clerk's dashboard if a device was lost."
    : 'Her sign-ins have ended.';
  context.print(`${email} no longer has a second step, and can set one up again. ${signIns}`);
}
