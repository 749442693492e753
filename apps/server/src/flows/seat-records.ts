import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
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
