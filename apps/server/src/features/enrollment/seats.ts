// Every function here expects its program to be locked, and to have been read since.

import { type EnrollmentStatus, isActive } from '@finlit/shared/enrollment/statuses';
import type { Program } from '@finlit/shared/programs/contract';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { badFields } from '../../http/problem';
import { addMembers, readLiveProgram } from '../programs/public';
import { tellStudents } from './notices';

export interface Standing {
  status: EnrollmentStatus;
  cohortId?: string;
  waitlistOrder?: number;
}

/** The columns that say where an enrollment stands, which only ever change together. */
export function standingColumns({ status, cohortId, waitlistOrder }: Standing, now: number) {
  return {
    status,
    active: isActive(status) ? (1 as const) : null,
    cohortId: cohortId ?? null,
    waitlistOrder: waitlistOrder ?? null,
    updatedAt: now,
  };
}

export async function setStanding(
  { tx, now }: Work,
  ids: readonly string[],
  standing: Standing,
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await tx
      .updateTable('enrollments')
      .set((eb) => ({ ...standingColumns(standing, now), version: eb('version', '+', 1) }))
      .where('id', 'in', batch)
      .execute();
  }
}

export async function backOfLine({ tx }: Work, programId: string): Promise<number> {
  const { last } = await tx
    .selectFrom('enrollments')
    .select((eb) => eb.fn.max<number | null>('waitlistOrder').as('last'))
    .where('programId', '=', programId)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

/** Shares students out among a program's cohorts: all to the chosen one, or else each to the smallest. */
export function shareOut<Student>(
  { cohorts }: Program,
  students: readonly Student[],
  chosenId?: string | null,
): { cohortId: string; students: Student[] }[] {
  const shares = cohorts
    .filter(({ id }) => !chosenId || id === chosenId)
    .map(({ id, studentCount }) => ({ cohortId: id, size: studentCount, students: [] as Student[] }));
  if (shares.length === 0) throw badFields({ cohortId: "Choose one of this program's cohorts." });
  for (const student of students) {
    const smallest = shares.reduce((least, share) => (share.size < least.size ? share : least));
    smallest.students.push(student);
    smallest.size++;
  }
  return shares;
}

/** Approves the enrollments and puts their students in cohorts. The caller has checked that there is room. */
export async function seat(
  work: Work,
  program: Program,
  enrollments: readonly { id: string; userId: string }[],
  chosenCohortId?: string | null,
): Promise<void> {
  for (const { cohortId, students } of shareOut(program, enrollments, chosenCohortId)) {
    await setStanding(
      work,
      students.map(({ id }) => id),
      { status: 'approved', cohortId },
    );
    await addMembers(
      work,
      cohortId,
      students.map(({ userId }) => userId),
    );
  }
}

/**
 * Gives each seat that has just freed to the next in line. Seats that were free before stay free,
 * or else staff could not waitlist anyone while a program has room.
 */
export async function promote(work: Work, programId: string, freedSeats: number): Promise<void> {
  if (freedSeats <= 0) return;
  const program = await readLiveProgram(work.tx, programId, work.now);
  if (program.ended) return;
  const next = await work.tx
    .selectFrom('enrollments')
    .select(['id', 'userId'])
    .where('programId', '=', programId)
    .where('waitlistOrder', 'is not', null)
    .orderBy('waitlistOrder')
    .limit(Math.min(freedSeats, program.seatsLeft))
    .execute();
  await seat(work, program, next);
  await tellStudents(
    work,
    next.map(({ userId }) => userId),
    program,
    'promoted',
  );
}
