import type { RouteKey } from '@finlit/shared/api/types';
import type { FastifyRequest } from 'fastify';
import type { SqlBool } from 'kysely';
import { sql } from 'kysely';
import { insertUnlessPresent } from '../db/dialect';
import type { Database } from '../db/tables';
import { hashToken } from '../db/tokens';
import type { Work } from '../db/transact';
import { inBatches } from '../db/values';
import { conflict } from './problem';
import { Upload } from './upload';

/** Stands in for an answer that may not be kept. The key stays, or a retry would run again. It is no JSON. */
const erasedAnswer = 'erased';

/** SQLite limits the size of a condition. */
const mostNames = 200;

/** The same key with other values is a new request, as when a refused form is corrected. */
function hashOfRequest(
  { headers, url, body }: FastifyRequest,
  userId: string,
  route: RouteKey,
): string | undefined {
  const key = headers['idempotency-key'];
  const content = body instanceof Upload ? body.md5 : body;
  return key
    ? hashToken(
        JSON.stringify([userId, key, route, url, Buffer.isBuffer(content) ? content.length : content]),
      )
    : undefined;
}

/** Runs the task unless this request has been answered before, in which case it gives that answer again. */
export async function unlessRepeated(
  { tx, now, actorId: userId }: Work,
  request: FastifyRequest,
  route: RouteKey,
  task: () => Promise<unknown>,
): Promise<unknown> {
  const keyHash = userId && hashOfRequest(request, userId, route);
  if (!keyHash) return task();
  // A concurrent retry waits at this insert until the first attempt commits or fails.
  if (
    !(await insertUnlessPresent(
      tx,
      tx.insertInto('idempotencyKeys').values({ keyHash, userId, createdAt: now }),
    ))
  ) {
    const first = await tx
      .selectFrom('idempotencyKeys')
      .select('response')
      .where('keyHash', '=', keyHash)
      .executeTakeFirstOrThrow();
    if (first.response === erasedAnswer)
      throw conflict(
        'This was already saved, so it was not done again. Someone in it has since been deleted.',
        'already-done',
      );
    return first.response === null ? undefined : JSON.parse(first.response);
  }
  const answer = await task();
  if (answer !== undefined)
    await tx
      .updateTable('idempotencyKeys')
      .set({ response: JSON.stringify(answer) })
      .where('keyHash', '=', keyHash)
      .execute();
  return answer;
}

/**
 * Answers kept for retries are copies of records, so other people's requests may hold hers. They are known by her id.
 * Only a field such as `suggestedByName` names her without it, and then her name is all that the field holds.
 */
export async function eraseStoredAnswers(
  { tx }: Work,
  userId: string,
  names: readonly string[],
): Promise<void> {
  const signs = [userId, ...names.slice(0, mostNames).map((name) => `Name":${JSON.stringify(name)}`)];
  // Found first and changed by key, since a change that scans would lock the whole table on MySQL.
  const rows = await tx
    .selectFrom('idempotencyKeys')
    .select(['keyHash', 'userId'])
    .where((eb) =>
      eb.or([eb('userId', '=', userId), ...signs.map((sign) => sql<SqlBool>`instr(response, ${sign}) > 0`)]),
    )
    .execute();
  const hers = rows.filter((row) => row.userId === userId);
  const aboutHer = rows.filter((row) => row.userId !== userId);
  for (const keys of inBatches(hers.map(({ keyHash }) => keyHash)))
    await tx.deleteFrom('idempotencyKeys').where('keyHash', 'in', keys).execute();
  for (const keys of inBatches(aboutHer.map(({ keyHash }) => keyHash)))
    await tx
      .updateTable('idempotencyKeys')
      .set({ response: erasedAnswer })
      .where('keyHash', 'in', keys)
      .execute();
}

const hashOfReceipt = (receipt: string): string => hashToken(`receipt ${receipt}`);

/** For a change that ends her sign-in, so that she cannot retry it. The receipt is hers to make up, and names nobody. */
export async function keepReceipt({ tx, now }: Work, receipt: string): Promise<void> {
  await insertUnlessPresent(
    tx,
    tx.insertInto('idempotencyKeys').values({ keyHash: hashOfReceipt(receipt), userId: '', createdAt: now }),
  );
}

export async function hasReceipt(db: Database, receipt: string): Promise<boolean> {
  const kept = db
    .selectFrom('idempotencyKeys')
    .select('keyHash')
    .where('keyHash', '=', hashOfReceipt(receipt));
  return (await kept.executeTakeFirst()) !== undefined;
}
