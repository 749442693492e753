import type { EnrollmentStatus } from '@finlit/shared/enrollment/statuses';
import type { Insertable } from 'kysely';
import { expect } from 'vitest';
import type { ProgramsTable } from '../db/tables/programs';
import type { Harness } from './harness';
import type { TestPerson } from './rows';

/** A program, a coordinator, and short ways to do what they do. */
export async function setUpSeating(server: Harness, values: Partial<Insertable<ProgramsTable>> = {}) {
  const { add } = server;
  const { db } = server.context;
  const schoolId = await add.school();
  const { programId, cohortId } = await add.program(schoolId, values);
  const staff = await add.person('staff');

  const newStudent = (): Promise<TestPerson> => add.person('student', { schoolId, verifiedAt: null });
  const register = (student: TestPerson) => student.send('POST /enrollments', { body: { programId } });
  const decide = (id: string, status: EnrollmentStatus, cohortId?: string) =>
    staff.send('PATCH /enrollments/:id', { params: { id }, body: { status, cohortId } });

  return {
    schoolId,
    programId,
    cohortId,
    staff,
    newStudent,
    register,
    decide,
    /** A new student who has registered, and on whom staff may have decided. */
    async applicant(status?: EnrollmentStatus): Promise<TestPerson & { enrollmentId: string }> {
      const student = await newStudent();
      const { id: enrollmentId } = await student.call('POST /enrollments', { body: { programId } });
      if (status) expect((await decide(enrollmentId, status)).status).toBe(200);
      return { ...student, enrollmentId };
    },
    setCapacity: (capacity: number) =>
      staff.send('PATCH /programs/:id', { params: { id: programId }, body: { capacity } }),
    registrationOf: async (student: TestPerson) =>
      (await student.call('GET /me/enrollments', { query: { programId } })).items[0],
    async noticesOf({ id }: { id: string }): Promise<string[]> {
      const rows = await db
        .selectFrom('notifications')
        .select('title')
        .where('userId', '=', id)
        .orderBy('id')
        .execute();
      return rows.map(({ title }) => title);
    },

    /** What must hold after any sequence of changes. It gives the program's enrollments. */
    async expectSoundSeats() {
      const { capacity } = await staff.call('GET /programs/:id', { params: { id: programId } });
      const rows = await db
        .selectFrom('enrollments')
        .selectAll()
        .where('programId', '=', programId)
        .orderBy('id')
        .execute();
      const members = await db
        .selectFrom('cohortMembers')
        .innerJoin('cohorts', 'cohorts.id', 'cohortMembers.cohortId')
        .innerJoin('users', 'users.id', 'cohortMembers.userId')
        .select(['cohortId', 'userId'])
        .where('programId', '=', programId)
        .where('role', '=', 'student')
        .execute();
      const seats = (list: { cohortId: string | null; userId: string }[]) =>
        list.map((row) => `${row.userId} ${row.cohortId}`).sort();
      const approved = rows.filter(({ status }) => status === 'approved');
      const live = rows.filter(({ status }) => status !== 'withdrawn').map(({ userId }) => userId);

      expect(approved.length).toBeLessThanOrEqual(capacity);
      expect(new Set(live).size).toBe(live.length);

      expect(seats(members)).toEqual(seats(approved));
      return { rows, seatsLeft: capacity - approved.length };
    },
  };
}
