// A staff member's authenticator app (RFC 6238), and the recovery codes that stand in for it.

import { isLongCode } from '@finlit/shared/sign-in/rules';
import { day } from '@finlit/shared/time/units';
import type { Selectable } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import { forUpdate, upsert } from '../../db/dialect';
import { readOrganization } from '../../db/organization';
import type { Tables } from '../../db/tables';
import type { Work } from '../../db/transact';
import type { Member } from '../../http/access';
import { badFields, conflict, type Problem, tooMany } from '../../http/problem';
import { notify } from '../notifications/public';
import { hashLongCode, newLongCode } from './long-codes';
import { signInLifetime } from './service';

const failuresPerDay = 10;
const recoveryCodeCount = 10;

type Step = Selectable<Tables['secondSteps']>;

function lockStep({ tx }: Work, userId: string): Promise<Step | undefined> {
  return forUpdate(
    tx,
    tx.selectFrom('secondSteps').selectAll().where('userId', '=', userId),
  ).executeTakeFirst();
}

async function update({ tx }: Work, userId: string, changes: Partial<Step>): Promise<void> {
  await tx.updateTable('secondSteps').set(changes).where('userId', '=', userId).execute();
}

export function tellOfSecondStep(work: Work, userId: string, title: string, body: string): Promise<void> {
  return notify(work, [userId], { kind: 'essential', title, body, targetType: 'profile', targetId: 'me' });
}

/** The half minute that the code is from, give or take one for a phone's clock. Null for one that is wrong or used. */
function counterOf({ secret, lastCounter }: Step, token: string, timestamp: number): number | null {
  const totp = new TOTP({ secret });
  const delta = totp.validate({ token, timestamp, afterCounter: lastCounter });
  return delta === null ? null : totp.counter({ timestamp }) + delta;
}

export const wrongAppCode = (): Problem =>
  badFields({ code: "That code isn't right, or was just used. Type the next one that your app shows." });

const alreadyOn = (): Problem =>
  conflict("Your second step is already on. If you weren't shown recovery codes, replace them in Profile.");

/** The same sign-in gets the same key again, since a phone may reload the page while she is in the other app. */
export async function startSetUp(
  work: Work,
  { viewer, caller }: Member,
): Promise<{ key: string; link: string }> {
  const { tx, now } = work;
  const earlier = await lockStep(work, viewer.id);
  if (earlier?.turnedOnAt) throw alreadyOn();
  const secret = earlier?.startedBy === caller.signInHash ? earlier.secret : new Secret({ size: 20 }).base32;
  const started = { secret, startedBy: caller.signInHash };
  const row = { ...started, userId: viewer.id, recoveryHashes: '[]', failuresSince: now };
  await upsert(tx, tx.insertInto('secondSteps').values(row), started);
  // In the link, a colon ends the issuer's name.
  const issuer = (await readOrganization(tx)).name.replaceAll(':', '');
  return { key: secret, link: new TOTP({ secret, issuer, label: caller.email }).toString() };
}

export async function notePass({ tx, now }: Work, { viewer, caller }: Member): Promise<void> {
  const pass = { userId: viewer.id, expiresAt: now + signInLifetime };
  await upsert(
    tx,
    tx.insertInto('secondStepPasses').values({ ...pass, signInHash: caller.signInHash }),
    pass,
  );
}

/** The earlier ones stop working. */
export async function renewRecoveryCodes(work: Work, userId: string): Promise<string[]> {
  const codes = Array.from({ length: recoveryCodeCount }, newLongCode);
  await update(work, userId, { recoveryHashes: JSON.stringify(codes.map(hashLongCode)) });
  return codes;
}

/** Gives her recovery codes. Her other sign-ins owe the step from now on. */
export async function turnOn(work: Work, member: Member, code: string): Promise<string[]> {
  const userId = member.viewer.id;
  const step = await lockStep(work, userId);
  if (step?.turnedOnAt) throw alreadyOn();
  if (step?.startedBy !== member.caller.signInHash)
    throw conflict('Set-up was not started here, or was started again on another device. Start it again.');
  const lastCounter = counterOf(step, code, work.now);
  if (lastCounter === null) throw wrongAppCode();
  await update(work, userId, { turnedOnAt: work.now, lastCounter });
  await notePass(work, member);
  await tellOfSecondStep(
    work,
    userId,
    'Your second step is on',
    'Signing in now takes your authenticator app. If you have not saved your recovery codes, replace them in Profile.',
  );
  return renewRecoveryCodes(work, userId);
}

export async function removeSecondStep({ tx }: Work, userId: string): Promise<void> {
  await tx.deleteFrom('secondSteps').where('userId', '=', userId).execute();
  await tx.deleteFrom('secondStepPasses').where('userId', '=', userId).execute();
}

async function useUpRecoveryCode(work: Work, { userId, recoveryHashes }: Step, code: string): Promise<void> {
  const hashes: string[] = JSON.parse(recoveryHashes);
  const others = hashes.filter((hash) => hash !== hashLongCode(code));
  if (others.length === hashes.length)
    throw badFields({ code: "That recovery code isn't right, or has been used." });
  await update(work, userId, { recoveryHashes: JSON.stringify(others) });
}

/**
 * Uses up a code from her app, or a recovery code. False for a wrong one that was counted, which has to be committed.
 * Only someone who is past the first step can guess, and no guessing stops a recovery code from working.
 */
export async function useUpCode(work: Work, userId: string, code: string): Promise<boolean> {
  const { now } = work;
  const step = await lockStep(work, userId);
  if (!step?.turnedOnAt) throw conflict('Your second step is not on.');
  if (isLongCode(code)) {
    await useUpRecoveryCode(work, step, code);
    return true;
  }
  const { failures, failuresSince } =
    now < step.failuresSince + day ? step : { failures: 0, failuresSince: now };
  if (failures >= failuresPerDay)
    throw tooMany(
      `The limit is ${failuresPerDay} wrong codes a day. Use a recovery code, or try again tomorrow.`,
      failuresSince + day - now,
    );
  const lastCounter = counterOf(step, code, now);
  await update(
    work,
    userId,
    lastCounter === null ? { failures: failures + 1, failuresSince } : { lastCounter },
  );
  if (lastCounter === null && failures + 1 === failuresPerDay)
    // The guesser is acting as her, and what she does herself would not reach her as news.
    await tellOfSecondStep(
      { ...work, actorId: undefined },
      userId,
      'Many wrong codes at your second step',
      "If it wasn't you, someone can read your email. Change its password, then end your other sign-ins in Profile.",
    );
  return lastCounter !== null;
}
