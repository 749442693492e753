import { buffer } from 'node:stream/consumers';
import { hour, second } from '@finlit/shared/time/units';
import { createConnection } from 'mysql2/promise';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { expectBackupUnderLoad } from '../../apps/server/src/testing/backup-under-load';
import { createClient } from '../../apps/server/src/testing/client';
import { emptyInstallation, finlit, serveForTest, testFolder } from '../../apps/server/src/testing/command';
import { openInstallation, pdfHolding, readContents } from '../../apps/server/src/testing/installation';
import { createRows } from '../../apps/server/src/testing/rows';
import { type Mysql, type Seaweed, startMysql, startSeaweed } from './daemons';

let mysql: Mysql;
let seaweed: Seaweed;
beforeAll(async () => {
  seaweed = await startSeaweed();
  mysql = await startMysql();
});
afterAll(() => Promise.all([mysql?.remove(), seaweed?.remove()]));

async function onMysqlAndS3(bucket: string) {
  return { ...(await emptyInstallation(mysql.url)), ...(await seaweed.createBucket(bucket)) };
}

test('on MySQL a server changes no table: migrate is a step of its own, here over TLS', async () => {
  const connection = await createConnection(mysql.url);
  await connection.query('create database fresh');
  await connection.query("create user tls identified by 'p@ss/word' require ssl");
  await connection.query('grant all on fresh.* to tls');
  await connection.end();
  const { port } = new URL(mysql.url);
  const at = (host: string) => ({
    DATA_DIR: testFolder(),
    DATABASE_URL: `mysql://tls:p%40ss%2Fword@${host}:${port}/fresh?ssl=true&sslaccept=strict`,
  });
  const trust = { NODE_EXTRA_CA_CERTS: mysql.certificate };
  const env = { ...at('localhost'), ...trust };

  expect((await finlit(at('localhost'), 'migrate')).output).toContain('trusted TLS');
  // This is the same server, by a name that its certificate lacks.
  expect((await finlit({ ...at('127.1'), ...trust }, 'migrate')).output).toContain('trusted TLS');
  expect((await finlit(env, 'serve')).output).toContain('Run "finlit migrate" first');
  expect((await finlit(env, 'migrate')).output).toMatch(/^Ran 001-system/);
  expect((await fetch(`${(await serveForTest(env)).url}/healthz`)).status).toBe(200);
});

test('the S3 store saves, lists, returns and removes, and doctor tells a wrong key', async () => {
  const env = { DATA_DIR: testFolder(), ...(await seaweed.createBucket('store')) };
  const { files } = await openInstallation(env);
  const large = pdfHolding('x'.repeat(20_000_000));
  await files.put('large', large);
  expect((await buffer(await files.get('large'))).equals(large)).toBe(true);
  expect(await files.list()).toEqual(['large']);
  await files.remove('large');
  await files.remove('large');
  expect(await files.get('large')).toBeNull();

  expect((await finlit(env, 'doctor')).output).toMatch(/ok +Files +The bucket store/);
  expect((await finlit({ ...env, S3_SECRET_ACCESS_KEY: 'wrong' }, 'doctor')).output).toMatch(
    /FIX +Files .*403/,
  );
});

test('two servers on one MySQL share sign-ins and uploads, and send each reminder once', async () => {
  const env = await onMysqlAndS3('shared');
  const installation = await openInstallation(env);
  const [one, two] = await Promise.all([serveForTest(env), serveForTest({ ...env, DATA_DIR: testFolder() })]);
  const add = createRows(installation, one.url);
  const program = await add.program(await add.school());
  for (let count = 0; count < 10; count++) await add.seat(program, (await add.person('student')).id);

  const staff = await add.person('staff');
  const handout = pdfHolding('Handout '.repeat(2_000_000));
  const { fileKey } = await staff.call('POST /uploads', { file: handout });
  const { id } = await staff.call('POST /resources', {
    body: { title: 'Handout', roles: ['staff'], fileKey },
  });
  const fromOther = await createClient(two.url, staff.token).send('GET /resources/:id/file', {
    params: { id },
  });
  expect(fromOther.bytes.equals(handout)).toBe(true);

  const due = { startsAt: Date.now() + hour - second, scheduledAt: Date.now() - hour };
  for (let count = 0; count < 30; count++) await add.session(program.cohortId, due);
  const { db } = installation;
  const readReminders = () =>
    db.selectFrom('notifications').select(['userId', 'targetId', 'dispatchedAt']).execute();
  // Ending every lease at each look makes both servers run the same jobs at once.
  await vi.waitUntil(async () => {
    await db
      .updateTable('jobs')
      .set({ runAt: Date.now() })
      .where('queue', '=', 'schedule')
      .execute()
      .catch(() => {});
    const rows = await readReminders();
    return rows.length >= 300 && rows.every(({ dispatchedAt }) => dispatchedAt);
  }, 60_000);
  await Promise.all([one.stop(), two.stop()]);
  const reminders = (await readReminders()).map(({ userId, targetId }) => userId + targetId);
  expect([reminders.length, new Set(reminders).size]).toEqual([300, 300]);
});

test('a backup of MySQL and S3, taken under load, restores whole', async () => {
  await expectBackupUnderLoad(await onMysqlAndS3('loaded'), mysql.url);
});

test('a SQLite installation with a row of every kind moves to MySQL and S3, once', async () => {
  const source = { DATA_DIR: testFolder() };
  await finlit(source, 'restore', 'apps/server/fixtures/1.0.0.tar.gz');
  const original = await openInstallation(source);
  await original.files.put('handout', pdfHolding('Handout'));

  const env = { ...(await onMysqlAndS3('moved')), ...source };
  expect(await finlit(env, 'move-to-mysql')).toEqual({ ok: true, output: expect.stringContaining('Copied') });
  expect(await readContents(await openInstallation(env))).toEqual(await readContents(original));
  expect((await finlit(env, 'move-to-mysql')).output).toContain('already holds data');
});
