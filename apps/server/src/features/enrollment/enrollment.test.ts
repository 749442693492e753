import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { setUpSeating } from '../../testing/seating';
import { startTestServer } from '../../testing/test-server';
import { lockPrograms } from '../programs/lock';
import { enrollApproved, planEnrollment } from './enroll-approved';

async function setUp(program = {}) {
  const server = await startTestServer();
  const seating = await setUpSeating(server, program);
  const underLock = (task) =>
    transact(server.context, async (work) => {
      await lockPrograms(work, [seating.programId]);
      return task(work);
    });
  return { server, underLock, ...seating };
}

test('a registration is pending, takes no seat and cannot be made twice', async () => {
  const { staff, programId, newStudent, register } = await setUp({ capacity: 2 });
  const ana = await newStudent();
  expect(await register(ana)).toMatchObject({ status: 201, body: { status: 'pending', cohortId: null } });
  expect(await register(ana)).toMatchObject({ status: 409, body: { code: 'already-enrolled' } });
  expect(await staff.call('GET /programs/:id', { params: { id: programId } })).toMatchObject({
    seatsLeft: 2,
    pendingCount: 1,
  });
});

test('registration is refused when it is closed, and at another school', async () => {
  const { server, newStudent, register } = await setUp({ registrationOpen: 0 });
  expect((await register(await newStudent())).body.code).toBe('closed');
  const elsewhere = await server.add.person('student', { schoolId: await server.add.school() });
  expect(await register(elsewhere)).toMatchObject({ status: 403, body: { code: 'other-school' } });
});

test('approval gives her a cohort, verifies her and tells her once, however often it is sent', async () => {
  const { applicant, cohortId, decide, noticesOf } = await setUp();
  const ana = await applicant('approved');
  expect((await decide(ana.enrollmentId, 'approved')).body).toMatchObject({ status: 'approved', cohortId });
  expect((await ana.call('GET /me')).verified).toBe(true);
  expect(await noticesOf(ana)).toEqual(['Approved: Money Basics']);
});

test('she joins the cohort that staff pick, or else the smallest', async () => {
  const { server, schoolId, programId, cohortId, applicant, decide, registrationOf } = await setUp();
  const second = await server.add.cohort(programId, 'Cohort 2');
  const [ana, bea] = [await applicant(), await applicant()];
  const foreign = await server.add.program(schoolId);
  expect((await decide(ana.enrollmentId, 'approved', foreign.cohortId)).body.fields).toHaveProperty(
    'cohortId',
  );
  expect((await registrationOf(ana)).status).toBe('pending');
  expect((await decide(ana.enrollmentId, 'approved', cohortId)).body.cohortId).toBe(cohortId);
  expect((await decide(bea.enrollmentId, 'approved')).body.cohortId).toBe(second);
});

test('a student can withdraw but cannot approve herself', async () => {
  const { applicant } = await setUp();
  const ana = await applicant();
  const ask = (status) =>
    ana.send('PATCH /enrollments/:id', { params: { id: ana.enrollmentId }, body: { status } });
  expect((await ask('approved')).status).toBe(403);
  expect((await ask('withdrawn')).body.status).toBe('withdrawn');
});

test('of two approvals for the last seat, one is refused as full', async () => {
  const { server, applicant, decide, expectSoundSeats } = await setUp({ capacity: 1 });
  const [ana, bea] = [await applicant(), await applicant()];
  const colleague = await server.add.person('staff');
  const replies = await Promise.all([
    decide(ana.enrollmentId, 'approved'),
    colleague.send('PATCH /enrollments/:id', {
      params: { id: bea.enrollmentId },
      body: { status: 'approved' },
    }),
  ]);
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual(['approved', 'full']);
  await expectSoundSeats();
});

test('two more seats go to the first two of three in line, who are told once and stay unverified', async () => {
  const { applicant, cohortId, setCapacity, registrationOf, noticesOf } = await setUp({ capacity: 2 });
  await applicant('approved');
  await applicant('approved');
  const line = [await applicant(), await applicant(), await applicant()];
  expect((await registrationOf(line[2])).waitlistPlace).toBe(3);

  expect((await setCapacity(4)).body).toMatchObject({ seatsLeft: 0, waitlistCount: 1 });
  expect(await Promise.all(line.map(registrationOf))).toMatchObject([
    { status: 'approved', cohortId },
    { status: 'approved', cohortId },
    { status: 'waitlisted', waitlistPlace: 1 },
  ]);
  expect(await Promise.all(line.map(noticesOf))).toEqual([
    ['Approved: Money Basics'],
    ['Approved: Money Basics'],
    [],
  ]);
  expect((await line[0].call('GET /me')).verified).toBe(false);
  expect(await setCapacity(3)).toMatchObject({
    status: 409,
    body: { fields: { capacity: expect.any(String) } },
  });
});

test('after a withdrawal she rejoins at the back, and after a decline only staff can reopen', async () => {
  const { applicant, decide, register } = await setUp({ capacity: 1 });
  await applicant('approved');
  const [ana, bea] = [await applicant(), await applicant()];
  await decide(ana.enrollmentId, 'withdrawn');
  expect((await register(ana)).body.waitlistPlace).toBe(2);
  await decide(bea.enrollmentId, 'declined');
  expect((await register(bea)).body.code).toBe('declined');
  expect((await decide(bea.enrollmentId, 'pending')).body.status).toBe('pending');
});

test("promotion goes on through the program's last day at its school, and resumes if that is put back", async () => {
  const { server, staff, programId, applicant, decide, registrationOf } = await setUp({
    capacity: 2,
    endDate: '2027-01-11',
  });
  const seated = [await applicant('approved'), await applicant('approved')];
  const line = [await applicant(), await applicant()];
  server.clock.set('2027-01-12T04:59:00Z');
  await decide(seated[0].enrollmentId, 'declined');
  server.clock.set('2027-01-12T05:00:00Z');
  await decide(seated[1].enrollmentId, 'withdrawn');
  expect(await Promise.all(line.map(registrationOf))).toMatchObject([
    { status: 'approved' },
    { status: 'waitlisted' },
  ]);
  await staff.call('PATCH /programs/:id', { params: { id: programId }, body: { endDate: '2027-02-01' } });
  expect((await registrationOf(line[1])).status).toBe('approved');
});

test('a decision made from a stale queue is refused', async () => {
  const { staff, applicant } = await setUp();
  const ana = await applicant('approved');
  const body = { status: 'declined', version: 0 };
  expect(
    (await staff.send('PATCH /enrollments/:id', { params: { id: ana.enrollmentId }, body })).body.code,
  ).toBe('stale');
});

test('a bulk approval gives the last seats to those who asked first, with a result for each row', async () => {
  const { staff, applicant, programId } = await setUp({ capacity: 2 });
  const asked = [await applicant(), await applicant(), await applicant()];
  const ids = ['missing', ...asked.map(({ enrollmentId }) => enrollmentId).reverse()];
  const { results } = await staff.call('POST /enrollments/changes', { body: { ids, status: 'approved' } });
  expect(results).toMatchObject([
    { name: asked[0].name, problem: null },
    { name: asked[1].name, problem: null },
    { name: asked[2].name, problem: expect.stringContaining('full') },
    { id: 'missing', problem: expect.stringContaining("couldn't find") },
  ]);
  const queue = await staff.call('GET /enrollments', {
    query: { status: 'pending', programId, search: asked[2].email },
  });
  expect(queue.items).toMatchObject([{ name: asked[2].name, seatsLeft: 0, verified: false }]);
});

test('deleting her account gives her seat to the next in line', async () => {
  const { applicant, registrationOf, expectSoundSeats } = await setUp({ capacity: 1 });
  const ana = await applicant('approved');
  const bea = await applicant();
  await ana.call('DELETE /me');
  expect((await registrationOf(bea)).status).toBe('approved');
  expect((await expectSoundSeats()).rows).toHaveLength(1);
});

test('a class that graduates keeps its cohort, and its seats pass over its own members', async () => {
  const { staff, cohortId, applicant, server, noticesOf } = await setUp({ capacity: 1 });
  const [senior, classmate, junior] = [await applicant('approved'), await applicant(), await applicant()];
  await server.context.db
    .updateTable('users')
    .set({ gradYear: 2027 })
    .where('id', 'in', [senior.id, classmate.id])
    .execute();
  await staff.call('POST /graduations', { body: { gradYear: 2027 } });
  const { items } = await staff.call('GET /cohorts/:id/people', { params: { id: cohortId } });
  expect(items.map(({ id }) => id).sort()).toEqual([senior.id, junior.id].sort());
  expect(await noticesOf(classmate)).toEqual(['Withdrawn: Money Basics', "You're an alumna now"]);
});

test('a list of students fills only the seats that nobody is in line for, and can be repeated', async () => {
  const { programId, applicant, newStudent, underLock, registrationOf, noticesOf, expectSoundSeats } =
    await setUp({
      capacity: 3,
    });
  const [inLine, declined, pending] = [
    await applicant('waitlisted'),
    await applicant('declined'),
    await applicant(),
  ];
  const [fits, overflows] = [await newStudent(), await newStudent()];
  const ids = [inLine, declined, pending, fits, overflows].map(({ id }) => id);
  const enroll = () =>
    underLock(async (work) => {
      const plan = await planEnrollment(work.tx, programId, ids, work.now);
      await enrollApproved(work, plan);
      return plan.placements;
    });
  expect(await enroll()).toEqual({
    approved: [pending.id, fits.id],
    waitlisted: [overflows.id],
    unchanged: [inLine.id, declined.id],
  });
  expect((await registrationOf(overflows)).waitlistPlace).toBe(2);
  expect(await enroll()).toEqual({ approved: [], waitlisted: [], unchanged: expect.arrayContaining(ids) });
  expect([await noticesOf(pending), await noticesOf(fits)]).toEqual([['Approved: Money Basics'], []]);
  await expectSoundSeats();
});
