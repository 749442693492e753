import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { requireConsent, signUp } from '../testing/safety';
import { setUpSeating } from '../testing/seating';
import { startTestServer } from '../testing/test-server';

/** A program whose one seat is taken. */
async function start() {
  const server = await startTestServer();
  const world = { server, ...(await setUpSeating(server, { capacity: 1 })) };
  await world.applicant('approved');
  const cautionsOf = async ({ id }) =>
    (await world.staff.call('GET /enrollments', { query: { userId: id } })).items[0].cautions;
  return { ...world, cautionsOf };
}

test('one mailbox gets three places in line, as sisters may need, however its aliases are spelled or moved', async () => {
  const world = await start();
  const { server, register } = world;
  const statuses = [];
  for (const email of [
    'ana.n@gmail.com',
    'ana.n+1@gmail.com',
    'an.an@gmail.com',
    'ana.n+2@gmail.com',
    'a.nan@googlemail.com',
  ])
    statuses.push((await register(await signUp(world, email))).status);
  expect(statuses).toEqual([201, 201, 201, 409, 409]);

  const mover = await signUp(world, 'other@example.org');
  await register(mover);
  const email = 'ana.n+3@gmail.com';
  await mover.call('POST /me/email/code', { body: { email } });
  expect(
    (await mover.send('PUT /me/email', { body: { email, code: server.lastCodeFor(email) } })).body.fields
      .email,
  ).toContain('one mailbox');
});

test('aliases that register at the same moment still get three places', async () => {
  const { server, schoolId, register } = await start();
  const aliases = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((tag) =>
      server.add.person('student', { schoolId, email: `ana+${tag}@example.org` }),
    ),
  );
  expect((await Promise.all(aliases.map(register))).filter(({ status }) => status === 201)).toHaveLength(3);
});

test('staff see a shared mailbox, a namesake at the school, and a student born in 1975', async () => {
  const world = await start();
  const { server, staff, register, cautionsOf } = world;
  const people = [
    await signUp(world, 'ana@example.org'),
    await signUp(world, 'ana+b@example.org', { name: 'Bea Cruz' }),
    await signUp(world, 'an@example.org', { name: 'ana nunez' }),
    await signUp(world, 'old@example.org', { name: 'Cleo Park', birthMonth: '1975-03' }),
    await signUp(world, 'longer@example.org', { name: 'Bea Cruz Vega' }),
  ];
  await server.add.person('student', { name: 'Cleo Park', schoolId: await server.add.school() });
  for (const person of people) await register(person);
  expect(await Promise.all(people.map(cautionsOf))).toEqual([
    ['same-mailbox', 'same-name'],
    ['same-mailbox'],
    ['same-name'],
    ['too-old'],
    [],
  ]);
  expect(
    (await staff.call('GET /users/:id/cautions', { params: { id: people[0].id } })).duplicates,
  ).toMatchObject([{ name: 'Bea Cruz' }, { name: 'ana nunez' }]);
});

test.each(['deletes her account', 'uses an alias'])(
  'a declined student who %s waits for staff, who see why',
  async (how) => {
    const world = await start();
    const { register, decide, cautionsOf } = world;
    const first = await signUp(world, 'ana@example.org');
    await decide((await register(first)).body.id, 'declined');
    if (how === 'deletes her account') await first.call('DELETE /me');
    const second = await signUp(world, how === 'uses an alias' ? 'ana+2@example.org' : first.email);
    expect((await register(second)).body.status).toBe('pending');
    expect(await cautionsOf(second)).toContain('declined-before');
  },
);

test('the limits on consent emails and reports outlast her account, without her address, and then expire', async () => {
  const world = await start();
  const { server, programId, register } = world;
  await requireConsent(world, programId);
  const ask = (her) =>
    her.send('POST /consents', { body: { subjectId: programId, guardianEmail: 'rosa@example.org' } });
  const report = (her) => her.send('POST /concerns', { body: { description: 'A worry.' } });
  const first = await signUp(world, 'xiomara@example.org');
  await register(first);
  for (let count = 0; count < 5; count++) expect((await ask(first)).status).toBe(201);
  for (let count = 0; count < 20; count++) expect((await report(first)).status).toBe(201);
  await first.call('DELETE /me');
  const kept = () => server.context.db.selectFrom('mailboxCounts').selectAll().execute();
  expect(JSON.stringify(await kept())).not.toMatch(new RegExp(`xiomara|${first.id}`));

  const second = await signUp(world, 'xiomara+2@example.org');
  await register(second);
  expect([(await ask(second)).status, (await report(second)).status]).toEqual([409, 429]);
  await server.passTime(day);
  expect((await report(second)).status).toBe(201);
  await server.passTime(365 * day);
  expect(await kept()).toEqual([]);
});

test("codes to a mailbox's aliases share a limit, which does not hold up its owner", async () => {
  const { visitor } = await startTestServer();
  const send = async (email) => (await visitor.send('POST /auth/code', { body: { email } })).status;
  for (let tag = 0; tag < 50; tag++) expect(await send(`ana+${tag}@example.org`)).toBe(200);
  expect([await send('ana+x@example.org'), await send('ana@example.org')]).toEqual([429, 200]);
});
