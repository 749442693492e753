import type { ClassInput } from '@finlit/shared/people/inputs';
import { sql } from 'kysely';
import { readToday } from '../db/organization';
import { letOthersIn } from '../db/pace';
import type { Database } from '../db/tables';
import { transact, type Work } from '../db/transact';
import { inBatches } from '../db/values';
import { releaseSeats } from '../features/enrollment/public';
import { notify } from '../features/notifications/public';
import { makeAlumnae } from '../features/people/public';
import type { Context } from '../ports/context';
import { lockProgramsOf } from './lock-person';

function selectClass(db: Database, { gradYear, schoolId }: ClassInput) {
  const students = db.selectFrom('users').where('role', '=', 'student').where('gradYear', '=', gradYear);
  return schoolId ? students.where('schoolId', '=', schoolId) : students;
}

function selectOwnEnrollments(db: Database, status: 'approved' | 'waitlisted') {
  return (
    db
      .selectFrom('enrollments')
      .innerJoin('programs', 'programs.id', 'enrollments.programId')
      .select('enrollments.id')
      .where('enrollments.userId', '=', sql.ref<string>('users.id'))
      // Wrapped, so that SQLite seeks by her id and does not walk everyone who has this status.
      .where(sql`coalesce(enrollments.status, '')`, '=', status)
      .where('programs.archivedAt', 'is', null)
  );
}

export async function countClass(
  db: Database,
  input: ClassInput,
  now: number,
): Promise<{ count: number; stillEnrolled: number }> {
  const today = await readToday(db, now);
  const runningSeats = selectOwnEnrollments(db, 'approved').where('programs.endDate', '>=', today);
  return selectClass(db, input)
    .select([
      db.fn.countAll<number>().as('count'),
      sql<number>`count(case when exists ${runningSeats} then 1 end)`.as('stillEnrolled'),
    ])
    .executeTakeFirstOrThrow();
}

/** Makes alumnae of those who are students, and gives their number. Their programs must be locked. */
export async function graduate(work: Work, userIds: readonly string[]): Promise<number> {
  const students = await work.tx
    .selectFrom('users')
    .select(['id', 'birthMonth'])
    .where('id', 'in', userIds)
    .where('role', '=', 'student')
    .execute();
  if (students.length === 0) return 0;
  const ids = students.map(({ id }) => id);
  await releaseSeats(work, ids, { keepCohorts: true });
  // Someone who has never signed in hears from us only when staff send invitations.
  const joined = students.filter(({ birthMonth }) => birthMonth !== null).map(({ id }) => id);
  await notify(work, joined, {
    kind: 'announcement',
    title: "You're an alumna now",
    body: 'Congratulations! If you sign in with a school email, change it in Profile before your school closes it.',
    targetType: 'profile',
    targetId: 'me',
  });
  return makeAlumnae(work, ids);
}

/** Works in short transactions. If it is cut off, running it again finishes the rest. */
export async function graduateClass(context: Context, input: ClassInput): Promise<number> {
  // Those on a waitlist go first, so that none is promoted into a seat that she then gives up.
  const students = await selectClass(context.db, input)
    .select('id')
    .orderBy((eb) => eb.exists(selectOwnEnrollments(context.db, 'waitlisted')), 'desc')
    .orderBy('schoolId')
    .execute();
  let count = 0;
  for (const batch of inBatches(
    students.map(({ id }) => id),
    100,
  )) {
    count += await transact(context, async (work) => {
      await lockProgramsOf(work, batch);
      return graduate(work, batch);
    });
    await letOthersIn();
  }
  return count;
}
