import { expect, test } from 'vitest';
import { setUpSeating } from '../../testing/seating';
import { startTestServer } from '../../testing/test-server';

async function setUp(values = {}) {
  const server = await startTestServer();
  const seating = await setUpSeating(server, values);
  const statusesOf = (...students) =>
    Promise.all(students.map(async (student) => (await seating.registrationOf(student)).status));
  const edit = (student, body, query) =>
    seating.staff.call('PATCH /users/:id', { params: { id: student.id }, body, query });
  const withdraw = (student) =>
    student.call('PATCH /enrollments/:id', {
      params: { id: student.enrollmentId },
      body: { status: 'withdrawn' },
    });
  return { server, ...seating, statusesOf, edit, withdraw };
}

/** Four register for two seats, two are approved, and a fifth joins the waitlist. */
async function fiveForTwoSeats() {
  const setting = await setUp({ capacity: 2 });
  const { applicant, decide } = setting;
  const [first, second, third, fourth] = [
    await applicant(),
    await applicant(),
    await applicant(),
    await applicant(),
  ];
  for (const { enrollmentId } of [first, second]) await decide(enrollmentId, 'approved');
  return { ...setting, first, third, fourth, fifth: await applicant() };
}

test('the line goes by time of registration, whenever she was waitlisted', async () => {
  const { first, third, fifth, decide, withdraw, registrationOf, statusesOf } = await fiveForTwoSeats();
  expect((await registrationOf(fifth)).waitlistPlace).toBe(3);
  await decide(third.enrollmentId, 'waitlisted');
  expect([(await registrationOf(third)).waitlistPlace, (await registrationOf(fifth)).waitlistPlace]).toEqual([
    1, 3,
  ]);
  await withdraw(first);
  expect(await statusesOf(third, fifth)).toEqual(['approved', 'waitlisted']);
});

test('a seat that an earlier pending student would need waits for staff, and then goes on down the line', async () => {
  const { first, third, fourth, fifth, staff, decide, withdraw, statusesOf, noticesOf } =
    await fiveForTwoSeats();
  await withdraw(first);
  expect(await statusesOf(third, fifth)).toEqual(['pending', 'waitlisted']);
  expect(await noticesOf(staff)).toEqual(['A free seat needs your decision']);
  const waitedOn = async () =>
    (await staff.call('GET /enrollments', { query: { attention: 'keeps-seat' } })).items.map(
      ({ userId }) => userId,
    );
  expect(await waitedOn()).toEqual([third.id, fourth.id]);
  expect((await staff.call('GET /overview')).waiting.seatKeepers).toBe(2);
  await decide(third.enrollmentId, 'declined');
  expect(await statusesOf(fifth)).toEqual(['waitlisted']);
  await withdraw(fourth);
  expect(await waitedOn()).toEqual([]);
  expect(await statusesOf(fifth)).toEqual(['approved']);
});

test('a freed seat passes over whoever could not attend, and waits for her if nobody else can take it', async () => {
  const { server, staff, applicant, edit, withdraw, statusesOf } = await setUp({ capacity: 2 });
  const seated = [await applicant('approved'), await applicant('approved')];
  const [moved, suspended, next] = [await applicant(), await applicant(), await applicant()];
  await edit(moved, { schoolId: await server.add.school({ name: 'Roosevelt High' }) });
  await staff.call('POST /users/:id/suspend', { params: { id: suspended.id } });
  for (const student of seated) await withdraw(student);
  expect(await statusesOf(moved, next)).toEqual(['withdrawn', 'approved']);

  const statusOfSuspended = async () =>
    (await staff.call('GET /enrollments', { query: { userId: suspended.id } })).items[0].status;
  expect(await statusOfSuspended()).toBe('waitlisted');
  await staff.call('POST /users/:id/restore', { params: { id: suspended.id } });
  expect(await statusOfSuspended()).toBe('approved');
});

test('staff see that a change of school costs her seat, and then it does', async () => {
  const { server, schoolId, staff, applicant, edit, statusesOf, noticesOf } = await setUp({ capacity: 1 });
  const [her, next] = [await applicant('approved'), await applicant('waitlisted')];
  const lastTerm = await server.add.program(schoolId, { endDate: '2026-12-01' });
  await server.add.seat(lastTerm, her.id);
  const move = { schoolId: await server.add.school({ name: 'Roosevelt High' }) };

  expect(await edit(her, move, { preview: true })).toMatchObject({
    consequences: [
      {
        code: 'loses-seat',
        text: '1 student loses her seat.',
        examples: [`${her.name} · Money Basics at Lincoln High`],
      },
      { code: 'promoted', examples: [`${next.name} · Money Basics at Lincoln High`] },
    ],
    peopleTold: 2,
  });
  expect(await statusesOf(her, next)).toEqual(['approved', 'waitlisted']);

  await edit(her, move);
  expect(await statusesOf(her, next)).toEqual(['withdrawn', 'approved']);
  expect((await her.call('GET /me/cohorts')).items.map(({ id }) => id)).toEqual([lastTerm.cohortId]);
  expect(await noticesOf(her)).toContain('Withdrawn: Money Basics');
  const { items } = await staff.call('GET /audit', { query: { targetId: next.id } });
  expect(items[0].action).toBe('Edit a person');
});

test('an import that changes her school takes her seat at the old one', async () => {
  const { server, staff, applicant, statusesOf } = await setUp({ capacity: 1 });
  const [her, next] = [await applicant('approved'), await applicant()];
  const { programId } = await server.add.program(await server.add.school({ name: 'Roosevelt High' }));
  const file = Buffer.from(`Name,Email,School\n${her.name},${her.email},Roosevelt High`);
  await staff.call('POST /imports/people', { file, query: { commit: true, role: 'student', programId } });
  expect(await statusesOf(her, next)).toEqual(['withdrawn', 'approved']);
  expect((await her.call('GET /me/cohorts')).items.map((cohort) => cohort.programId)).toEqual([programId]);
});

test('an unverified student who corrects her own school leaves its line', async () => {
  const { server, applicant, statusesOf } = await setUp();
  const her = await applicant();
  await her.call('PATCH /me', { body: { schoolId: await server.add.school() } });
  expect(await statusesOf(her)).toEqual(['withdrawn']);
});

test('staff are asked to verify a student who moves up unverified, and she is told why she must wait', async () => {
  const { staff, applicant, withdraw, noticesOf } = await setUp({ capacity: 1 });
  const [seated, next] = [await applicant('approved'), await applicant()];
  await withdraw(seated);
  expect((await next.call('GET /me/notifications')).items[0].body).toContain(
    'once program staff have confirmed',
  );
  expect((await staff.call('GET /me/notifications')).items).toMatchObject([
    { title: 'Please verify a student', targetId: next.id },
  ]);
  expect(await noticesOf(seated)).toContain('Withdrawn: Money Basics');
});

test('her own withdrawal is not unread news', async () => {
  const { applicant, withdraw } = await setUp();
  const her = await applicant();
  await withdraw(her);
  expect(await her.call('GET /me/notifications/unread')).toEqual({ count: 0 });
});

test('nobody registers after the end, or at an archived school', async () => {
  const ended = await setUp({ endDate: '2026-12-01' });
  expect((await ended.register(await ended.newStudent())).body).toMatchObject({ status: 409, code: 'ended' });
  const { staff, schoolId, register, newStudent } = await setUp();
  await staff.call('DELETE /schools/:id', { params: { id: schoolId } });
  expect((await register(await newStudent())).body).toMatchObject({ status: 409, code: 'school-archived' });
});

test('a mistaken graduation comes with a warning, and can be undone', async () => {
  const { server, programId, staff, applicant, decide, edit, registrationOf, expectSoundSeats } = await setUp(
    {
      capacity: 2,
    },
  );
  const cohortId = await server.add.cohort(programId, 'Thursdays');
  const [ana, bea] = [await applicant(), await applicant()];
  for (const { enrollmentId } of [ana, bea]) await decide(enrollmentId, 'approved', cohortId);
  await applicant();
  const body = { action: 'graduate', ids: [ana.id, bea.id] };
  const { consequences } = await staff.call('POST /users/bulk', { body, query: { preview: true } });
  expect(consequences.map(({ code, count, isWarning }) => [code, count, isWarning])).toEqual([
    ['graduates-early', 2, true],
    ['loses-seat', 2, true],
    ['graduates', 2, false],
    ['promoted', 1, false],
  ]);

  await staff.call('POST /users/bulk', { body });
  for (const student of [ana, bea]) await edit(student, { role: 'student' });
  expect(await registrationOf(ana)).toMatchObject({ status: 'approved', cohortId });
  expect(await registrationOf(bea)).toMatchObject({ status: 'waitlisted', waitlistPlace: 1 });
  await expectSoundSeats();
});

test('staff can reopen what a change of school withdrew, but not what she withdrew herself', async () => {
  const { server, schoolId, applicant, decide, edit, withdraw } = await setUp();
  const [mistyped, left] = [await applicant('approved'), await applicant('approved')];
  await withdraw(left);
  await edit(mistyped, { schoolId: await server.add.school() });
  expect((await decide(mistyped.enrollmentId, 'approved')).body.code).toBe('other-school');
  await edit(mistyped, { schoolId });
  expect((await decide(mistyped.enrollmentId, 'approved')).status).toBe(200);
  expect((await decide(left.enrollmentId, 'approved')).status).toBe(409);
});

test('each of many decisions is in the audit log under the student whom it touched', async () => {
  const { staff, applicant } = await setUp();
  const students = [await applicant(), await applicant()];
  await staff.call('POST /enrollments/changes', {
    body: { ids: students.map((one) => one.enrollmentId), status: 'approved' },
  });
  for (const { id, name } of students)
    expect((await staff.call('GET /audit', { query: { targetId: id } })).items).toMatchObject([
      { detail: 'approved', target: { name } },
    ]);
});

test('a student who moves up as soon as she is waitlisted hears only that, and the preview agrees', async () => {
  const { first, third, staff, decide, withdraw, noticesOf } = await fiveForTwoSeats();
  await withdraw(first);
  const { consequences } = await staff.call('PATCH /enrollments/:id', {
    params: { id: third.enrollmentId },
    query: { preview: true },
    body: { status: 'waitlisted' },
  });
  expect(consequences.map(({ code }) => code)).toEqual(['promoted']);
  await decide(third.enrollmentId, 'waitlisted');
  expect(await noticesOf(third)).toEqual(['Approved: Money Basics']);
});

test('a preview does not count staff who have already been asked about a kept seat', async () => {
  const { server, programId, first, staff, withdraw } = await fiveForTwoSeats();
  await server.add.person('staff');
  await withdraw(first);
  const change = { params: { id: programId }, query: { preview: true }, body: { capacity: 3 } };
  expect(await staff.call('PATCH /programs/:id', change)).toMatchObject({
    consequences: [{ code: 'seat-kept' }],
    peopleTold: 0,
  });
});

test.each(['graduate', 'suspend', 'delete'])(
  'when staff %s several students, none of them is given a seat on her way out',
  async (action) => {
    const { staff, applicant, decide, withdraw, statusesOf } = await setUp({ capacity: 1 });
    const [seated, pending] = [await applicant(), await applicant()];
    await decide(seated.enrollmentId, 'approved');
    const [leaving, staying] = [await applicant(), await applicant()];
    await withdraw(seated);
    const body = { action, ids: [pending.id, leaving.id] };
    const { consequences } = await staff.call('POST /users/bulk', { body, query: { preview: true } });
    expect(consequences.find(({ code }) => code === 'promoted').examples).toEqual([
      `${staying.name} · Money Basics at Lincoln High`,
    ]);
    await staff.call('POST /users/bulk', { body });
    expect(await statusesOf(staying)).toEqual(['approved']);
  },
);

test('a student who loses two seats is one student in the preview', async () => {
  const { server, schoolId, applicant, edit } = await setUp();
  const her = await applicant('approved');
  await server.add.seat(await server.add.program(schoolId, { title: 'Stock Pitch Lab' }), her.id);
  const { consequences } = await edit(
    her,
    { schoolId: await server.add.school({ name: 'Roosevelt High' }) },
    { preview: true },
  );
  expect(consequences).toMatchObject([{ text: '1 student loses her seat.', examples: { length: 2 } }]);
});

test.each(['declined', 'withdrawn'])('staff see that a student who is %s loses her seat', async (status) => {
  const { staff, applicant } = await setUp();
  const { enrollmentId: id } = await applicant('approved');
  const change = { params: { id }, query: { preview: true }, body: { status } };
  expect((await staff.call('PATCH /enrollments/:id', change)).consequences).toMatchObject([
    { code: 'loses-seat' },
  ]);
});

test('once an import has filled a seat that was on offer, no seat is said to be kept', async () => {
  const { programId, staff, applicant, decide, withdraw } = await setUp({ capacity: 1 });
  const [seated] = [await applicant(), await applicant()];
  await decide(seated.enrollmentId, 'approved');
  await staff.call('POST /users/:id/suspend', { params: { id: (await applicant()).id } });
  await withdraw(seated);
  const file = Buffer.from('Name,Email\nAna Diaz,ana@example.org\nBea Cruz,bea@example.org');
  await staff.call('POST /imports/people', { file, query: { commit: true, role: 'student', programId } });
  const { items } = await staff.call('GET /enrollments', { query: { status: 'pending' } });
  expect(items).toMatchObject([{ seatsLeft: 0, keepsSeat: false }]);
});
