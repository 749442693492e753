import { day } from '@finlit/shared/time/units';
import { expect, test, vi } from 'vitest';
import { runUpgrades } from '../db/upgrade';
import { upgradeOfLeftBehind } from '../features/enrollment/attention';
import { readTables } from '../testing/installation';
import { dayFromNow, earnCertificate } from '../testing/safety';
import { startTestServer } from '../testing/test-server';
import { createWorld } from '../testing/world';

async function start() {
  const world = await createWorld(await startTestServer());
  const { server, staff, student, cohortId } = world;
  return {
    ...world,
    /** What a change would do, by code. */
    async preview(key, call) {
      const { consequences } = await staff.call(key, { ...call, query: { preview: true } });
      return Object.fromEntries(consequences.map((one) => [one.code, one]));
    },
    async attendOnce() {
      const id = await server.add.session(cohortId, { startsAt: server.clock.now() - 3 * day });
      const marks = [{ userId: student.id, status: 'present' }];
      await staff.call('POST /sessions/:id/attendance', { params: { id }, body: { marks } });
    },
  };
}

const noticesOf = async (person) =>
  (await person.call('GET /me/notifications')).items.map(({ title, body }) => `${title}. ${body}`).join('\n');

test('archiving a program with classes left says that it gives no certificates, to staff and to her', async () => {
  const { staff, student, alumna, programId, preview, attendOnce } = await start();
  await attendOnce();
  const call = { params: { id: programId } };
  expect(await preview('DELETE /programs/:id', call)).toMatchObject({
    'no-certificates': { isWarning: true, examples: [`${student.name} · came to 1 of 1`] },
    'program-cancelled': { count: 1 },
    'loses-cohort': { count: 2 },
  });
  await staff.call('DELETE /programs/:id', call);
  expect(await noticesOf(student)).toContain('stopped before its last class, so it gives no certificates');
  expect(await noticesOf(alumna)).toContain('Your cohort has closed');
});

test('archiving a program that has ended takes no certificate, and tells nobody', async () => {
  const world = await start();
  await earnCertificate(world, world.student.id);
  const [{ id }] = (await world.staff.call('GET /programs', { query: { period: 'past' } })).items;
  expect(
    await world.staff.call('DELETE /programs/:id', { params: { id }, query: { preview: true } }),
  ).toMatchObject({
    consequences: [{ code: 'loses-cohort' }],
    peopleTold: 0,
  });
});

test('a change of the end date says whose certificate it gives or takes', async () => {
  const { server, staff, student, programId, preview, attendOnce } = await start();
  await attendOnce();
  const endIn = (days) => ({ params: { id: programId }, body: { endDate: dayFromNow(server, days) } });
  expect(await preview('PATCH /programs/:id', endIn(30))).toEqual({});
  expect(await preview('PATCH /programs/:id', endIn(-1))).toMatchObject({
    'program-ends': { isWarning: true },
    'gets-certificate': { examples: [`${student.name} · 1 of 1`] },
  });
  await staff.call('PATCH /programs/:id', endIn(-1));
  expect(await preview('PATCH /programs/:id', endIn(30))).toMatchObject({
    'loses-certificate': { isWarning: true, examples: [`${student.name} · 1 of 1`] },
  });
  await staff.call('PATCH /programs/:id', endIn(30));
  expect(await noticesOf(student)).toContain('Your certificate is on hold');
});

test('an adult is told once that she was added to a cohort, and once that she was taken out', async () => {
  const { server, staff, volunteer, cohortId, preview } = await start();
  const newcomer = await server.add.person('volunteer');
  const call = { params: { id: cohortId, userId: newcomer.id } };
  for (const method of ['PUT', 'PUT', 'DELETE', 'DELETE'])
    await staff.call(`${method} /cohorts/:id/members/:userId`, call);
  expect((await noticesOf(newcomer)).split('\n')).toEqual([
    expect.stringContaining('took you out of Cohort 1 of Money Basics at Lincoln High'),
    expect.stringContaining('added you to Cohort 1 of Money Basics at Lincoln High'),
  ]);
  expect(
    await preview('DELETE /cohorts/:id/members/:userId', { params: { id: cohortId, userId: volunteer.id } }),
  ).toMatchObject({
    'loses-cohort': { examples: [volunteer.name] },
    'still-teaches': { examples: ['Your first budget'] },
  });
});

test('suspending or deleting someone says what becomes of her sessions, seats and certificates', async () => {
  const world = await start();
  const { student, volunteer, preview } = world;
  await earnCertificate(world, student.id);
  const codesOf = async (key, { id }) => Object.keys(await preview(key, { params: { id } }));
  expect(await codesOf('POST /users/:id/suspend', volunteer)).toEqual(['still-teaches']);
  expect(await codesOf('DELETE /users/:id', volunteer)).toEqual(['stops-teaching']);
  expect(await codesOf('DELETE /users/:id', student)).toEqual(['certificate-erased', 'loses-seat']);
});

test('a change of role says what she gains or loses, and she is told', async () => {
  const { staff, volunteer, alumna, preview } = await start();
  const change = ({ id }, role) => ({ params: { id }, body: { role } });
  expect(await preview('PATCH /users/:id', change(alumna, 'student'))).toHaveProperty('loses-cohort');
  expect(await preview('PATCH /users/:id', change(volunteer, 'staff'))).toHaveProperty('becomes-staff');
  await staff.call('PATCH /users/:id', change(volunteer, 'staff'));
  expect(await noticesOf(volunteer)).toContain('Your role is now Staff');
});

test('staff are shown the seats that 1.0.0 left with students who changed school, until they settle them', async () => {
  const world = await start();
  const { server, staff, student, enrollmentId } = world;
  await earnCertificate(world, student.id);
  const schoolId = await server.add.school({ name: 'Garfield High' });
  await server.context.db.updateTable('users').set({ schoolId }).where('id', '=', student.id).execute();
  await runUpgrades(server.context, [{ ...upgradeOfLeftBehind, id: 'again' }]);
  const count = async () => (await staff.call('GET /overview')).waiting.seatsLeftBehind;

  expect(await count()).toBe(1);
  expect((await staff.call('GET /enrollments', { query: { attention: 'left-school' } })).items).toMatchObject(
    [{ id: enrollmentId, status: 'approved', obstacle: 'other-school' }],
  );
  await staff.call('PATCH /enrollments/:id', { params: { id: enrollmentId }, body: { status: 'declined' } });
  expect(await count()).toBe(0);
});

test('putting an unverified adult in a cohort or a session says that it verifies her, and shows her address', async () => {
  const { server, preview, cohortId, sessionId, alumna } = await start();
  const { id, name, email } = await server.add.person('volunteer', { verifiedAt: null });
  const adding = (userId) =>
    preview('PUT /cohorts/:id/members/:userId', { params: { id: cohortId, userId } });
  const warning = { verifies: { isWarning: true, examples: [`${name} · ${email}`] } };
  expect(await adding(id)).toMatchObject(warning);
  expect(
    await preview('PATCH /sessions/:id', { params: { id: sessionId }, body: { volunteerIds: [id] } }),
  ).toMatchObject(warning);
  expect(await adding(alumna.id)).toEqual({});
});

test("a large class's preview counts every seat that frees, holds one school at a time, and saves nothing", async () => {
  const { server, staff, preview } = await start();
  const { add, context } = server;
  for (const name of ['East', 'West']) {
    const schoolId = await add.school({ name });
    const program = await add.program(schoolId, { capacity: 105 });
    const student = (gradYear) => add.person('student', { schoolId, gradYear });
    for (let seat = 0; seat < 105; seat++) await add.seat(program, (await student(2027)).id);
    for (let place = 0; place < 103; place++)
      await (await student(2029)).call('POST /enrollments', { body: { programId: program.programId } });
  }
  const body = { gradYear: 2027 };
  const before = await readTables(context.db);
  const transactions = vi.spyOn(context.db, 'transaction');
  expect(await preview('POST /graduations', { body })).toMatchObject({
    graduates: { count: 210 },
    promoted: { count: 206 },
  });
  expect(transactions).toHaveBeenCalledTimes(2);
  expect(await readTables(context.db)).toEqual(before);
  await staff.call('POST /graduations', { body });
  expect((await staff.call('GET /enrollments', { query: { status: 'waitlisted' } })).items).toEqual([]);
});
