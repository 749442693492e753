import { hashToken, newToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { Problem } from '../../http/problem';
import { stopEmails } from '../people/public';

/** Tokens are stored hashed, so each email gets its own. */
export async function createUnsubscribeTokens<Email extends { userId: string }>(
  { tx, now }: Work,
  emails: Email[],
): Promise<(Email & { token: string })[]> {
  const withTokens = emails.map((email) => ({ ...email, token: newToken() }));
  const rows = withTokens.map(({ userId, token }) => ({
    tokenHash: hashToken(token),
    userId,
    createdAt: now,
  }));
  if (rows.length > 0) await tx.insertInto('unsubscribeLinks').values(rows).execute();
  return withTokens;
}

export async function unsubscribe(work: Work, token: string): Promise<void> {
  const link = await work.tx
    .selectFrom('unsubscribeLinks')
    .select('userId')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!link) throw new Problem(404, 'This link no longer works. You can turn emails off in your profile.');
  await stopEmails(work, link.userId);
}
