import { randomBytes } from 'node:crypto';
import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import type { CertificateLink } from '@finlit/shared/certificates/contract';
import type { SharingInput } from '@finlit/shared/certificates/inputs';
import { sql } from 'kysely';
import { upsert } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { toBit } from '../../db/values';
import { selectSeated, toRecords } from '../attendance/public';
import { sharingColumns, toLink } from './links';

export type Certificate = AttendanceRecord & { link: CertificateLink | null };

export function selectWithSharing(db: Database) {
  return selectSeated(db)
    .leftJoin('certificates', 'certificates.id', 'enrollments.id')
    .select(sharingColumns);
}

/** A certificate exists for as long as the record earns it, so a corrected mark takes effect everywhere at once. */
export async function findCertificate(
  db: Database,
  key: { id: string } | { token: string },
  { now, publicUrl }: { now: number; publicUrl: string },
): Promise<Certificate | null> {
  const rows = await selectWithSharing(db)
    .where((eb) => ('id' in key ? eb('enrollments.id', '=', key.id) : eb('shareToken', '=', key.token)))
    .execute();
  const [record] = await toRecords(db, rows, now);
  return record?.completed ? { ...record, link: toLink(record, publicUrl) } : null;
}

/** A link that is already shared keeps its address. One that was turned off never comes back. */
export async function shareCertificate(
  { tx }: Work,
  { id, userId }: Certificate,
  choices: SharingInput,
): Promise<void> {
  // Short enough to type from paper, and still beyond guessing.
  const shareToken = randomBytes(12).toString('hex');
  const shown = {
    showFullName: toBit(choices.showFullName ?? false),
    showSchool: toBit(choices.showSchool ?? false),
    showAttendance: toBit(choices.showAttendance ?? false),
  };
  await upsert(tx, tx.insertInto('certificates').values({ id, userId, shareToken, ...shown }), {
    ...shown,
    shareToken: sql`coalesce(shareToken, ${shareToken})`,
  });
}
