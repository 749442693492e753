import { expect, test } from 'vitest';
import { createClient } from '../../testing/client';
import { finlit } from '../../testing/command';
import { deliverNotice } from '../../testing/notices';
import { startExpo } from '../../testing/stand-ins/expo';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

async function start(env = {}) {
  const world = await createWorld(await startTestServer({ env }));
  const { server, schoolId } = world;
  const addReviewer = async () =>
    (await finlit(server.env, 'reviewer', 'add')).output.trim().split(' ').at(-1);
  const use = (code) => server.visitor.send('POST /auth/session', { body: { code } });
  async function join(code) {
    const reviewer = createClient(server.url, (await use(code)).body.token);
    const profile = { name: 'Pat Review', role: 'student', schoolId, gradYear: 2028, birthMonth: '2010-05' };
    return { ...reviewer, ...(await reviewer.call('PUT /me', { body: profile })) };
  }
  return { ...world, addReviewer, use, join, code: await addReviewer() };
}

test("a reviewer's code works again, also after she deletes the account, and opens no cohort", async () => {
  const { code, join, use, cohortId } = await start();
  await (await join(code)).call('DELETE /me');
  const reviewer = await join(code);
  expect(reviewer.verified).toBe(false);
  expect((await reviewer.send('GET /cohorts/:id/members', { params: { id: cohortId } })).status).toBe(403);
  expect((await use(code)).status).toBe(200);
});

test.each([
  ['verify the account', (staff, id) => staff.call('POST /users/:id/verify', { params: { id } })],
  [
    'make it staff',
    (staff, id) =>
      staff.call('PATCH /users/:id', { params: { id }, body: { role: 'staff', birthMonth: '1995-05' } }),
  ],
])('the code and its sign-ins stop when staff %s, and a new code starts afresh', async (_, change) => {
  const { code, join, use, staff, addReviewer } = await start();
  const reviewer = await join(code);
  await change(staff, reviewer.id);
  expect([(await reviewer.send('GET /me')).status, (await use(code)).status]).toEqual([401, 403]);
  expect((await join(await addReviewer())).verified).toBe(false);
});

test("once staff verify the account, its news no longer reaches the reviewer's phone", async () => {
  const expo = await startExpo();
  const { server, code, join, staff } = await start(expo.env);
  const reviewer = await join(code);
  await reviewer.call('PATCH /me', { body: { pushToken: 'ExponentPushToken[reviewer]' } });
  await deliverNotice(server, [reviewer], { title: 'For anyone' });
  await staff.call('POST /users/:id/verify', { params: { id: reviewer.id } });
  await deliverNotice(server, [reviewer], { title: 'Where her cohort meets' });
  expect(expo.pushed.map(({ title }) => title)).toEqual(['For anyone']);
});

test('removing the reviewer stops the code and its sign-ins', async () => {
  const { server, code, join, use } = await start();
  const reviewer = await join(code);
  expect(await finlit(server.env, 'reviewer', 'remove')).toMatchObject({ ok: true });
  expect([(await reviewer.send('GET /me')).status, (await use(code)).status]).toEqual([401, 400]);
});
