import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

const start = async (options?) => createWorld(await startTestServer(options));

test.each([
  [{ role: 'volunteer' }, 'role'],
  [{ role: 'staff' }, 'role'],
  [{ schoolId: 'nowhere' }, 'schoolId'],
  [{ gradYear: null }, 'gradYear'],
  [{ birthMonth: '2031-01' }, 'birthMonth'],
])('a first profile with %o is refused at %s', async (values, field) => {
  const { newcomer, schoolId } = await start();
  const body = { name: 'Ana', role: 'student', schoolId, gradYear: 2029, birthMonth: '2010-05', ...values };
  expect(Object.keys((await newcomer.send('PUT /me', { body })).body.fields)).toEqual([field]);
  expect((await newcomer.send('GET /me')).body.code).toBe('no-profile');
});

test('a first profile is unverified and shares nothing, and cannot be given twice', async () => {
  const { newcomer, schoolId } = await start();
  const body = { name: 'Ana', role: 'student', schoolId, gradYear: 2031, birthMonth: '2013-12' };
  const user = await newcomer.call('PUT /me', { body });
  expect(user).toMatchObject({ verified: false, minor: true, shareEmail: false, sharePhone: false });
  for (const birthMonth of ['1990-01', '2020-01'])
    expect((await newcomer.send('PUT /me', { body: { ...body, birthMonth } })).status).toBe(409);
  expect(await newcomer.call('GET /me')).toEqual(user);
});

test('an imported person keeps what staff entered, and adds only her birth month', async () => {
  const { server, schoolId } = await start();
  const ana = await server.add.person('student', { name: 'Ana Núñez', schoolId, birthMonth: null });
  const user = await ana.call('PUT /me', { body: { name: 'Other', role: 'alumna', birthMonth: '2010-05' } });
  expect(user).toMatchObject({
    name: 'Ana Núñez',
    role: 'student',
    schoolId,
    birthMonth: '2010-05',
    verified: true,
  });
});

test.each([
  [{ sharePhone: true }, 'sharePhone'],
  [{ role: 'staff' }, 'role'],
  [{ birthMonth: '1990-01' }, 'birthMonth'],
  [{ email: 'other@example.org' }, 'email'],
  [{ phone: 'call me' }, 'phone'],
  [{ name: ' ' }, 'name'],
])('a student cannot save %o', async (body, field) => {
  const { student } = await start();
  expect(Object.keys((await student.send('PATCH /me', { body })).body.fields)).toEqual([field]);
});

test('an edit changes only what it names', async () => {
  const { volunteer } = await start();
  await volunteer.call('PATCH /me', {
    body: { phone: '+1 (212) 555-0100', sharePhone: true, employer: 'Acme' },
  });
  expect(await volunteer.call('PATCH /me', { body: { notifyReminders: false } })).toMatchObject({
    phone: '+1 (212) 555-0100',
    sharePhone: true,
    employer: 'Acme',
    notifyReminders: false,
    notifyEnrollment: true,
  });
});

test('her download holds her records and nobody else’s', async () => {
  const { student, volunteer } = await start();
  const { body, bytes } = await student.send('GET /me/data');
  expect(body.profile).toEqual(await student.call('GET /me'));
  expect(body.enrollments).toMatchObject([{ program: 'Money Basics', status: 'approved' }]);
  expect(bytes.toString()).not.toContain(volunteer.email);
});

test('she moves to a new address with its code, stays signed in, and her other sign-ins end', async () => {
  const { server, staff, student } = await start();
  const email = 'ana@home.example';
  const otherDevice = await server.signIn(student.email);
  await student.call('POST /me/email/code', { body: { email } });
  const code = server.lastCodeFor(email);
  const wrong = code === '000000' ? '000001' : '000000';
  expect((await student.send('PUT /me/email', { body: { email, code: wrong } })).status).toBe(400);
  await student.call('PUT /me/email', { body: { email, code } });

  expect(await student.call('GET /me')).toMatchObject({ id: student.id, email });
  expect((await otherDevice.send('GET /me')).status).toBe(401);
  expect((await (await server.signIn(student.email)).send('GET /me')).body.code).toBe('no-profile');
  expect((await staff.call('GET /users', { query: { search: email } })).items).toHaveLength(1);
});

test('only someone who can read its mail learns that an address is taken', async () => {
  const { server, student, alumna } = await start();
  const { email } = alumna;
  expect((await student.send('POST /me/email/code', { body: { email } })).status).toBe(200);
  const reply = await student.send('PUT /me/email', { body: { email, code: server.lastCodeFor(email) } });
  expect(reply.body.fields.email).toContain('Another account');
  expect((await alumna.call('GET /me')).id).toBe(alumna.id);
});

test('staff can move her, which ends the old address’s sign-ins and not their own', async () => {
  const { server, staff, student } = await start();
  await staff.call('PATCH /users/:id', { params: { id: student.id }, body: { email: 'ana@home.example' } });
  expect((await student.send('GET /me')).status).toBe(401);
  expect((await (await server.signIn('ana@home.example')).call('GET /me')).id).toBe(student.id);
  expect((await staff.call('GET /me')).id).toBe(staff.id);
});

test('with Clerk and no mail, a move is refused plainly and no code is printed', async () => {
  const { server, student } = await start();
  server.context.config.clerk = { publishableKey: 'pk_test' };
  const reply = await student.send('POST /me/email/code', { body: { email: 'ana@home.example' } });
  expect([reply.status, reply.body.code]).toEqual([409, 'no-mail']);
  expect(server.lastCodeFor('ana@home.example')).toBeUndefined();
});
