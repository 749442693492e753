import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { countOf } from '@finlit/shared/text/counts';
import type { Consequence } from '../db/effects';
import type { Work } from '../db/transact';
import { selectSeated, toRecords } from '../features/attendance/public';

/** The record of everyone who has a seat in these programs. Read before and after a change, it shows whose certificate that touches. */
export async function readSeatRecords(
  { tx, now }: Work,
  programIds: readonly string[],
): Promise<AttendanceRecord[]> {
  return toRecords(tx, await selectSeated(tx).where('programs.id', 'in', programIds).execute(), now);
}

/** The students who have a certificate in the first records, and none in the second. */
export function findCertifiedOnlyIn(
  records: readonly AttendanceRecord[],
  others: readonly AttendanceRecord[],
): string[] {
  const holdersIn = (list: readonly AttendanceRecord[]): Set<string> =>
    new Set(list.filter(({ completed }) => completed).map(({ userId }) => userId));
  const otherHolders = holdersIn(others);
  return [...holdersIn(records)].filter((userId) => !otherHolders.has(userId));
}

const certificateIsErased: Consequence = {
  code: 'certificate-erased',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'certificate is', 'certificates are')} erased, along with any shared link.`,
};

/** For an account that is about to be deleted. */
export async function stateLossOfCertificates({ tx, now, effects }: Work, userId: string): Promise<void> {
  const records = await toRecords(
    tx,
    await selectSeated(tx).where('enrollments.userId', '=', userId).execute(),
    now,
  );
  effects.state(
    certificateIsErased,
    records
      .filter(({ completed }) => completed)
      .map(({ id, programTitle }) => ({ userId, id, detail: programTitle })),
  );
}
