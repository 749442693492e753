import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { type EnrollmentStatus, statusNames } from '@finlit/shared/enrollment/statuses';
import type { ReactNode } from 'react';
import { Badge } from '#/ui/status';
import type { Status } from '#/ui/theme';

const statusTones: Record<EnrollmentStatus, Status> = {
  pending: 'warning',
  approved: 'success',
  waitlisted: 'info',
  declined: 'danger',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: EnrollmentStatus }): ReactNode {
  return <Badge label={statusNames[status]} status={statusTones[status]} />;
}

/** What her status means for her, in a sentence. */
export function explainStanding({ status, waitlistPlace, cohortName, programEnded }: Enrollment): string {
  if (status === 'approved')
    return programEnded ? `You were in ${cohortName}.` : `You have a seat in ${cohortName}.`;
  if (status === 'declined') return "We can't offer you a seat this time. Program staff can tell you more.";
  if (status === 'withdrawn') return 'You left this program.';
  if (programEnded) return 'This program has ended.';
  if (status === 'pending')
    return "Program staff are looking at your registration. We'll tell you when they decide.";
  return waitlistPlace === 1
    ? "You're number 1 in line. The next seat that opens is yours."
    : `You're number ${waitlistPlace} in line. We'll tell you when a seat opens for you.`;
}

/** Her latest enrollment in each program, from a list that is newest first. */
export function latestByProgram(enrollments: readonly Enrollment[]): Enrollment[] {
  return enrollments.filter(
    ({ programId }, index) => enrollments.findIndex((other) => other.programId === programId) === index,
  );
}
