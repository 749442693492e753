import { hour } from '@finlit/shared/time/units';
import { sql } from 'kysely';
import { upsert } from '../../db/dialect';
import { readOrganization } from '../../db/organization';
import type { Database } from '../../db/tables';
import { transact, type Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { enqueue, type Job } from '../../jobs/job';
import type { Context } from '../../ports/context';
import { describeFault } from '../../ports/faults';
import { type Mail, MailRefusal } from '../../ports/mailer';
import { tally } from '../delivery/public';
import type { UserRow } from '../people/public';
import { mailableNameOf, vouchedNameColumns } from '../people/public';

const emailsPerRun = 20;
const mostAttempts = 4;

/** An imported person has given no birth month until she first signs in. */
function selectInvitable(db: Database) {
  return db
    .selectFrom('users')
    .where('users.birthMonth', 'is', null)
    .where('users.role', '!=', 'staff')
    .where('users.suspendedAt', 'is', null)
    .where('users.notifyByEmail', '=', 1);
}

/** Nothing is sent until staff ask. Someone who was invited already stays with the import that invited her. */
export async function listForInvitation(
  { tx }: Work,
  importId: string,
  userIds: readonly string[],
): Promise<void> {
  for (const batch of inBatches(userIds, 2000)) {
    const rows = tx.insertInto('invitations').values(batch.map((userId) => ({ userId, importId })));
    await upsert(tx, rows, {
      importId: sql`case when ${sql.ref('requestedAt')} is null then ${importId} else ${sql.ref('importId')} end`,
    });
  }
}

export async function countUninvited(db: Database, importIds: string[]): Promise<Map<string, number>> {
  if (importIds.length === 0) return new Map();
  const counts = await selectInvitable(db)
    .innerJoin('invitations', 'invitations.userId', 'users.id')
    .select((eb) => ['importId', eb.fn.countAll<number>().as('count')])
    .where('importId', 'in', importIds)
    .where('requestedAt', 'is', null)
    .groupBy('importId')
    .execute();
  return new Map(counts.map(({ importId, count }) => [importId, count]));
}

/** Gives how many people it invites. Asking again invites nobody. */
export async function requestInvitations(work: Work, importId: string): Promise<number> {
  const { tx, now } = work;
  const { numUpdatedRows } = await tx
    .updateTable('invitations')
    .set({ requestedAt: now, dueAt: now })
    .where('importId', '=', importId)
    .where('requestedAt', 'is', null)
    .where((eb) =>
      eb.exists(
        selectInvitable(tx).select('users.id').where('users.id', '=', sql.ref<string>('invitations.userId')),
      ),
    )
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return 0;
  const invited = await tx
    .selectFrom('invitations')
    .select('userId')
    .where('importId', '=', importId)
    .where('requestedAt', '=', now)
    .execute();
  work.effects.touch(invited.map(({ userId }) => userId));
  await enqueue(work, invitationJob, { importId });
  return Number(numUpdatedRows);
}

function toInvitation(
  { email, ...person }: Pick<UserRow, 'email' | 'name' | 'acceptedName' | 'verifiedAt'>,
  sender: string,
  publicUrl: string,
): Mail {
  return {
    to: email,
    subject: `Your place at ${sender} is ready`,
    text: [
      `Hi ${mailableNameOf(person) ?? 'there'},`,
      `${sender} has set up your account. Sign in with this email address, ${email}, to see your schedule, lessons and more:`,
      `${publicUrl}/sign-in`,
      "There's no password: we'll send you a code. If you weren't expecting this, you can ignore it, and we won't invite you again.",
    ].join('\n\n'),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}

async function invite(
  context: Context,
  { userId, attempts }: { userId: string; attempts: number },
  sender: string,
): Promise<void> {
  const { db, mailer, config, print } = context;
  const person = await selectInvitable(db)
    .select([...vouchedNameColumns, 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  let refusal: MailRefusal | undefined;
  if (person && !mailer) print(`Invitation for ${person.email} to sign in at ${config.publicUrl}/sign-in`);
  if (person && mailer) {
    await mailer.send(toInvitation(person, sender, config.publicUrl)).catch((error: unknown) => {
      if (!(error instanceof MailRefusal)) throw error;
      refusal = error;
    });
  }
  await transact(context, async (work) => {
    const triesAgain = refusal && !refusal.isFinal && attempts + 1 < mostAttempts;
    await work.tx
      .updateTable('invitations')
      .set({ attempts: attempts + 1, dueAt: triesAgain ? work.now + hour : null })
      .where('userId', '=', userId)
      .execute();
    if (person && mailer && !triesAgain)
      await tally(work, 'email', refusal ? 0 : 1, refusal ? [describeFault(refusal)] : []);
  });
}

/** Sends a few and then queues itself again, so that reminders never wait behind thousands of invitations. */
export const invitationJob: Job<{ importId: string }> = {
  kind: 'imports.invite',
  queue: 'mail',
  attempts: 7,
  async run(context, { importId }) {
    const { db, clock } = context;
    const { name: sender } = await readOrganization(db);
    const waiting = db
      .selectFrom('invitations')
      .select(['userId', 'attempts', 'dueAt'])
      .where('importId', '=', importId)
      .where('dueAt', 'is not', null)
      .orderBy('dueAt');
    for (const invitation of await waiting.where('dueAt', '<=', clock.now()).limit(emailsPerRun).execute())
      await invite(context, invitation, sender);
    const next = await waiting.limit(1).executeTakeFirst();
    if (next)
      await transact(context, (work) =>
        enqueue(work, invitationJob, { importId }, { runAt: Math.max(work.now, next.dueAt ?? 0) }),
      );
  },
};
