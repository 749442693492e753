import { minute, second } from '@finlit/shared/time/units';
import { upsert } from '../../db/dialect';
import { isAmong } from '../../db/narrowing';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { updateMany } from '../../db/update-many';
import { inBatches } from '../../db/values';
import type { MailFault } from '../../ports/mailer';
import { priorities } from './queue';

export const longestRetryDelay = 15 * minute;

type Ending = 'sent' | 'refused' | 'expired';

/** A message with no answer may well have arrived, so it gets one more try, and not one every few minutes for days. */
export function endingOf(fault: MailFault | null, earlierFault: string | null): Ending | null {
  if (!fault) return 'sent';
  if (fault.kind === 'refused') return 'refused';
  return fault.kind === 'unanswered' && fault.message === earlierFault ? 'expired' : null;
}

/** One try of an email from the queue. */
export interface Outcome {
  id: string;
  attempts: number;
  expiresAt: number;
  fault: MailFault | null;
  /** Null if it will be tried again. */
  state: Ending | null;
}

/** The end of a code, after all its tries. */
export interface CodeOutcome extends Omit<Outcome, 'id'> {
  to: string;
  state: Ending;
}

function toChange({ id, attempts, expiresAt, fault, state }: Outcome, now: number) {
  const tried = { id, attempts, fault: fault?.message ?? null };
  if (state) return { ...tried, state, settledAt: now };
  // In an outage the whole queue pauses, so the message itself need only make way for another.
  const longest = fault?.kind === 'outage' ? 30 * second : longestRetryDelay;
  return { ...tried, dueAt: Math.min(now + 10 * second * 4 ** (attempts - 1), now + longest, expiresAt) };
}

export function saveOutcomes({ tx, now }: Work, outcomes: Outcome[]): Promise<void> {
  return updateMany(
    tx,
    'emails',
    outcomes.map((outcome) => toChange(outcome, now)),
  );
}

/** Codes are counted like other mail. One that missed someone with an account is filed under her, so that staff can help. */
export async function saveCodeOutcomes({ tx, now }: Work, outcomes: CodeOutcome[]): Promise<void> {
  for (const batch of inBatches(outcomes)) {
    const missed = batch.filter(({ state }) => state !== 'sent').map(({ to }) => to);
    const people = await tx
      .selectFrom('users')
      .select(['id', 'email'])
      .where(isAmong('email', missed))
      .execute();
    const rows = batch.map(({ to, fault, ...outcome }) => ({
      ...outcome,
      id: newId(),
      kind: 'code' as const,
      priority: priorities.code,
      userId: people.find(({ email }) => email === to && outcome.state !== 'sent')?.id ?? null,
      fault: fault?.message ?? null,
      dueAt: now,
      settledAt: now,
      createdAt: now,
    }));
    await tx.insertInto('emails').values(rows).execute();
  }
}

/** Tells every server's staff pages whether mail is failing. Null says that it works. */
export async function saveServiceFault({ tx, now }: Work, fault: string | null): Promise<void> {
  if (fault === null) await tx.deleteFrom('mailFaults').where('id', '=', 'smtp').execute();
  else await upsert(tx, tx.insertInto('mailFaults').values({ id: 'smtp', fault, since: now }), { fault });
}
