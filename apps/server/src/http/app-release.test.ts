import { releaseHeader } from '@finlit/shared/api/request';
import { expect, test } from 'vitest';
import { version } from '../../../../package.json';
import { startTestServer } from '../testing/test-server';

async function start() {
  const server = await startTestServer();
  const student = await server.add.person('student');
  const ask = (method: string, path: string, release?: string) =>
    fetch(`${server.url}/api/v1${path}`, {
      method,
      headers: { authorization: `Bearer ${student.token}`, ...(release && { [releaseHeader]: release }) },
    });
  return { student, ask };
}

test('an app that is too old is told so, and changes nothing', async () => {
  const { student, ask } = await start();
  const reply = await ask('DELETE', '/me', '0.12.3');
  expect(reply.status).toBe(426);
  expect(await reply.json()).toMatchObject({
    code: 'app-too-old',
    detail: expect.stringMatching(/Update it/),
  });
  expect((await student.send('GET /me')).status).toBe(200);
});

test('it can still sign out', async () => {
  const { student, ask } = await start();
  expect((await ask('DELETE', '/auth/session', '0.12.3')).status).toBe(204);
  expect((await student.send('GET /me')).status).toBe(401);
});

test("this release's app, a later one, and a script that names no release are served", async () => {
  const { ask } = await start();
  for (const release of [version, '10.0.0', '0-nonsense', undefined])
    expect((await ask('GET', '/me', release)).status, release).toBe(200);
});
