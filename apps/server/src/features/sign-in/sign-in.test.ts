import { minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { printSetupLink } from './first-staff';

const email = 'ana@example.org';

async function start() {
  const server = await startTestServer();
  const ask = (address = email) => server.visitor.send('POST /auth/code', { body: { email: address } });
  const enter = (code = server.lastCodeFor(email)) =>
    server.visitor.send('POST /auth/session', { body: { email, code } });
  const enterWrong = () => enter(server.lastCodeFor(email) === '000000' ? '111111' : '000000');
  return { ...server, ask, enter, enterWrong };
}

test('a code works once, whatever the case of the address, and is stored hashed', async () => {
  const { ask, enter, context, lastCodeFor } = await start();
  await ask(' Ana@Example.org ');
  const { codes } = await context.db.selectFrom('signInCodes').selectAll().executeTakeFirst();
  expect(codes).not.toContain(lastCodeFor(email));
  const replies = await Promise.all([enter(), enter()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code may be typed with spaces or a dash', async () => {
  const { ask, enter, lastCodeFor } = await start();
  for (const gap of [' ', '-', '\u00a0']) {
    await ask();
    expect((await enter(lastCodeFor(email).replace(/^.../, `$&${gap}`))).status).toBe(200);
  }
});

test('known and unknown addresses get the same answer', async () => {
  const { ask, add } = await start();
  const known = await add.person('student');
  expect((await ask(known.email)).body).toEqual((await ask()).body);
});

test('a code ends after ten minutes, or five tries', async () => {
  const { ask, enter, enterWrong, clock } = await start();
  await ask();
  clock.advance(10 * minute);
  expect((await enter()).status).toBe(400);
  await ask();
  for (let tries = 0; tries < 5; tries++) await enterWrong();
  expect((await enter()).body.fields.code).toContain('no longer works');
});

test('300 people sign in from one address within ten minutes', async () => {
  const { signIn } = await start();
  const people = await Promise.all(
    Array.from({ length: 300 }, (_, index) => signIn(`p${index}@example.org`)),
  );
  expect(new Set(people.map(({ token }) => token)).size).toBe(300);
});

test('signing out revokes the token', async () => {
  const { add } = await start();
  const ana = await add.person('student');
  await ana.call('DELETE /auth/session');
  expect((await ana.send('GET /me')).status).toBe(401);
});

test('the web gets an HttpOnly cookie that other sites cannot use', async () => {
  const { ask, url, lastCodeFor } = await start();
  await ask();
  const reply = await fetch(`${url}/api/v1/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-finlit-app': 'web' },
    body: JSON.stringify({ email, code: lastCodeFor(email), cookie: true }),
  });
  expect(await reply.json()).toEqual({ token: null });
  expect(reply.headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);

  const cookie = reply.headers.get('set-cookie').split(';')[0];
  const statusOf = async (method, path, headers) =>
    (await fetch(`${url}/api/v1${path}`, { method, headers: { cookie, ...headers } })).status;
  expect(await statusOf('GET', '/schools', { 'sec-fetch-site': 'same-origin' })).toBe(200);
  expect(await statusOf('GET', '/schools', { 'sec-fetch-site': 'cross-site' })).toBe(403);
  expect(await statusOf('DELETE', '/auth/session', {})).toBe(403);
});

test('only the printed link makes the first staff member, and only once', async () => {
  const { context, printed, signIn } = await start();
  await printSetupLink(context);
  const key = printed.at(-1).split('key=')[1];
  const [dana, other] = [await signIn('dana@example.org'), await signIn(email)];
  const claim = (who, given) =>
    who.send('POST /auth/first-staff', { body: { key: given, name: 'Dana Cole' } });
  expect((await claim(other, 'guess')).status).toBe(403);
  expect((await claim(dana, key)).body.role).toBe('staff');
  expect((await claim(other, key)).status).toBe(403);
});
