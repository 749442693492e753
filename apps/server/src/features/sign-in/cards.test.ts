import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClient } from '../../testing/client';
import { watchTables } from '../../testing/table-state';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

async function start() {
  const world = await createWorld(await startTestServer());
  const params = { id: world.student.id };
  const print = async () => (await world.staff.call('POST /users/:id/sign-in-card', { params })).code;
  const use = (code, email?) => world.signedOut.send('POST /auth/session', { body: { code, email } });
  const signInWith = async (code) => createClient(world.server.url, (await use(code)).body.token);
  return { ...world, params, print, use, signInWith };
}

test('a card signs her in once, with her own address or none', async () => {
  const { student, outsider, print, use, signInWith } = await start();
  const code = await print();
  expect((await use(code, outsider.email)).status).toBe(400);
  const replies = await Promise.all([use(code, student.email), use(code, student.email)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);

  const her = await signInWith((await print()).replaceAll('-', ' '));
  expect((await her.call('GET /me')).id).toBe(student.id);
  expect((await her.call('GET /me/sign-ins')).signIns[0]).toMatchObject({ isCurrent: true, byCard: true });
});

test('a card is audited and in her notifications, and its code is stored nowhere', async () => {
  const { server, staff, student, params } = await start();
  const key = 'POST /users/:id/sign-in-card';
  const { code } = await staff.call(key, { params, idempotencyKey: 'once' });
  const preview = await staff.call(key, { params, query: { preview: true } });
  expect(preview).toMatchObject({ consequences: [{ code: 'replaces-cards' }], peopleTold: 1 });
  await server.drain();

  const stored = JSON.stringify([await (await watchTables(server.context.db)).read(), server.printed]);
  for (const spelling of [code, code.replaceAll('-', '')]) expect(stored).not.toContain(spelling);
  expect((await staff.call('GET /audit', { query: { targetId: student.id } })).items).toMatchObject([
    { action: 'Make a sign-in card' },
  ]);
  expect((await student.call('GET /me/notifications')).items).toMatchObject([
    { title: 'Staff made you a sign-in card' },
  ]);
});

test('a card lasts 14 days', async () => {
  const { server, print, use } = await start();
  const first = await print();
  server.clock.advance(14 * day - 1);
  expect((await use(first)).status).toBe(200);
  const second = await print();
  server.clock.advance(14 * day);
  expect((await use(second)).status).toBe(400);
});

test.each([
  ['a newer card', ({ print }) => print()],
  [
    'a suspension, even once it is lifted',
    async ({ staff, params }) => {
      await staff.call('POST /users/:id/suspend', { params });
      await staff.call('POST /users/:id/restore', { params });
    },
  ],
  ['graduation', ({ staff, params }) => staff.call('POST /users/:id/graduate', { params })],
  [
    'a change of email',
    ({ staff, params }) => staff.call('PATCH /users/:id', { params, body: { email: 'new@example.org' } }),
  ],
  ['deletion', ({ student }) => student.call('DELETE /me')],
])('a card stops working after %s', async (_, change) => {
  const world = await start();
  const code = await world.print();
  await change(world);
  expect((await world.use(code)).status).toBe(400);
});

test('only a student who can sign in gets one', async () => {
  const { staff, volunteer, alumna, student, params } = await start();
  await staff.call('POST /users/:id/suspend', { params });
  for (const { id } of [staff, volunteer, alumna, student])
    expect((await staff.send('POST /users/:id/sign-in-card', { params: { id } })).status).toBe(409);
});

test("a card's sign-in follows her as an alumna, but never opens the console", async () => {
  const { staff, params, print, signInWith } = await start();
  const her = await signInWith(await print());
  await staff.call('POST /users/:id/graduate', { params });
  expect((await her.send('GET /me')).status).toBe(200);
  await staff.call('PATCH /users/:id', { params, body: { role: 'staff', birthMonth: '1995-05' } });
  expect((await her.send('GET /users')).status).toBe(401);
});

test("a cohort's sheet has a card for each of its students, in order of name", async () => {
  const { server, staff, student, programId, cohortId, print, use, signInWith } = await start();
  const ana = await server.add.person('student', { name: 'Ana Ruiz' });
  const paused = await server.add.person('student', { suspendedAt: 1 });
  for (const { id } of [ana, paused]) await server.add.seat({ programId, cohortId }, id);
  const earlier = await print();
  const { cards } = await staff.call('POST /cohorts/:id/sign-in-cards', { params: { id: cohortId } });
  expect(cards.map(({ userId }) => userId)).toEqual([ana.id, student.id]);
  for (const { userId, code } of cards)
    expect((await (await signInWith(code)).call('GET /me')).id).toBe(userId);
  expect((await use(earlier)).status).toBe(400);
});
