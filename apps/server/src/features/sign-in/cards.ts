// A card lets in a student whose school blocks our mail. Its code is given once, to whoever prints it.

import type { SignInCard } from '@finlit/shared/sign-in/contract';
import { cardLifetime } from '@finlit/shared/sign-in/rules';
import { countOf } from '@finlit/shared/text/counts';
import { toInstant } from '@finlit/shared/time/units';
import { insertedValue, upsert } from '../../db/dialect';
import { asPeople, type Consequence } from '../../db/effects';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { notify } from '../notifications/public';
import { hashLongCode, newLongCode } from './long-codes';
import { unknownLongCode } from './redeem-code';

const replacesCards: Consequence = {
  code: 'replaces-cards',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'student has a card that is', 'students have cards that are')} not used yet, and will stop working.`,
};

/** Each replaces the card that she had. */
export async function issueCards(
  work: Work,
  students: readonly { id: string; name: string }[],
): Promise<SignInCard[]> {
  const { tx, now, effects } = work;
  const ids = students.map(({ id }) => id);
  const earlier = tx.selectFrom('signInCards').select('userId').where('userId', 'in', ids);
  const holders = await earlier.where('expiresAt', '>', now).execute();
  effects.state(replacesCards, asPeople(holders.map(({ userId }) => userId)));

  const expiresAt = now + cardLifetime;
  const cards = students.map(({ id, name }) => ({ userId: id, name, code: newLongCode() }));
  const rows = cards.map(({ userId, code }) => ({ userId, codeHash: hashLongCode(code), expiresAt }));
  await upsert(tx, tx.insertInto('signInCards').values(rows), {
    codeHash: insertedValue(tx, 'codeHash'),
    expiresAt,
  });
  effects.touch(ids);
  await notify(work, ids, {
    kind: 'essential',
    title: 'Staff made you a sign-in card',
    body: "It signs you in once, with no email, within 14 days. If you weren't given it, tell program staff.",
    targetType: 'profile',
    targetId: 'me',
  });
  return cards.map((card) => ({ ...card, expiresAt: toInstant(expiresAt) }));
}

/** The address that a card signs in. It opens a student's account only, whatever she was when it was printed. */
export async function findCardHolder(db: Database, code: string, now: number): Promise<string | undefined> {
  const holder = await db
    .selectFrom('signInCards')
    .innerJoin('users', 'users.id', 'signInCards.userId')
    .select('users.email')
    .where('codeHash', '=', hashLongCode(code))
    .where('expiresAt', '>', now)
    .where('users.role', '=', 'student')
    .executeTakeFirst();
  return holder?.email;
}

export async function useUpCard({ tx }: Work, code: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('signInCards')
    .where('codeHash', '=', hashLongCode(code))
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw unknownLongCode();
}

export async function cancelCard({ tx }: Work, email: string): Promise<void> {
  const user = await tx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (user) await tx.deleteFrom('signInCards').where('userId', '=', user.id).execute();
}
