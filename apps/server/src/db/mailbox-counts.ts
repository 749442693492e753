// An account can be deleted and made again, or made many times under aliases. So what must hold all the same is
// counted by mailbox. A row has a hash of the mailbox and no user id, and outlives the account until it expires.

import { mailboxOf } from '@finlit/shared/people/mailbox';
import { forUpdate, upsert } from './dialect';
import type { Database, Tables } from './tables';
import { hashToken } from './tokens';
import type { Work } from './transact';

type Counted =
  'concerns' | 'codes to aliases' | 'guardian said no' | `consent emails ${string}` | `declined ${string}`;

type Row = Tables['mailboxCounts'];

function keyOf(email: string, kind: string): Pick<Row, 'id' | 'mailboxHash' | 'kind'> {
  const mailboxHash = hashMailbox(email);
  return { id: hashToken(mailboxHash + kind), mailboxHash, kind };
}

const hashMailbox = (email: string): string => hashToken(mailboxOf(email));

/** Adds one, and gives the count so far. It runs for `period` from the first. Locks the row. */
export async function countForMailbox(
  { tx, now }: Work,
  email: string,
  kind: Counted,
  period: number,
): Promise<Pick<Row, 'count' | 'expiresAt'>> {
  const key = keyOf(email, kind);
  await upsert(tx, tx.insertInto('mailboxCounts').values({ ...key, count: 0, expiresAt: now }), { kind });
  const held = tx.selectFrom('mailboxCounts').select(['count', 'expiresAt']).where('id', '=', key.id);
  const { count, expiresAt } = await forUpdate(tx, held).executeTakeFirstOrThrow();
  const next = expiresAt > now ? { count: count + 1, expiresAt } : { count: 1, expiresAt: now + period };
  await tx.updateTable('mailboxCounts').set(next).where('id', '=', key.id).execute();
  return next;
}

/** Those of the cases that have a count running. */
export async function findCounted<Case extends { email: string; kind: Counted }>(
  db: Database,
  cases: readonly Case[],
  now: number,
): Promise<Case[]> {
  if (cases.length === 0) return [];
  const ids = cases.map(({ email, kind }) => keyOf(email, kind).id);
  const rows = await db
    .selectFrom('mailboxCounts')
    .select('id')
    .where('id', 'in', ids)
    .where('expiresAt', '>', now)
    .execute();
  return cases.filter((_, index) => rows.some(({ id }) => id === ids[index]));
}

/** A change of address starts nothing afresh. */
export async function carryCountsOver({ tx, now }: Work, from: string, to: string): Promise<void> {
  const read = (email: string) =>
    tx
      .selectFrom('mailboxCounts')
      .selectAll()
      .where('mailboxHash', '=', hashMailbox(email))
      .where('expiresAt', '>', now)
      .execute();
  const there = await read(to);
  for (const { kind, count, expiresAt } of await read(from)) {
    if (there.some((row) => row.kind === kind && row.count >= count)) continue;
    const row = { ...keyOf(to, kind), count, expiresAt };
    await upsert(tx, tx.insertInto('mailboxCounts').values(row), row);
  }
}

export async function forgetMailbox({ tx }: Work, email: string): Promise<void> {
  await tx.deleteFrom('mailboxCounts').where('mailboxHash', '=', hashMailbox(email)).execute();
}
