import { groupBy } from '@finlit/shared/lists/group-by';
import { countOf } from '@finlit/shared/text/counts';
import type { Consequence } from '../db/effects';
import { isAmong } from '../db/narrowing';
import type { Work } from '../db/transact';
import { announceEarned } from '../features/certificates/public';
import { notify } from '../features/notifications/public';
import { findCertifiedOnlyIn, readSeatRecords } from './seat-records';

const gainsCertificate: Consequence = {
  code: 'gets-certificate',
  say: (count) => `${countOf(count, 'student gains a certificate', 'students gain certificates')}.`,
};

const losesCertificate: Consequence = {
  code: 'loses-certificate',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'student loses her certificate', 'students lose their certificates')}, and shared links stop working.`,
};

/** Makes a change, then states who gains or loses a certificate of these programs by it, and tells them. */
export async function withCertificateChanges<Result>(
  work: Work,
  programIds: readonly string[],
  change: () => Promise<Result>,
): Promise<Result> {
  if (programIds.length === 0) return change();
  const before = groupBy(await readSeatRecords(work, programIds), ({ programId }) => programId);
  const result = await change();
  const after = groupBy(await readSeatRecords(work, programIds), ({ programId }) => programId);

  for (const [id, records] of after) {
    const title = records[0]?.programTitle ?? '';
    const gained = findCertifiedOnlyIn(records, before.get(id) ?? []);
    const lost = findCertifiedOnlyIn(before.get(id) ?? [], records);
    const toCases = (userIds: string[]) =>
      records
        .filter(({ userId }) => userIds.includes(userId))
        .map(({ userId, attended, counted }) => ({ userId, id, detail: `${attended} of ${counted}` }));
    work.effects.state(gainsCertificate, toCases(gained));
    work.effects.state(losesCertificate, toCases(lost));
    if (gained.length > 0) await announceEarned(work, { id, title }, gained);
    await notify(work, lost, {
      kind: 'essential',
      title: 'Your certificate has been taken back',
      body: `Program staff changed how attendance counts for ${title}. Ask them if this looks wrong.`,
      targetType: 'certificate',
      targetId: id,
    });
  }
  return result;
}

/** The programs whose attendance these sessions may be part of. */
export async function findProgramsOf(
  { tx, now }: Work,
  sessions: readonly { cohortId: string | null; startsAt: number }[],
): Promise<string[]> {
  const cohortIds = sessions.flatMap(({ cohortId, startsAt }) =>
    cohortId && startsAt <= now ? cohortId : [],
  );
  const cohorts = await tx
    .selectFrom('cohorts')
    .select('programId')
    .distinct()
    .where(isAmong('id', cohortIds))
    .execute();
  return cohorts.map(({ programId }) => programId);
}
