import type { Program } from '@finlit/shared/programs/contract';
import { joinCohortWithSeat } from '../../belonging/membership-changes';
import type { Database } from '../../db/tables';
import type { EnrollmentsTable } from '../../db/tables/programs';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { verifyPeople } from '../people/public';
import { readLiveProgram } from '../programs/public';
import { tellStudents } from './news';
import { offerSeats } from './promotion';
import { type StatusChange, setStatus, shareOut, statusColumns } from './seats';

/** The students' ids, in the order given, by what becomes of them. */
export interface Placements {
  approved: string[];
  /** There was no seat for them, so they join the waitlist. */
  waitlisted: string[];
  /** Already approved or waitlisted, or else declined or withdrawn by choice, which a list does not undo. */
  unchanged: string[];
}

type Known = Map<string, Pick<EnrollmentsTable, 'id' | 'status' | 'lapsedFrom'>>;

async function readKnown(db: Database, programId: string): Promise<Known> {
  const rows = await db
    .selectFrom('enrollments')
    .select(['id', 'userId', 'status', 'lapsedFrom'])
    .where('programId', '=', programId)
    .execute();
  const known: Known = new Map();
  for (const { userId, ...row } of rows)
    if (row.status !== 'withdrawn' || row.lapsedFrom || !known.has(userId)) known.set(userId, row);
  return known;
}

function place(program: Program, known: Known, studentIds: readonly string[]): Placements {
  // Those already in line have the first claim on free seats.
  const room = program.seatsLeft - (program.ended ? 0 : program.waitlistCount);
  const placements: Placements = { approved: [], waitlisted: [], unchanged: [] };
  for (const userId of new Set(studentIds)) {
    const earlier = known.get(userId);
    if (earlier && earlier.status !== 'pending' && !earlier.lapsedFrom) placements.unchanged.push(userId);
    else placements[placements.approved.length < room ? 'approved' : 'waitlisted'].push(userId);
  }
  return placements;
}

/** What `enrollApproved` would do, without doing it. The ids need not exist yet. */
export async function previewEnrollApproved(
  db: Database,
  programId: string,
  studentIds: readonly string[],
  now: number,
): Promise<Placements> {
  return place(await readLiveProgram(db, programId, now), await readKnown(db, programId), studentIds);
}

/**
 * Gives seats to a list of students, in a few statements for each 500, and verifies them.
 * Only those who had registered themselves are told: the rest hear when staff send invitations.
 * The caller has locked the program, and has checked that they are students.
 */
export async function enrollApproved(
  work: Work,
  programId: string,
  studentIds: readonly string[],
  cohortId?: string | null,
): Promise<Placements> {
  const { tx, now } = work;
  const program = await readLiveProgram(tx, programId, now);
  const known = await readKnown(tx, programId);
  const placements = place(program, known, studentIds);

  const created: (StatusChange & { userId: string })[] = [];
  for (const share of shareOut(program, placements.approved, cohortId)) {
    const change = { status: 'approved', cohortId: share.cohortId } as const;
    await setStatus(
      work,
      share.students.flatMap((userId) => known.get(userId)?.id ?? []),
      change,
    );
    await joinCohortWithSeat(work, share.cohortId, share.students);
    for (const userId of share.students) if (!known.has(userId)) created.push({ ...change, userId });
  }

  for (const userId of placements.waitlisted) {
    const change = { status: 'waitlisted' } as const;
    const request = known.get(userId);
    if (request) await setStatus(work, [request.id], change);
    else created.push({ ...change, userId });
  }

  for (const batch of inBatches(created)) {
    const rows = batch.map((row) => ({
      ...statusColumns(row, now),
      id: newId(),
      userId: row.userId,
      programId,
      createdAt: now,
    }));
    await tx.insertInto('enrollments').values(rows).execute();
  }
  await verifyPeople(work, [...placements.approved, ...placements.waitlisted]);
  for (const news of ['approved', 'waitlisted'] as const)
    await tellStudents(
      work,
      placements[news].filter((userId) => known.has(userId)),
      program,
      news,
    );
  work.effects.touch(placements.waitlisted);
  await offerSeats(work, programId);
  return placements;
}
