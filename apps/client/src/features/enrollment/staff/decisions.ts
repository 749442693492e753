import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import type { EnrollmentStatus } from '@finlit/shared/enrollment/statuses';

export interface Decision {
  label: string;
  status: EnrollmentStatus;
  /** For the toast. */
  done: string;
  /** With this she is asked first, and shown what else it will do. */
  warning?: string;
  /** It is offered only where there is a choice of cohort. */
  isMove?: true;
}

const approve: Decision = { label: 'Approve', status: 'approved', done: 'approved' };
const decline: Decision = {
  label: 'Decline',
  status: 'declined',
  done: 'declined',
  warning: 'A declined student cannot register again unless you reopen her registration.',
};

const reopen: Decision = { label: 'Reopen', status: 'pending', done: 'is pending again' };

const decisions: Record<EnrollmentStatus, Decision[]> = {
  pending: [approve, { label: 'Waitlist', status: 'waitlisted', done: 'waitlisted' }, decline],
  waitlisted: [approve, decline],
  approved: [
    { label: 'Move', status: 'approved', done: 'moved', isMove: true },
    {
      label: 'Remove',
      status: 'declined',
      done: 'removed',
      warning:
        'A removed student leaves her cohort, and cannot register again unless you reopen her registration.',
    },
  ],
  declined: [reopen],
  withdrawn: [reopen],
};

/** The cohorts to choose among, where the entries are all for one program that has several. */
export function cohortChoices([first, ...others]: readonly QueueEntry[]): QueueEntry['cohorts'] {
  const isOneProgram = others.every(({ programId }) => programId === first?.programId);
  return first && isOneProgram && first.cohorts.length > 1 ? first.cohorts : [];
}

/** One that she withdrew herself cannot be: she registers again. */
export function canReopen({ lapsed, obstacle, programEnded }: QueueEntry): boolean {
  return lapsed && obstacle === null && !programEnded;
}

/** The entries share one status. */
export function decisionsFor(entries: readonly QueueEntry[]): Decision[] {
  if (entries[0]?.status === 'withdrawn' && !entries.some(canReopen)) return [];
  const offered = entries[0] ? decisions[entries[0].status] : [];
  return offered.filter(({ isMove }) => !isMove || cohortChoices(entries).length > 0);
}
