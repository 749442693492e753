// A guardian's no to any form stays on record. From then on only staff choose whom to ask, or she could ask herself.

import { day, second } from '@finlit/shared/time/units';
import { countForMailbox, findCounted } from '../../db/mailbox-counts';
import { isAmong } from '../../db/narrowing';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { upgradeOfRows } from '../../db/upgrade';

/** By then the youngest student is 18. */
const refusalLife = 5 * 366 * day;

function selectRefusals(db: Database, userIds: readonly string[]) {
  return db
    .selectFrom('consents')
    .innerJoin('consentDecisions as decisions', 'decisions.consentId', 'consents.id')
    .select(['consents.userId', 'decisions.guardianEmail'])
    .where(isAmong('consents.userId', userIds))
    .where('decisions.decision', '!=', 'signed');
}

/** Those whose guardian has ever said no, to this account or to another of the same mailbox. */
export async function findEverRefused(
  db: Database,
  userIds: readonly string[],
  now: number,
): Promise<Set<string>> {
  const people = await db
    .selectFrom('users')
    .select(['id as userId', 'email'])
    .where(isAmong('id', userIds))
    .execute();
  const cases = people.map((person) => ({ ...person, kind: 'guardian said no' as const }));
  const refused = [...(await selectRefusals(db, userIds).execute()), ...(await findCounted(db, cases, now))];
  return new Set(refused.map(({ userId }) => userId));
}

export async function wasEverRefused(db: Database, userId: string, now: number): Promise<boolean> {
  return (await findEverRefused(db, [userId], now)).has(userId);
}

/** Makes a no outlast her account, and ends the links that she has had sent to anyone who has not said it. */
export async function upholdRefusals(work: Work, userId: string): Promise<void> {
  const { tx, now } = work;
  const refusals = await selectRefusals(tx, [userId]).execute();
  if (refusals.length === 0) return;
  const { email } = await tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await countForMailbox(work, email, 'guardian said no', refusalLife);
  await tx
    .updateTable('consents')
    .set((eb) => ({
      guardianEmail: null,
      tokenHash: null,
      linkExpiresAt: now,
      requestCount: eb('requestCount', '+', 1),
    }))
    .where('userId', '=', userId)
    .where('status', '=', 'requested')
    .where('addressedByStaff', '=', 0)
    .where(
      'guardianEmail',
      'not in',
      refusals.map(({ guardianEmail }) => guardianEmail ?? ''),
    )
    .execute();
}

/** 1.0.0 did not note who gave an address, but staff's requests are in the audit log, within moments of them. */
export const refusalUpgrades = [
  upgradeOfRows('consents-addressed-by-staff', 'consents', async ({ tx }, consents) => {
    const waiting = consents.filter(({ status }) => status === 'requested');
    const entries = await tx
      .selectFrom('auditEntries')
      .select(['targetId', 'createdAt'])
      .where(
        isAmong(
          'targetId',
          waiting.map(({ userId }) => userId),
        ),
      )
      .where('route', '=', 'POST /consents')
      .execute();
    const byStaff = waiting.filter(({ userId, requestedAt }) =>
      entries.some(
        (entry) => entry.targetId === userId && Math.abs(entry.createdAt - (requestedAt ?? 0)) < second,
      ),
    );
    await tx
      .updateTable('consents')
      .set({ addressedByStaff: 1 })
      .where(
        isAmong(
          'id',
          byStaff.map(({ id }) => id),
        ),
      )
      .execute();
  }),
  upgradeOfRows('guardian-refusals', 'consentDecisions', async (work, decisions) => {
    const noes = decisions.filter(({ decision }) => decision !== 'signed').map(({ consentId }) => consentId);
    const students = await work.tx
      .selectFrom('consents')
      .select('userId')
      .distinct()
      .where(isAmong('id', noes))
      .execute();
    for (const { userId } of students) await upholdRefusals(work, userId);
  }),
];
