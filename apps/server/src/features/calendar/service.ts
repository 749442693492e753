import { toInstant } from '@finlit/shared/time/units';
import { upsert } from '../../db/dialect';
import type { Database } from '../../db/tables';
import { hashToken, newToken } from '../../db/tokens';
import type { Work } from '../../db/transact';

/** Gives the new secret. Only its hash is kept, and the old address stops working. */
export async function renewFeed({ tx, now }: Work, userId: string): Promise<string> {
  const token = newToken();
  const secret = { tokenHash: hashToken(token), createdAt: now };
  await upsert(tx, tx.insertInto('calendarFeeds').values({ userId, ...secret }), secret);
  return token;
}

export async function revokeFeed({ tx }: Work, userId: string): Promise<void> {
  await tx.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

export async function readFeedStatus(db: Database, userId: string): Promise<{ createdAt: string | null }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { createdAt: toInstant(feed?.createdAt ?? null) };
}
