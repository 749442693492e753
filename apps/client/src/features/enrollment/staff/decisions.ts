import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import type { EnrollmentStatus } from '@finlit/shared/enrollment/statuses';

export interface Decision {
  label: string;
  status: EnrollmentStatus;
  /** For the toast. */
  done: string;
  /** What it affects, for a decision that is asked about first. */
  warning?: string;
  /** It is offered only where there is a choice of cohort. */
  isMove?: true;
}

const approve: Decision = { label: 'Approve', status: 'approved', done: 'approved' };
const decline: Decision = {
  label: 'Decline',
  status: 'declined',
  done: 'declined',
  warning: 'A declined student is told, and cannot register again unless you reopen her registration.',
};

const decisions: Record<EnrollmentStatus, Decision[]> = {
  pending: [approve, { label: 'Waitlist', status: 'waitlisted', done: 'waitlisted' }, decline],
  waitlisted: [approve, decline],
  approved: [
    { label: 'Move', status: 'approved', done: 'moved', isMove: true },
    {
      label: 'Remove',
      status: 'declined',
      done: 'removed',
      warning: 'A removed student is told, and leaves her cohort. Her seat goes to the next student in line.',
    },
  ],
  declined: [{ label: 'Reopen', status: 'pending', done: 'is pending again' }],
  withdrawn: [],
};

/** The cohorts to choose among, where the entries are all for one program that has several. */
export function cohortChoices([first, ...others]: readonly QueueEntry[]): QueueEntry['cohorts'] {
  const isOneProgram = others.every(({ programId }) => programId === first?.programId);
  return first && isOneProgram && first.cohorts.length > 1 ? first.cohorts : [];
}

/** The entries share one status. */
export function decisionsFor(entries: readonly QueueEntry[]): Decision[] {
  const offered = entries[0] ? decisions[entries[0].status] : [];
  return offered.filter(({ isMove }) => !isMove || cohortChoices(entries).length > 0);
}
