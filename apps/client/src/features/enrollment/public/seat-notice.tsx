import type { Enrollment } from '@finlit/shared/enrollment/contract';
import type { ReactNode } from 'react';
import { useMe } from '#/api/me';
import { Notice } from '#/ui/status';
import { useMyEnrollments } from './queries';
import { explainStatus } from './status';

/** The seat of a student who moved up from the waitlist, while staff have yet to verify her. */
export function useUnverifiedSeat(): Enrollment | undefined {
  const enabled = !useMe().verified;
  const enrollments = useMyEnrollments({ enabled }).data;
  if (!enabled) return undefined;
  return enrollments?.find(
    ({ status, verified, programEnded }) => status === 'approved' && !verified && !programEnded,
  );
}

export function UnverifiedSeatNotice({ seat }: { seat: Enrollment }): ReactNode {
  return <Notice title={seat.programTitle}>{explainStatus(seat)}</Notice>;
}
