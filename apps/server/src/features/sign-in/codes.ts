import { randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { CodeMailing } from '@finlit/shared/mail/states';
import { day, minute } from '@finlit/shared/time/units';
import type { Selectable } from 'kysely';
import { upsert } from '../../db/dialect';
import { countForMailbox } from '../../db/mailbox-counts';
import type { Tables } from '../../db/tables';
import { newId } from '../../db/tokens';
import { transact, type Work } from '../../db/transact';
import { badFields, type Problem, tooMany } from '../../http/problem';
import type { WriteStep } from '../../http/route';
import type { Context } from '../../ports/context';
import { mailCode } from '../mail/public';

const codeLimits = {
  lifetime: 10 * minute,
  tries: 5,
  sendsPerLifetime: 10,
  failuresPerDay: 20,
  sendsToAliases: 50,
};

type CodeRow = Selectable<Tables['signInCodes']>;

/** A code has few possible values, so its hash is salted and slow. */
async function hashCode(code: string, salt: string): Promise<string> {
  const derive = promisify<string, string, number, { N: number }, Buffer>(scrypt);
  return `${salt}:${(await derive(code, salt, 32, { N: 4096 })).toString('base64url')}`;
}

/** Locks the address's row, and starts its counts afresh where their periods have ended. */
async function lockCounts({ tx, now }: Work, email: string): Promise<CodeRow> {
  await upsert(
    tx,
    tx.insertInto('signInCodes').values({ email, expiresAt: now, sendsSince: now, failuresSince: now }),
    { email },
  );
  const row = await tx
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  if (now >= row.sendsSince + codeLimits.lifetime) Object.assign(row, { sends: 0, sendsSince: now });
  if (now >= row.failuresSince + day) Object.assign(row, { failures: 0, failuresSince: now });
  if (row.failures >= codeLimits.failuresPerDay) {
    throw tooMany(
      `The limit is ${codeLimits.failuresPerDay} wrong codes a day. Try again tomorrow.`,
      row.failuresSince + day - now,
    );
  }
  return row;
}

async function save({ tx }: Work, row: CodeRow): Promise<void> {
  await tx.updateTable('signInCodes').set(row).where('email', '=', row.email).execute();
}

/** There is no end to a mailbox's `+` aliases, so they share a limit. Its plain address is never held up by them. */
async function limitAliases(work: Work, email: string): Promise<void> {
  const { count, expiresAt } = await countForMailbox(work, email, 'codes to aliases', codeLimits.lifetime);
  if (count <= codeLimits.sendsToAliases) return;
  throw tooMany(
    `The limit is ${codeLimits.sendsToAliases} codes in 10 minutes for one mailbox. Wait a little, then try again.`,
    expiresAt - work.now,
  );
}

/** Makes a code that replaces any earlier one, and mails or prints it. */
export async function sendCode(context: Context, email: string): Promise<void> {
  const code = context.demo?.code ?? randomInt(1_000_000).toString().padStart(6, '0');
  const codeHash = await hashCode(code, newId());
  await transact(context, async (work) => {
    const row = await lockCounts(work, email);
    if (row.sends >= codeLimits.sendsPerLifetime && !context.demo) {
      const wait = row.sendsSince + codeLimits.lifetime - work.now;
      throw tooMany(
        `The limit is ${codeLimits.sendsPerLifetime} codes in 10 minutes. Use the newest one, or wait a little.`,
        wait,
      );
    }
    if (email.includes('+')) await limitAliases(work, email);
    await save(work, {
      ...row,
      codeHash,
      tries: 0,
      sends: row.sends + 1,
      expiresAt: work.now + codeLimits.lifetime,
    });
  });
  await deliverCode(context, email, code);
}

/** Uses up the code, and runs `task` in the same transaction. */
export async function redeemCode<Result>(
  context: Context,
  { email, code }: { email: string; code: string },
  writeStep: WriteStep,
  task: (work: Work) => Promise<Result>,
): Promise<Result> {
  // The try is counted, and committed, before the code is compared, so parallel guesses gain nothing.
  const codeHash = await transact(context, async (work) => {
    const row = await lockCounts(work, email);
    if (!row.codeHash || row.expiresAt <= work.now || row.tries >= codeLimits.tries) throw spentCode();
    await save(work, { ...row, tries: row.tries + 1, failures: row.failures + 1 });
    return row.codeHash;
  });
  const given = await hashCode(code, codeHash.slice(0, codeHash.indexOf(':')));
  if (!timingSafeEqual(Buffer.from(given), Buffer.from(codeHash)))
    throw badFields({ code: "That code isn't right. Check it and try again." });

  return writeStep(async (work) => {
    const { numUpdatedRows } = await work.tx
      .updateTable('signInCodes')
      .set((eb) => ({ codeHash: null, failures: eb('failures', '-', 1) }))
      .where('email', '=', email)
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw spentCode();
    return task(work);
  });
}

function spentCode(): Problem {
  return badFields({ code: 'That code no longer works. Ask for a new one.' });
}

function deliverCode(context: Context, email: string, code: string): Promise<CodeMailing> {
  return mailCode(context, { email, code, expiresAt: context.clock.now() + codeLimits.lifetime });
}
