import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

const start = async () => createWorld(await startTestServer());
const at = ({ id }) => ({ params: { id } });

test.each([
  ['nunez', ['Ana Núñez-Diaz']],
  ['DIAZ', ['Ana Núñez-Diaz']],
  ['an', ['Ana Núñez-Diaz', 'Ann Anders']],
  ['anders a', ['Ann Anders']],
  ['ana.n@', ['Ana Núñez-Diaz']],
  ['@school.example', ['Ana Núñez-Diaz']],
  ['%', []],
])('a search for "%s" finds each match once, page by page', async (search, names) => {
  const { add } = await startTestServer();
  const staff = await add.person('staff', { name: 'Zoe', email: 'z@example.org' });
  await add.person('student', { name: 'Ana Núñez-Diaz', email: 'ana.n@school.example' });
  await add.person('alumna', { name: 'Ann Anders', email: 'ann@example.org' });
  const found = [];
  let cursor = null;
  do {
    const page = await staff.call('GET /users', { query: { search, cursor, limit: 1 } });
    found.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  expect(found).toEqual(names);
});

test('an added person is verified, and is found by her new name after an edit', async () => {
  const { staff, stranger, schoolId } = await start();
  const body = { name: 'Imani Brooks', email: ' I.B@Example.org', role: 'student', schoolId };
  const imani = await staff.call('POST /users', { body });
  expect(imani).toMatchObject({ email: 'i.b@example.org', verified: true, minor: true });
  expect((await staff.send('POST /users', { body })).body.fields).toHaveProperty('email');

  const edit = { ...at(imani), body: { name: 'Imani Okafor', version: imani.version } };
  await staff.call('PATCH /users/:id', edit);
  expect((await staff.send('PATCH /users/:id', edit)).body.code).toBe('stale');
  const ids = async (query) => (await staff.call('GET /users', { query })).items.map(({ id }) => id);
  expect(await ids({ search: 'okafor' })).toEqual([imani.id]);
  expect(await ids({ search: 'brooks' })).toEqual([]);
  expect(await ids({ standing: 'unverified' })).toEqual([stranger.id]);
});

test.each([
  ['student', { birthMonth: '2020-01' }, 'birthMonth'],
  ['student', { role: 'volunteer' }, 'role'],
  ['student', { schoolId: null }, 'schoolId'],
  ['student', { schoolId: 'nowhere' }, 'schoolId'],
  ['volunteer', { birthMonth: '2011-01' }, 'birthMonth'],
  ['volunteer', { role: 'student' }, 'role'],
])('an edit of a %s to %o is refused at %s, and changes nothing', async (role, body, field) => {
  const world = await start();
  const before = await world[role].call('GET /me');
  const reply = await world.staff.send('PATCH /users/:id', {
    ...at(before),
    body: { ...body, name: 'Changed' },
  });
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([400, [field]]);
  expect(await world[role].call('GET /me')).toEqual(before);
});

test('correcting her age to under 18 stops her sharing her phone', async () => {
  const { staff, alumna } = await start();
  await alumna.call('PATCH /me', { body: { phone: '212-555-0100', sharePhone: true } });
  const user = await staff.call('PATCH /users/:id', { ...at(alumna), body: { birthMonth: '2009-06' } });
  expect(user).toMatchObject({ minor: true, sharePhone: false });
});

test('a new role applies to her next request, frees her seat, and is never her own choice', async () => {
  const { staff, student, programId } = await start();
  await staff.call('PATCH /users/:id', { ...at(student), body: { role: 'staff', birthMonth: '2000-01' } });
  expect((await student.call('GET /programs/:id', { params: { id: programId } })).seatsLeft).toBe(30);
  expect((await student.send('GET /users')).status).toBe(200);
  expect((await staff.send('PATCH /users/:id', { ...at(staff), body: { role: 'alumna' } })).status).toBe(400);
});

test('suspension ends her sign-ins for good, and she can sign in again once restored', async () => {
  const { server, staff, student } = await start();
  await staff.call('POST /users/:id/suspend', at(student));
  expect((await student.send('GET /me')).status).toBe(401);
  await expect(server.signIn(student.email)).rejects.toThrow('paused');

  await staff.call('POST /users/:id/restore', at(student));
  expect((await student.send('GET /me')).status).toBe(401);
  expect((await (await server.signIn(student.email)).call('GET /me')).id).toBe(student.id);
});

const removals = {
  deleted: (actor, target) => actor.send('DELETE /users/:id', at(target)),
  suspended: (actor, target) => actor.send('POST /users/:id/suspend', at(target)),
  demoted: (actor, target) => actor.send('PATCH /users/:id', { ...at(target), body: { role: 'volunteer' } }),
  'self-deleted': (actor) => actor.send('DELETE /me'),
};

test.each(Object.keys(removals))('the last staff member cannot be %s, even in a race', async (how) => {
  const { add, context } = await startTestServer();
  const dana = await add.person('staff');
  await add.person('staff', { suspendedAt: 1 });
  expect((await removals[how](dana, dana)).body.code).toBe('last-staff');

  const everyone = [dana, await add.person('staff'), await add.person('staff')];
  const replies = await Promise.all(
    everyone.map((actor, index) => removals[how](actor, everyone[(index + 1) % 3])),
  );
  const left = await context.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('suspendedAt', 'is', null)
    .execute();
  expect(left.length).toBeGreaterThan(0);
  expect(replies.filter(({ status }) => status < 300)).toHaveLength(3 - left.length);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
});

test('a bulk action gives a result for each row, and logs each one that worked', async () => {
  const { staff, student, volunteer } = await start();
  const { results } = await staff.call('POST /users/bulk', {
    body: { action: 'graduate', ids: [volunteer.id, 'gone', student.id] },
  });
  expect(results.map(({ problem }) => problem)).toEqual([
    'Only students can graduate.',
    expect.stringContaining("couldn't find"),
    null,
  ]);
  expect((await staff.call('GET /audit')).items).toMatchObject([
    { action: 'Graduate a student', target: { name: student.name } },
  ]);
});

test('a graduating class keeps its cohorts and finished programs, and its seats go to those who stay', async () => {
  const { server, staff, schoolId } = await start();
  const student = (gradYear) => server.add.person('student', { schoolId, gradYear });
  const [senior, waitingSenior, junior] = [await student(2027), await student(2027), await student(2028)];
  const past = await server.add.program(schoolId, { startDate: '2026-01-05', endDate: '2026-05-01' });
  const running = await server.add.program(schoolId, { capacity: 1 });
  for (const program of [past, running]) await server.add.seat(program, senior.id);
  for (const person of [waitingSenior, junior])
    await person.call('POST /enrollments', { body: { programId: running.programId } });

  const body = { gradYear: 2027, schoolId };
  const { consequences } = await staff.call('POST /graduations', { body, query: { preview: true } });
  expect(Object.fromEntries(consequences.map(({ code, count }) => [code, count]))).toMatchObject({
    graduates: 2,
    'loses-seat': 1,
  });
  expect(await staff.call('POST /graduations', { body })).toEqual({ count: 2 });
  expect(await staff.call('POST /graduations', { body })).toEqual({ count: 0 });
  expect((await staff.send('POST /graduations', { body: { gradYear: 2028 } })).status).toBe(400);

  const statuses = async ({ id }) =>
    (await staff.call('GET /enrollments', { query: { userId: id } })).items.map(({ status }) => status);
  expect((await senior.call('GET /me')).role).toBe('alumna');
  expect((await senior.call('GET /me/cohorts')).items).toHaveLength(2);
  expect(await statuses(senior)).toEqual(['approved', 'withdrawn']);
  expect(await statuses(waitingSenior)).toEqual(['withdrawn']);
  expect(await statuses(junior)).toEqual(['approved']);
});
