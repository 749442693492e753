// An address's live codes and its counts. Anyone can ask for a code for any address, or guess at it, so nothing here
// may leave its owner without one that works: a new code replaces no other, and wrong guesses never end a long one.

import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { codeLifetime } from '@finlit/shared/sign-in/rules';
import { day } from '@finlit/shared/time/units';
import { upsert } from '../../db/dialect';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';

export const codeLimits = { tries: 5, sendsPerLifetime: 10, failuresPerDay: 20, sendsToAliases: 50 };

export interface LiveCode {
  hash: string;
  isLong: boolean;
  expiresAt: number;
  tries: number;
}

export interface CodeRecord {
  email: string;
  /** Newest first. */
  codes: LiveCode[];
  sends: number;
  sendsSince: number;
  failures: number;
  failuresSince: number;
}

/** A short code has few possible values, so its hash is salted and slow. It is worked out off the event loop. */
export async function hashShortCode(code: string, salt = newId()): Promise<string> {
  const derive = promisify<string, string, number, { N: number }, Buffer>(scrypt);
  return `${salt}:${(await derive(code, salt, 32, { N: 4096 })).toString('base64url')}`;
}

export const isBudgetSpent = ({ failures }: Pick<CodeRecord, 'failures'>): boolean =>
  failures >= codeLimits.failuresPerDay;

const findRow = preparedQuery((db, given: { email: string }) =>
  db.selectFrom('signInCodes').selectAll().where('email', '=', given.email),
);

/** Holds only the codes that still work, and starts its counts afresh where their periods have ended. */
export async function readCodes(db: Database, email: string, now: number): Promise<CodeRecord> {
  const [row] = await findRow(db, { email });
  const { sends, sendsSince } =
    row && now < row.sendsSince + codeLifetime ? row : { sends: 0, sendsSince: now };
  const { failures, failuresSince } =
    row && now < row.failuresSince + day ? row : { failures: 0, failuresSince: now };
  const codes = (JSON.parse(row?.codes ?? '[]') as LiveCode[]).filter(
    ({ isLong, expiresAt, tries }) =>
      expiresAt > now && (isLong || (tries < codeLimits.tries && !isBudgetSpent({ failures }))),
  );
  return { email, codes, sends, sendsSince, failures, failuresSince };
}

/** It must be the first thing in its transaction. */
export async function lockCodes({ tx, now }: Work, email: string): Promise<CodeRecord> {
  await upsert(
    tx,
    tx.insertInto('signInCodes').values({ email, expiresAt: now, sendsSince: now, failuresSince: now }),
    { email },
  );
  return readCodes(tx, email, now);
}

export async function saveCodes({ tx, now }: Work, { email, codes, ...counts }: CodeRecord): Promise<void> {
  await tx
    .updateTable('signInCodes')
    .set({ ...counts, codes: JSON.stringify(codes), expiresAt: codes[0]?.expiresAt ?? now })
    .where('email', '=', email)
    .execute();
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Takes an address's requests one at a time, so that a burst meets its limits before it costs a slow hash each. */
export async function inTurn<Result>(email: string, task: () => Promise<Result>): Promise<Result> {
  const mine = (lastInLine.get(email) ?? Promise.resolve()).then(task, task);
  lastInLine.set(email, mine);
  try {
    return await mine;
  } finally {
    if (lastInLine.get(email) === mine) lastInLine.delete(email);
  }
}
