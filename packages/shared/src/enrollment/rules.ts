import type { Role } from '../people/roles';
import { findClosure, type ProgramState } from '../programs/rules';
import { type EnrollmentStatus, isActive } from './statuses';

/** Sisters may share a parent's mailbox. Staff can add more. */
export const registrationsPerMailbox = 3;

export const registrationRefusals = {
  'not-a-student': 'Only students can register.',
  'other-school': 'This program is for students at another school.',
  'already-enrolled': "You've already registered for this program.",
  declined: 'Program staff declined your registration. Ask them if you would like it reopened.',
  suspended: 'This account is paused.',
  ended: 'This program has ended.',
  archived: 'This program is no longer running.',
  'school-archived': 'This school is no longer part of the program.',
  closed: 'Registration is closed.',
};

type RegistrationDecision =
  { ok: true; status: 'pending' | 'waitlisted' } | { ok: false; reason: keyof typeof registrationRefusals };

interface SeatSeeker {
  role: Role;
  schoolId: string | null;
  suspended: boolean;
}

export const seatObstacles = ['not-a-student', 'other-school', 'suspended'] as const;
export type SeatObstacle = (typeof seatObstacles)[number];

/** Who could take a seat. Registration, approval, promotion and imports all ask this. */
export function findSeatObstacle(person: SeatSeeker, program: { schoolId: string }): SeatObstacle | null {
  if (person.role !== 'student') return 'not-a-student';
  if (person.schoolId !== program.schoolId) return 'other-school';
  return person.suspended ? 'suspended' : null;
}

interface RegistrationFacts {
  person: SeatSeeker;
  program: ProgramState & { schoolId: string; seatsLeft: number };
  /** Of her enrollments in this program so far. */
  statuses: readonly EnrollmentStatus[];
}

/** The app asks in order to label its button, and the server asks again under the program's lock. */
export function decideRegistration({ person, program, statuses }: RegistrationFacts): RegistrationDecision {
  const obstacle = findSeatObstacle(person, program);
  if (obstacle) return { ok: false, reason: obstacle };
  if (statuses.some(isActive)) return { ok: false, reason: 'already-enrolled' };
  const closure = findClosure(program);
  // A decline says more than that registration is closed, and less than that the program is over.
  if (statuses.includes('declined') && (closure ?? 'closed') === 'closed')
    return { ok: false, reason: 'declined' };
  if (closure) return { ok: false, reason: closure };
  // Only approval takes a seat, so requests may outnumber the seats that are left.
  return { ok: true, status: program.seatsLeft > 0 ? 'pending' : 'waitlisted' };
}

const nextStatuses: Record<EnrollmentStatus, readonly EnrollmentStatus[]> = {
  pending: ['approved', 'waitlisted', 'declined', 'withdrawn'],
  waitlisted: ['approved', 'declined', 'withdrawn'],
  approved: ['declined', 'withdrawn'],
  declined: ['pending', 'approved', 'waitlisted'],
  // Coming back is a new registration, at the back of the line.
  withdrawn: [],
};

/** What staff may do. A student may only withdraw. A registration that she did not withdraw herself can be reopened. */
export function canChange(
  { status, lapsed }: { status: EnrollmentStatus; lapsed: boolean },
  to: EnrollmentStatus,
): boolean {
  return nextStatuses[lapsed ? 'declined' : status].includes(to);
}
