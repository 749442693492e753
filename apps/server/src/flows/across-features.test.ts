import { limits } from '@finlit/shared/limits';
import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { addStaff } from '../commands/staff-add';
import { askGuardian, dayFromNow, earnCertificate, requireConsent } from '../testing/safety';
import { setUpSeating } from '../testing/seating';
import { startTestServer } from '../testing/test-server';
import { createWorld } from '../testing/world';

const start = async () => createWorld(await startTestServer());

test("a roster's page markers give a volunteer no student's address", async () => {
  const { server, volunteer, student, sessionId, programId, cohortId } = await start();
  await server.add.seat({ programId, cohortId }, (await server.add.person('student', { name: 'zoe' })).id);
  const page = await volunteer.call('GET /sessions/:id/attendance', {
    params: { id: sessionId },
    query: { limit: 1 },
  });
  expect(page.items).toMatchObject([{ id: student.id }]);
  expect(Buffer.from(page.nextCursor, 'base64url').toString()).not.toContain('@');
});

test('a program that was called off earns no certificate, and one archived after its end keeps them', async () => {
  const world = await start();
  const { server, staff, student, programId, cohortId, enrollmentId } = world;
  const attended = await server.add.session(cohortId, { startsAt: server.clock.now() - day });
  const marks = [{ userId: student.id, status: 'present' }];
  await staff.call('POST /sessions/:id/attendance', { params: { id: attended }, body: { marks } });
  await staff.call('PATCH /programs/:id', {
    params: { id: programId },
    body: { endDate: dayFromNow(server, 5) },
  });
  const earned = await earnCertificate(world, student.id);
  for (const { programId: id } of (await student.call('GET /me/attendance')).items)
    await staff.call('DELETE /programs/:id', { params: { id } });

  await server.passTime(10 * day);
  expect((await student.send('GET /certificates/:id', { params: { id: enrollmentId } })).status).toBe(404);
  expect((await student.send('GET /certificates/:id', { params: { id: earned } })).status).toBe(200);
});

test('an alumna who is taken out of her old cohort keeps her certificate', async () => {
  const world = await start();
  const { staff, student } = world;
  const id = await earnCertificate(world, student.id);
  const { cohortId } = (await student.call('GET /me/enrollments')).items.find((seat) => seat.id === id);
  await staff.call('POST /users/:id/graduate', { params: { id: student.id } });
  await staff.call('DELETE /cohorts/:id/members/:userId', { params: { id: cohortId, userId: student.id } });

  expect((await student.send('GET /cohorts/:id/members', { params: { id: cohortId } })).status).toBe(403);
  expect((await student.send('GET /certificates/:id', { params: { id } })).status).toBe(200);
});

test("a copy keeps a field trip's need for consent, and leaves out a suspended volunteer", async () => {
  const world = await start();
  const { staff, volunteer, programId, sessionId } = world;
  await requireConsent(world, sessionId);
  await staff.call('POST /users/:id/suspend', { params: { id: volunteer.id } });
  await staff.call('POST /programs/:id/copies', { params: { id: programId }, body: { term: 'Fall 2027' } });

  const copy = (await staff.call('GET /sessions')).items.find(
    ({ id, kind }) => kind === 'session' && id !== sessionId,
  );
  expect(copy.volunteerIds).toEqual([]);
  expect(await staff.call('GET /consent-requirements/:id', { params: { id: copy.id } })).toMatchObject({
    required: true,
  });
});

test.each([
  ['graduates', ({ staff }, { id }) => staff.call('POST /users/:id/graduate', { params: { id } })],
  [
    'is made staff in the console',
    ({ staff }, { id }) => staff.call('PATCH /users/:id', { params: { id }, body: { role: 'staff' } }),
  ],
  ['is made staff on the command line', ({ server }, { email }) => addStaff(server.context, email, 'Ana')],
])(
  'a student who %s is told that her seat is given up, and it goes to the next in line',
  async (_, leave) => {
    const server = await startTestServer();
    const { staff, applicant, registrationOf, noticesOf } = await setUpSeating(server, { capacity: 1 });
    const ana = await applicant('approved');
    const bea = await applicant();
    await staff.call('PATCH /users/:id', { params: { id: ana.id }, body: { birthMonth: '2008-06' } });
    await leave({ server, staff }, ana);

    expect(await noticesOf(ana)).toContain('Withdrawn: Money Basics');
    expect((await registrationOf(bea)).status).toBe('approved');
  },
);

test('a first profile can be retried, and fills in what an import left blank', async () => {
  const { server, newcomer, schoolId } = await start();
  const body = { name: 'Ana', role: 'alumna', schoolId, gradYear: 2020, birthMonth: '2002-05' };
  expect(await newcomer.call('PUT /me', { body })).toEqual(await newcomer.call('PUT /me', { body }));

  const imported = await server.add.person('alumna', { name: 'Bea Cruz', birthMonth: null });
  expect(await imported.call('PUT /me', { body })).toMatchObject({
    name: 'Bea Cruz',
    schoolId,
    gradYear: 2020,
  });
});

test("her address cannot become an alias of her guardian's", async () => {
  const world = await start();
  const { staff, student, programId } = world;
  await requireConsent(world, programId);
  await askGuardian(world, programId, student.id);
  const email = `guardian-${student.id}+mine@example.org`;
  const { body } = await staff.send('PATCH /users/:id', { params: { id: student.id }, body: { email } });
  expect(body.fields).toHaveProperty('email');
});

test('nothing is left at a school, or standing in a program, that is deleted at the same moment', async () => {
  const { server, staff, schoolId } = await start();
  const { db } = server.context;
  const dates = { startDate: '2027-01-12', endDate: '2027-02-09' };
  for (let round = 0; round < 8; round++) {
    const unused = await server.add.school();
    const { programId, cohortId } = await server.add.program(schoolId);
    const times = {
      firstDate: dates.startDate,
      lastDate: dates.endDate,
      startTime: '15:30',
      endTime: '16:30',
    };
    const replies = await Promise.all([
      staff.send('POST /programs', {
        body: { ...dates, schoolId: unused, title: 'Stocks', term: 'Spring', capacity: 5 },
      }),
      staff.send('POST /users', {
        body: { name: 'Ana', email: `ana${round}@example.org`, role: 'student', schoolId: unused },
      }),
      staff.send('DELETE /schools/:id', { params: { id: unused } }),
      staff.send('POST /session-series', { body: { ...times, cohortId, title: 'Club' } }),
      staff.send('DELETE /programs/:id', { params: { id: programId } }),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await staff.call('GET /sessions', { query: { cohortId } })).items).toEqual([]);
  }
  for (const table of ['programs', 'users']) {
    const lost = db
      .selectFrom(table)
      .select('id')
      .where('schoolId', 'not in', db.selectFrom('schools').select('id'));
    expect(await lost.execute()).toEqual([]);
  }
});

test("merging schools keeps the duplicate's survey totals", async () => {
  const { server, staff, schoolId } = await start();
  const { db } = server.context;
  const id = await server.add.school();
  const paired = { surveyId: 'closed', measure: 'paired' };
  await db
    .insertInto('surveyTotals')
    .values([
      { ...paired, schoolId, total: 10 },
      { ...paired, schoolId: id, total: 12 },
    ])
    .execute();
  await staff.call('POST /schools/:id/merge', { params: { id }, body: { intoId: schoolId } });
  expect(await db.selectFrom('surveyTotals').selectAll().execute()).toEqual([
    { ...paired, schoolId, total: 22 },
  ]);
});

test('someone who is not signed in cannot send a body the size of a file', async () => {
  const { signedOut } = await start();
  const { body } = await signedOut.send('POST /unsubscribe/:token', {
    params: { token: 'any' },
    file: new Uint8Array(limits.jsonBytes + 1),
  });
  expect(body.detail).toBe('A request can be at most 1 MB.');
});
