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
export function explainStatus({
  status,
  placeInLine,
  cohortName,
  programEnded,
  verified,
}: Enrollment): string {
  if (status === 'declined') return "We can't offer you a seat this time. Program staff can tell you more.";
  if (status === 'withdrawn') return 'You left this program.';
  if (programEnded) return status === 'approved' ? `You were in ${cohortName}.` : 'This program has ended.';
  if (status === 'approved')
    return verified
      ? `You have a seat in ${cohortName}.`
      : "You have a seat. You'll see your cohort and where it meets once program staff have confirmed who you are.";
  const place = placeInLine ? `You're number ${placeInLine} in line.` : "You're in line.";
  return status === 'pending'
    ? `Program staff are looking at your registration. ${place}`
    : `${place} We'll tell you if a seat opens for you.`;
}

/** Her latest enrollment in each program, from a list that is newest first. */
export function latestByProgram(enrollments: readonly Enrollment[]): Enrollment[] {
  return enrollments.filter(
    ({ programId }, index) => enrollments.findIndex((other) => other.programId === programId) === index,
  );
}
