// An app store's reviewer needs a code that works again and again. It opens a made-up address, and only while staff
// have not vouched for its account, so it shows no more than any stranger gets by signing up.

import { randomInt } from 'node:crypto';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { forbidden } from '../../http/access';
import { hashLongCode, newLongCode } from './long-codes';

/** Stops the code, and ends every sign-in that it made. */
export async function closeReviewAccess({ tx }: Work): Promise<void> {
  await tx.deleteFrom('reviewCodes').execute();
  await tx.deleteFrom('signIns').where('method', '=', 'review').execute();
}

/** Replaces any earlier code. Nobody can hold an address under `.invalid`, so it is no real person's. */
export async function openReviewAccess(work: Work): Promise<{ email: string; code: string }> {
  await closeReviewAccess(work);
  const email = `store-reviewer-${randomInt(100_000, 1_000_000)}@review.invalid`;
  const code = newLongCode();
  await work.tx
    .insertInto('reviewCodes')
    .values({ email, codeHash: hashLongCode(code) })
    .execute();
  return { email, code };
}

export async function findReviewer(db: Database, code: string): Promise<string | undefined> {
  const reviewer = await db
    .selectFrom('reviewCodes')
    .leftJoin('users', 'users.email', 'reviewCodes.email')
    .select(['reviewCodes.email', 'users.verifiedAt', 'users.role'])
    .where('codeHash', '=', hashLongCode(code))
    .executeTakeFirst();
  if (reviewer?.verifiedAt || reviewer?.role === 'staff')
    throw forbidden(
      'Staff have verified this account, so its review code no longer works. Ask for a new one.',
    );
  return reviewer?.email;
}
