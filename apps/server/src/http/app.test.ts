import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { readConfig } from '../config';
import { testFolder } from '../testing/command';
import { startTestServer } from '../testing/test-server';

/** A server with a one-line web app, since these tests run without the real one's build. */
function startWithPage(env: Record<string, string>) {
  const installDir = testFolder();
  mkdirSync(join(installDir, 'web'));
  writeFileSync(join(installDir, 'web/index.html'), '<p>The app</p>');
  const config = readConfig({ PORT: '0', HOST: '127.0.0.1', DATA_DIR: installDir, ...env }, installDir);
  return startTestServer({ env: { PUBLIC_URL: config.publicUrl }, overrides: { config } });
}

test('pages may run only our own scripts, and cannot be framed', async () => {
  const { url } = await startWithPage({ PUBLIC_URL: 'https://app.example.org' });
  const page = await fetch(`${url}/programs/12`);
  expect(await page.text()).toBe('<p>The app</p>');
  expect(page.headers.get('content-security-policy')?.split(';')).toEqual(
    expect.arrayContaining(["script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]),
  );
  expect(page.headers.get('strict-transport-security')).toContain('max-age');
  expect((await fetch(`${url}/..%2ffinlit.sqlite`)).status).toBeGreaterThanOrEqual(400);
});

test('an unknown address of the API is a problem, not the web app', async () => {
  const { url } = await startWithPage({});
  for (const path of ['/api', '/api/v1/nothing', '/api/v2/me']) {
    const reply = await fetch(url + path);
    expect([reply.status, reply.headers.get('content-type')]).toEqual([
      404,
      expect.stringContaining('problem+json'),
    ]);
  }
});

test("Clerk's scripts are allowed when it is on", async () => {
  const { url } = await startWithPage({
    CLERK_PUBLISHABLE_KEY: `pk_live_${btoa('clerk.example.org$')}`,
    CLERK_SECRET_KEY: 'sk_live_x',
  });
  const { headers } = await fetch(url);
  expect(headers.get('content-security-policy')).toMatch(/script-src[^;]* https:\/\/clerk\.example\.org /);
  expect(headers.get('strict-transport-security')).toBeNull();
});

test('the site names the phone apps that may open its links, once they are set', async () => {
  const { url } = await startWithPage({ APP_ID: 'org.example.money', APPLE_TEAM_ID: 'AB12' });
  const apple = await (await fetch(`${url}/.well-known/apple-app-site-association`)).json();
  expect(apple.applinks.details[0].appIDs).toEqual(['AB12.org.example.money']);
  expect((await fetch(`${url}/.well-known/assetlinks.json`)).status).toBe(404);
});

test('a large reply is compressed only for a client that asks, and a request never is', async () => {
  const server = await startTestServer();
  const { token } = await server.add.person('staff');
  for (let count = 0; count < 50; count++) await server.add.school();
  const get = (path: string, headers: object) =>
    fetch(`${server.url}/api/v1${path}`, { headers: { authorization: `Bearer ${token}`, ...headers } });

  const plain = await get('/schools', { 'accept-encoding': 'identity' });
  const packed = await get('/schools', { 'accept-encoding': 'gzip' });
  const small = await get('/me', { 'accept-encoding': 'gzip' });
  expect([plain, packed, small].map(({ headers }) => headers.get('content-encoding'))).toEqual([
    null,
    'gzip',
    null,
  ]);
  expect(await packed.json()).toEqual(await plain.json());
  expect(packed.headers.get('vary')).toBe('accept-encoding');
  expect((await get('/schools', { 'if-none-match': packed.headers.get('etag') })).status).toBe(304);

  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const body = gzipSync('{"email":"ana@example.org"}');
  expect((await fetch(`${server.url}/api/v1/auth/code`, { method: 'POST', headers, body })).status).toBe(400);
});

test('the log holds routes and statuses, and nothing of a person', async () => {
  const lines: string[] = [];
  const log = pino({ level: 'debug', base: null, timestamp: false }, { write: (line) => lines.push(line) });
  const server = await startTestServer({ overrides: { log } });
  const staff = await server.add.person('staff', { email: 'ana@example.org' });
  const ana = await server.signIn(staff.email);
  await ana.call('GET /schools', { query: { search: 'Maya' } });
  await fetch(`${server.url}/api/v1/Maya`);

  await vi.waitUntil(() => lines.length >= 4);
  expect(lines.map((line) => JSON.parse(line))).toContainEqual({
    level: 30,
    msg: 'request',
    method: 'POST',
    route: '/api/v1/auth/session',
    status: expect.any(Number),
    ms: expect.any(Number),
  });
  for (const secret of [
    'Maya',
    staff.email,
    staff.id,
    ana.token,
    server.lastCodeFor(staff.email),
    '127.0.0.1',
  ])
    expect(lines.join()).not.toContain(secret);
});
