import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { addToRecord, readRecord } from '../db/migrate';
import { emptyInstallation, finlit, serveForTest, testFolder } from '../testing/command';
import { openInstallation } from '../testing/installation';
import { freePort, startStandIn } from '../testing/loopback';

const refusal = (words: string) => ({
  ok: false,
  output: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)),
});

test('a port in use, a database that is away and a damaged one are each told in one line', async () => {
  const { port } = new URL(await startStandIn(() => {}));
  const DATA_DIR = testFolder();
  expect(await finlit({ DATA_DIR, PORT: port }, 'serve')).toEqual(refusal(`Port ${port} is in use`));

  const DATABASE_URL = `mysql://ana:hunter2@127.0.0.1:${await freePort()}/finlit`;
  const away = await finlit({ DATA_DIR, DATABASE_URL }, 'serve');
  expect(away).toEqual(refusal("Can't reach the database"));
  expect(away.output).not.toContain('hunter2');

  writeFileSync(join(DATA_DIR, 'finlit.sqlite'), 'Not a database. '.repeat(100));
  expect(await finlit({ DATA_DIR }, 'serve')).toEqual(refusal('is damaged'));
});

test('a database from a newer release is left alone', async () => {
  const env = { ...(await emptyInstallation()), PORT: '0' };
  await addToRecord((await openInstallation(env)).db, '999-future');
  for (const command of ['serve', 'migrate'])
    expect(await finlit(env, command)).toEqual(refusal('newer release'));
});

test('migrate --record notes tables that arrived without their record, but not ones that are missing', async () => {
  const env = await emptyInstallation();
  const { db } = await openInstallation(env);
  const record = await readRecord(db);
  await sql`delete from kysely_migration`.execute(db);

  await db.schema.alterTable('setupLinks').renameTo('elsewhere').execute();
  expect(await finlit(env, 'migrate', '--record')).toEqual(refusal('no column setupLinks'));
  await db.schema.alterTable('elsewhere').renameTo('setupLinks').execute();
  expect(await finlit(env, 'migrate', '--record')).toMatchObject({ ok: true });
  expect(await readRecord(db)).toEqual(record);
});

test('a server that is told to stop answers the request under way, then exits cleanly', async () => {
  const server = await serveForTest(await emptyInstallation());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${server.url}/api/v1/auth/code`, { method: 'POST', headers });
  await once(underWay, 'continue');

  const stopped = server.stop('SIGTERM');
  await vi.waitUntil(
    () =>
      fetch(`${server.url}/healthz`).then(
        () => false,
        () => true,
      ),
    10_000,
  );
  server.process.kill('SIGTERM');
  const [reply] = await once(underWay.end('{"email":"ana@example.org"}'), 'response');
  reply.resume();
  await stopped;
  expect(reply.statusCode).toBeLessThan(300);
  expect(server.process.exitCode).toBe(0);
});

test('doctor passes a plain installation', async () => {
  const env = await emptyInstallation();
  await finlit(env, 'staff', 'add', 'ana@example.org', '--name', 'Ana Ruiz');
  const { ok, output } = await finlit(env, 'doctor');
  expect(ok).toBe(true);
  expect(output).toMatch(/ok +Database/);
  expect(output).toMatch(/off +Email +Set SMTP_URL/);
});

test('doctor names the setting of each service that fails, and prints no key', async () => {
  const refuser = await startStandIn((_, reply) => reply.writeHead(401).end('{}'));
  const away = `127.0.0.1:${await freePort()}`;
  const { ok, output } = await finlit(
    {
      DATA_DIR: testFolder(),
      DATABASE_URL: `mysql://ana:hunter2@${away}/finlit`,
      SMTP_URL: `smtp://ana:hunter2@${away}`,
      CLERK_PUBLISHABLE_KEY: `pk_test_${btoa(`${away}$`)}`,
      CLERK_SECRET_KEY: 'sk_test_hunter2',
      CLERK_API_URL: refuser,
      EXPO_ACCESS_TOKEN: 'hunter2',
      EXPO_BASE_URL: refuser,
      FRED_API_KEY: 'hunter2',
      FRED_API_URL: refuser,
      S3_BUCKET: 'files',
      S3_ENDPOINT: refuser,
      S3_ACCESS_KEY_ID: 'ana',
      S3_SECRET_ACCESS_KEY: 'hunter2',
    },
    'doctor',
  );
  expect(ok).toBe(false);
  for (const setting of [
    'DATABASE_URL',
    'S3_',
    'PUBLIC_URL',
    'SMTP_URL',
    'CLERK_SECRET_KEY',
    'EXPO_ACCESS_TOKEN',
    'FRED_API_KEY',
  ])
    expect(output).toMatch(new RegExp(`^FIX .*${setting}`, 'm'));
  expect(output).not.toContain('hunter2');
});
