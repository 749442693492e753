import { timingSafeEqual } from 'node:crypto';
import { isLongCode } from '@finlit/shared/sign-in/rules';
import { transact, type Work } from '../../db/transact';
import { badFields, type Problem } from '../../http/problem';
import type { WriteStep } from '../../http/route';
import type { Context } from '../../ports/context';
import { hashShortCode, inTurn, type LiveCode, lockCodes, readCodes, saveCodes } from './code-records';
import { hashLongCode } from './long-codes';

const spentCode = (): Problem => badFields({ code: 'That code no longer works. Ask for a new one.' });

export const unknownLongCode = (): Problem =>
  badFields({ code: "That code isn't right, or no longer works. Check it, or ask for a new one." });

/** A guess is a try at each short code that is live, so asking for many gives a guesser no better odds. */
async function countWrongGuess(work: Work, email: string): Promise<void> {
  const record = await lockCodes(work, email);
  await saveCodes(work, {
    ...record,
    codes: record.codes.map((code) => ({ ...code, tries: code.tries + 1 })),
    failures: record.failures + record.codes.filter(({ isLong }) => !isLong).length,
  });
}

/** Throws unless it is one of the address's live codes. */
async function findMatch(context: Context, email: string, code: string): Promise<LiveCode> {
  const { codes } = await readCodes(context.db, email, context.clock.now());
  if (isLongCode(code)) {
    const match = codes.find(({ hash }) => hash === hashLongCode(code));
    if (!match) throw unknownLongCode();
    return match;
  }
  const shortCodes = codes.filter(({ isLong }) => !isLong);
  if (shortCodes.length === 0) throw spentCode();
  for (const live of shortCodes) {
    const given = await hashShortCode(code, live.hash.slice(0, live.hash.indexOf(':')));
    if (timingSafeEqual(Buffer.from(given), Buffer.from(live.hash))) return live;
  }
  await transact(context, (work) => countWrongGuess(work, email));
  throw badFields({ code: "That code isn't right. Check it and try again." });
}

/** Uses up the address's codes, and runs `task` in the same transaction. */
export function redeemCode<Result>(
  context: Context,
  { email, code }: { email: string; code: string },
  writeStep: WriteStep,
  task: (work: Work) => Promise<Result>,
): Promise<Result> {
  return inTurn(email, async () => {
    const match = await findMatch(context, email, code);
    return writeStep(async (work) => {
      const record = await lockCodes(work, email);
      // Another server may have taken the code, or its last try, meanwhile.
      if (!record.codes.some(({ hash }) => hash === match.hash)) throw spentCode();
      await saveCodes(work, { ...record, codes: [] });
      return task(work);
    });
  });
}
