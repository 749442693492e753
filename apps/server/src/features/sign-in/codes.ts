import { randomInt } from 'node:crypto';
import { type CodeMailing, describeCodeMailing } from '@finlit/shared/mail/states';
import type { CodeSent } from '@finlit/shared/sign-in/code-sent';
import { codeLifetime } from '@finlit/shared/sign-in/rules';
import { countForMailbox } from '../../db/mailbox-counts';
import type { Database } from '../../db/tables';
import { transact, type Work } from '../../db/transact';
import { Problem } from '../../http/problem';
import { type Allowance, codesFromNetwork } from '../../http/rate-limit';
import type { Context } from '../../ports/context';
import { describeFault } from '../../ports/faults';
import { mailCode } from '../mail/public';
import {
  type CodeRecord,
  codeLimits,
  hashShortCode,
  inTurn,
  isBudgetSpent,
  lockCodes,
  readCodes,
  saveCodes,
} from './code-records';
import { hashLongCode, newLongCode } from './long-codes';

/** A refusal after which her mailbox may hold a code that works, so the app goes on to ask for it. */
function pastLimit(detail: string, wait: number): Problem {
  return new Problem(429, detail, { code: 'check-your-mail', retryAfterSeconds: Math.ceil(wait / 1000) });
}

function pastSharedLimit(limit: string, wait: number): Problem {
  return pastLimit(
    `The limit is ${limit}. If you already have an account, check your email for a code all the same. If not, wait a little, then try again.`,
    wait,
  );
}

const hasSentEnough = ({ sends }: CodeRecord): boolean => sends >= codeLimits.sendsPerLifetime;

/** Only while a code that was sent still works. Otherwise a stranger could spend her sends, then her tries. */
function refuseAnother({ demo }: Context, record: CodeRecord, now: number): void {
  if (demo || !hasSentEnough(record) || record.codes.length === 0) return;
  throw pastLimit(
    `The limit is ${codeLimits.sendsPerLifetime} codes in 10 minutes. Use the newest one, or wait a little.`,
    record.sendsSince + codeLifetime - now,
  );
}

function addCode(work: Work, record: CodeRecord, hash: string, isLong: boolean): Promise<void> {
  const code = { hash, isLong, tries: 0, expiresAt: work.now + codeLifetime };
  return saveCodes(work, { ...record, codes: [code, ...record.codes], sends: record.sends + 1 });
}

/** There is no end to a mailbox's `+` aliases, so they share a limit. Its plain address is never held up by them. */
async function findAliasRefusal(work: Work, email: string): Promise<Problem | null> {
  const { count, expiresAt } = await countForMailbox(work, email, 'codes to aliases', codeLifetime);
  return count > codeLimits.sendsToAliases
    ? pastSharedLimit(
        `${codeLimits.sendsToAliases} codes in 10 minutes for one mailbox`,
        expiresAt - work.now,
      )
    : null;
}

async function hasAccount(db: Database, email: string): Promise<boolean> {
  return (
    (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) !== undefined
  );
}

/**
 * Strangers can spend a limit that she shares with them, so past it an address with an account still gets one code at
 * a time. It is a long one, since the answer to a short guess would show that it was sent.
 */
async function sendPastSharedLimit(context: Context, email: string): Promise<void> {
  const holdsOne = ({ codes }: CodeRecord): boolean => codes.some(({ isLong }) => isLong);
  const { db, clock } = context;
  if (holdsOne(await readCodes(db, email, clock.now())) || !(await hasAccount(db, email))) return;
  const code = newLongCode();
  await transact(context, async (work) =>
    addCode(work, await lockCodes(work, email), hashLongCode(code), true),
  );
  // Not awaited, since the wait would show it too.
  deliverCode(context, email, code).catch((error: unknown) =>
    context.log.error({ fault: describeFault(error) }, 'code not mailed'),
  );
}

/** Gives the code, or the refusal of a limit that the address shares with others. */
async function makeWithinLimits(
  context: Context,
  email: string,
  network: Allowance,
): Promise<string | Problem> {
  const { db, clock, demo } = context;
  const before = await readCodes(db, email, clock.now());
  const waitForNetwork = network.wait();
  if (waitForNetwork > 0) return pastSharedLimit(network.describe(), waitForNetwork);
  refuseAnother(context, before, clock.now());
  network.spend();

  const isLong = !demo && (isBudgetSpent(before) || hasSentEnough(before));
  const code = isLong ? newLongCode() : (demo?.code ?? randomInt(1_000_000).toString().padStart(6, '0'));
  const hash = isLong ? hashLongCode(code) : await hashShortCode(code);
  const refusal = await transact(context, async (work) => {
    const record = await lockCodes(work, email);
    refuseAnother(context, record, work.now);
    const aliasRefusal = email.includes('+') ? await findAliasRefusal(work, email) : null;
    // The demo's code is always the same, and has no limit.
    if (!aliasRefusal)
      await addCode(work, demo ? { ...record, codes: [], failures: 0 } : record, hash, isLong);
    return aliasRefusal;
  });
  return refusal ?? code;
}

/** Makes a code, and mails or prints it. It is a long one once short ones are no longer safe for the address. */
export async function sendCode(context: Context, email: string, ipAddress: string): Promise<CodeSent> {
  const network = codesFromNetwork(context.clock, ipAddress);
  const code = await inTurn(email, async () => {
    const made = await makeWithinLimits(context, email, network);
    if (!(made instanceof Problem)) return made;
    await sendPastSharedLimit(context, email);
    throw made;
  });
  // Behind the codes of quieter networks, or a stranger's flood would keep everyone's waiting until they expired.
  const mailing = await deliverCode(context, email, code, network.shareSpent());
  return { mailing, detail: describeCodeMailing(mailing) };
}

function deliverCode(context: Context, email: string, code: string, place = 0): Promise<CodeMailing> {
  return mailCode(context, { email, code, expiresAt: context.clock.now() + codeLifetime }, place);
}
