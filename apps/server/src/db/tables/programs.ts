import type { Generated } from 'kysely';
import type { Bit } from '../values';

export interface ProgramsTable {
  id: string;
  schoolId: string;
  title: string;
  term: string;
  description: string;
  capacity: number;
  registrationOpen: Bit;
  startDate: string;
  endDate: string;
  /** Raised by every change of seats, only in order to take the row's lock. */
  lockCount: Generated<number>;
  /** Seats that have freed, and that the waitlist has not been able to take yet. */
  seatsToOffer: Generated<number>;
  /** Its title, then its term. */
  searchText: string;
  archivedAt: number | null;
  version: Generated<number>;
  createdAt: number;
}

export interface EnrollmentsTable {
  id: string;
  userId: string;
  programId: string;
  status: 'pending' | 'approved' | 'waitlisted' | 'declined' | 'withdrawn';
  /** 1 while pending, approved or waitlisted, else null, so that a unique key allows one active row. */
  active: 1 | null;
  cohortId: string | null;
  /** What it was when a change of her role or school withdrew it. Null where she chose to withdraw. */
  lapsedFrom: 'pending' | 'approved' | 'waitlisted' | null;
  /** 1 if it was still active, at a school that she had left, when 1.0.0's data was upgraded. */
  wasLeftBehind: 1 | null;
  version: Generated<number>;
  createdAt: number;
  updatedAt: number;
}

export interface ProgramTables {
  programs: ProgramsTable;
  /** Programs that were joined into another, under the ids that posters and notifications still hold. */
  formerPrograms: { id: string; programId: string };
  /** One row, which is locked by whatever stores a term. */
  termLocks: { id: string; lockedAt: number };
  cohorts: {
    id: string;
    programId: string;
    name: string;
    archivedAt: number | null;
    version: Generated<number>;
    createdAt: number;
  };
  /** Everyone in a cohort now: approved students, and the volunteers and graduates whom staff added. */
  cohortMembers: {
    cohortId: string;
    userId: string;
    /** Since when its classes count for her. Null for someone who has no seat. */
    seatedAt: number | null;
    createdAt: number;
  };
  /** Periods of membership that are over. */
  pastMemberships: {
    id: string;
    cohortId: string;
    userId: string;
    seated: Bit;
    startedAt: number;
    endedAt: number;
  };
  enrollments: EnrollmentsTable;
}
