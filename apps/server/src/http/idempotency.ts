import type { RouteKey } from '@finlit/shared/api/types';
import type { FastifyRequest } from 'fastify';
import type { SqlBool } from 'kysely';
import { sql } from 'kysely';
import { insertUnlessPresent } from '../db/dialect';
import type { Database, Tables } from '../db/tables';
import { hashToken } from '../db/tokens';
import type { Work } from '../db/transact';
import { inBatches } from '../db/values';
import { conflict } from './problem';

/** Stands in for an answer that may not be kept. The key stays, or a retry would run again. It is no JSON. */
const erasedAnswer = 'erased';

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

/** As a whole word of some text in it, so that Ann is not found in "Announcement". */
function holdsAny(response: string, words: readonly string[]): boolean {
  const escaped = words.map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(?:${escaped.join('|')})(?![\\p{L}\\p{N}])`, 'u');
  const isIn = (value: unknown): boolean =>
    typeof value === 'string' ? pattern.test(value) : Object.values(value ?? {}).some(isIn);
  return isIn(JSON.parse(response));
}

/** Answers kept for retries are copies of records, so other people's requests may hold her id, names or address too. */
export async function eraseStoredAnswers(
  { tx }: Work,
  userId: string,
  details: readonly string[],
): Promise<void> {
  const words = [userId, ...details];
  // Found first and changed by key, since a change that scans would lock the whole table on MySQL.
  const found = new Map<string, Tables['idempotencyKeys']>();
  for (const batch of inBatches(words, 50)) {
    const tests = batch.map(
      (word) => sql<SqlBool>`instr(response, ${JSON.stringify(word).slice(1, -1)}) > 0`,
    );
    const rows = await tx
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where((eb) => eb.or([eb('userId', '=', userId), ...tests]))
      .execute();
    for (const row of rows) found.set(row.keyHash, row);
  }
  const hers = [...found.values()].filter((row) => row.userId === userId);
  const aboutHer = [...found.values()].filter(
    (row) =>
      row.userId !== userId && row.response !== erasedAnswer && holdsAny(row.response ?? 'null', words),
  );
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
