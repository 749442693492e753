import type { RouteKey } from '@finlit/shared/api/types';
import type { FastifyRequest } from 'fastify';
import type { SqlBool } from 'kysely';
import { sql } from 'kysely';
import { insertUnlessPresent } from '../db/dialect';
import { hashToken } from '../db/tokens';
import type { Work } from '../db/transact';
import { inBatches } from '../db/values';

/** The same key with other values is a new request, as when a refused form is corrected. */
function hashOfRequest(
  { headers, url, body }: FastifyRequest,
  userId: string,
  route: RouteKey,
): string | undefined {
  const key = headers['idempotency-key'];
  return key
    ? hashToken(JSON.stringify([userId, key, route, url, Buffer.isBuffer(body) ? body.length : body]))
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

/** Answers kept for retries are copies of records, so other people's requests may hold her details too. */
export async function eraseStoredAnswers({ tx }: Work, userId: string): Promise<void> {
  // Found first and deleted by key, since a delete that scans would lock the whole table on MySQL.
  const keys = await tx
    .selectFrom('idempotencyKeys')
    .select('keyHash')
    .where((eb) => eb.or([eb('userId', '=', userId), sql<SqlBool>`instr(response, ${userId}) > 0`]))
    .execute();
  for (const batch of inBatches(keys.map(({ keyHash }) => keyHash)))
    await tx.deleteFrom('idempotencyKeys').where('keyHash', 'in', batch).execute();
}
