import { day } from '@finlit/shared/time/units';
import { hashToken, newToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { Problem } from '../../http/problem';
import type { Caller } from '../../ports/identity';
import { forgetClerkPerson, retireClerkId } from './clerk-records';

export const signInLifetime = 90 * day;

export async function startSignIn({ tx, now }: Work, email: string): Promise<string> {
  const user = await tx
    .selectFrom('users')
    .select('suspendedAt')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user?.suspendedAt)
    throw new Problem(403, 'This account is paused. Contact program staff.', { code: 'suspended' });
  const token = newToken();
  await tx
    .insertInto('signIns')
    .values({ tokenHash: hashToken(token), email, createdAt: now, expiresAt: now + signInLifetime })
    .execute();
  return token;
}

export async function endSignIn(work: Work, { externalId, signInHash }: Caller): Promise<void> {
  if (externalId) await retireClerkId(work, signInHash);
  else await work.tx.deleteFrom('signIns').where('tokenHash', '=', signInHash).execute();
}

/** Ends every sign-in of an address, and drops its code. */
export async function forgetAddress({ tx }: Work, email: string): Promise<void> {
  await tx.deleteFrom('signIns').where('email', '=', email).execute();
  await tx.deleteFrom('signInCodes').where('email', '=', email).execute();
}

/** Leaves no trace of someone's having signed in, here or at Clerk. */
export async function forgetCaller(
  work: Work,
  { email, externalId }: Pick<Caller, 'email' | 'externalId'>,
): Promise<void> {
  await forgetAddress(work, email);
  if (externalId) await forgetClerkPerson(work, externalId);
}
