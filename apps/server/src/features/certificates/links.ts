import type { CertificateLink } from '@finlit/shared/certificates/contract';
import type { Bit } from '../../db/values';

export const sharingColumns = ['shareToken', 'showFullName', 'showSchool', 'showAttendance'] as const;

type SharingRow = { shareToken: string | null } & Record<
  'showFullName' | 'showSchool' | 'showAttendance',
  Bit | null
>;

export function toLink(row: SharingRow, publicUrl: string): CertificateLink | null {
  if (row.shareToken === null) return null;
  return {
    url: `${publicUrl}/verify/${row.shareToken}`,
    showFullName: row.showFullName === 1,
    showSchool: row.showSchool === 1,
    showAttendance: row.showAttendance === 1,
  };
}
