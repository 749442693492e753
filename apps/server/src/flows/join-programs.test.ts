import { day, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { askGuardian, dayFromNow, requireConsent } from '../testing/safety';
import { startTestServer } from '../testing/test-server';

/** Two programs with one title at one school. `from` is to be joined into `into`. */
async function start(valuesOf = () => ({})) {
  const server = await startTestServer();
  const { add } = server;
  const schoolId = await add.school();
  const staff = await add.person('staff');
  const [from, into] = [
    await add.program(schoolId, valuesOf(server)),
    await add.program(schoolId, valuesOf(server)),
  ];
  const newStudent = () => add.person('student', { schoolId });
  return {
    server,
    staff,
    schoolId,
    from,
    into,
    newStudent,
    async seated(...programs) {
      const student = await newStudent();
      const seatIds = [];
      for (const program of programs) seatIds.push(await add.seat(program, student.id));
      return { ...student, seatIds };
    },
    async holdClass({ cohortId }, ...present) {
      const id = await add.session(cohortId, { startsAt: server.clock.now() - 3 * day });
      const marks = present.map((student) => ({ userId: student.id, status: 'present' }));
      await staff.call('POST /sessions/:id/attendance', { params: { id }, body: { marks } });
    },
    join: (query) =>
      staff.send('POST /programs/:id/merge', {
        params: { id: from.programId },
        query,
        body: { intoId: into.programId },
      }),
  };
}

const ended = (server) => ({ endDate: dayFromNow(server, -1) });
const registrationsOf = async (student) => (await student.call('GET /me/enrollments')).items;

test('seats, cohorts, marks and the report survive, and old links lead to the program that is kept', async () => {
  const { server, staff, from, into, seated, holdClass, join } = await start();
  const [ana, bea, gone] = [await seated(from), await seated(into), await seated(from)];
  await holdClass(from, ana, gone);
  await holdClass(into, bea);
  await staff.call('DELETE /users/:id', { params: { id: gone.id } });
  const report = await staff.call('GET /reports/impact');

  expect((await join()).body).toMatchObject({
    capacity: 60,
    seatsLeft: 58,
    cohorts: [
      { id: from.cohortId, name: 'Cohort 1 (2)', studentCount: 1 },
      { id: into.cohortId, name: 'Cohort 1', studentCount: 1 },
    ],
  });
  expect(await staff.call('GET /reports/impact')).toEqual({ ...report, programs: 1 });
  for (const student of [ana, bea])
    expect((await student.call('GET /me/attendance')).items).toMatchObject([
      { programId: into.programId, attended: 1, counted: 1 },
    ]);
  const params = { id: from.programId };
  expect((await ana.call('GET /programs/:id', { params })).id).toBe(into.programId);
  expect((await server.visitor.call('GET /join/:id', { params })).id).toBe(into.programId);
});

test('the lines become one by time of registration, and a seat that was held twice goes to its head', async () => {
  const { server, from, into, seated, newStudent, holdClass, join } = await start(() => ({ capacity: 1 }));
  const twice = await seated(into, from);
  await holdClass(from, twice);
  const [first, second, third] = [await newStudent(), await newStudent(), await newStudent()];
  for (const [student, { programId }] of [
    [first, from],
    [second, into],
    [third, from],
    [second, from],
  ]) {
    await student.call('POST /enrollments', { body: { programId } });
    server.clock.advance(minute);
  }

  const { consequences } = (await join({ preview: true })).body;
  expect(consequences).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ code: 'seated-twice', isWarning: true, examples: [twice.name] }),
      expect.objectContaining({ code: 'registered-twice', examples: [second.name] }),
      expect.objectContaining({ code: 'promoted', count: 1 }),
    ]),
  );
  expect((await join()).body).toMatchObject({ capacity: 2, seatsLeft: 0, waitlistCount: 2 });
  expect(await registrationsOf(twice)).toMatchObject([{ status: 'approved', cohortId: from.cohortId }]);
  expect(await registrationsOf(first)).toMatchObject([{ status: 'approved' }]);
  expect(await registrationsOf(second)).toMatchObject([{ waitlistPlace: 1 }]);
  expect(await registrationsOf(third)).toMatchObject([{ waitlistPlace: 2 }]);
});

test("signed forms stay signed, and a guardian's no outlasts a yes", async () => {
  const world = await start();
  const { server, staff, from, into, seated, join } = world;
  const [signed, torn] = [await seated(from), await seated(from, into)];
  const decide = async ({ programId }, student, decision) => {
    const params = { token: await askGuardian(world, programId, student.id) };
    await server.visitor.call('POST /consent-links/:token/answer', {
      params,
      body: { decision, guardianName: 'Pat Lee' },
    });
  };
  for (const { programId } of [from, into]) await requireConsent(world, programId);
  await decide(from, signed, 'signed');
  await decide(from, torn, 'refused');
  await decide(into, torn, 'signed');
  await join();

  const { items } = await staff.call('GET /consent-requirements/:id/students', {
    params: { id: into.programId },
  });
  expect(Object.fromEntries(items.map(({ id, status }) => [id, status]))).toEqual({
    [signed.id]: 'signed',
    [torn.id]: 'refused',
  });
});

test('consent that only the other program required is still required, and those who now need it are told', async () => {
  const world = await start();
  await requireConsent(world, world.from.programId);
  const student = await world.seated(world.into);
  expect((await world.join({ preview: true })).body.consequences.map(({ code }) => code)).toContain(
    'consent-required',
  );
  await world.join();
  expect((await student.call('GET /me/notifications')).items).toMatchObject([
    { title: 'Guardian consent needed' },
  ]);
  const params = { id: world.into.programId };
  expect(await world.staff.call('GET /consent-requirements/:id', { params })).toMatchObject({
    required: true,
  });
});

test('a certificate survives a stricter threshold', async () => {
  const { staff, from, seated, holdClass, join } = await start(ended);
  const [ana, bea] = [await seated(from), await seated(from)];
  await holdClass(from, ana);
  await holdClass(from, bea);
  await staff.call('PUT /programs/:id/attendance-threshold', {
    params: { id: from.programId },
    body: { percent: 50 },
  });
  expect((await join()).status).toBe(200);
  expect((await ana.send('GET /certificates/:id', { params: { id: ana.seatIds[0] } })).status).toBe(200);
});

test('a join that would take a certificate away is refused', async () => {
  const { from, into, seated, holdClass, join } = await start(ended);
  await holdClass(from, await seated(from, into));
  await holdClass(into, await seated(into));
  expect((await join()).body.fields.intoId).toContain('take a certificate from 1 student');
});

test('only programs of one school and term, both running or both ended, can be joined', async () => {
  const { server, staff, schoolId, from } = await start();
  const others = [
    from,
    await server.add.program(await server.add.school()),
    await server.add.program(schoolId, { term: 'Fall 2027' }),
    await server.add.program(schoolId, ended(server)),
  ];
  for (const { programId: intoId } of others) {
    const { body } = await staff.send('POST /programs/:id/merge', {
      params: { id: from.programId },
      body: { intoId },
    });
    expect(body.fields).toHaveProperty('intoId');
  }
});

test("a minor alumna in a cohort that moves over hears that she now needs a guardian's consent", async () => {
  const { add } = await startTestServer();
  const schoolId = await add.school();
  const [from, into] = [await add.program(schoolId), await add.program(schoolId)];
  const [staff, alumna] = [await add.person('staff'), await add.person('alumna', { birthMonth: '2010-01' })];
  await add.member(from.cohortId, alumna.id);
  await staff.call('PUT /consent-requirements/:id', {
    params: { id: into.programId },
    body: { text: 'I agree.' },
  });
  await staff.call('POST /programs/:id/merge', {
    params: { id: from.programId },
    body: { intoId: into.programId },
  });
  expect((await alumna.call('GET /me/notifications')).items).toMatchObject([
    { title: 'Guardian consent needed' },
  ]);
});
