import { type Static, Type } from '@sinclair/typebox';
import { Count, Day, type Endpoints, Flag, Id, Nullable, Text } from '../api/endpoint';
import { acceptedNameInput, sharingInput } from './inputs';

export const CertificateLink = Type.Object({
  url: Text,
  showFullName: Flag,
  showSchool: Flag,
  showAttendance: Flag,
});
export type CertificateLink = Static<typeof CertificateLink>;

const SharedCertificate = Type.Object({
  organizationName: Text,
  name: Text,
  programTitle: Text,
  term: Text,
  completedOn: Day,
  schoolName: Nullable(Text),
  attendancePercent: Nullable(Count),
});

export const PausedLink = Type.Object({ id: Id, programTitle: Text, term: Text });
export type PausedLink = Static<typeof PausedLink>;

/** A certificate's id is that of the enrollment which earned it. */
export const certificatesContract = {
  'GET /certificates/:id': { summary: 'Download a certificate', download: 'application/pdf' },
  'PUT /certificates/:id/link': {
    summary: 'Share my certificate',
    body: sharingInput,
    response: CertificateLink,
  },
  'DELETE /certificates/:id/link': { summary: 'Stop sharing my certificate' },
  'GET /me/paused-certificate-links': {
    summary: 'List my links to certificates that are no longer earned',
    response: Type.Object({ links: Type.Array(PausedLink) }),
  },
  'PUT /users/:id/accepted-name': { summary: 'Accept a changed name', body: acceptedNameInput },
  'GET /certificate-links/:token': { summary: 'Check a certificate', response: SharedCertificate },
} as const satisfies Endpoints;
