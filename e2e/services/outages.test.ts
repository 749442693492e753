import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { sqlitePath } from '../../apps/server/src/db/open';
import {
  emptyInstallation,
  type Settings,
  serveForTest,
  testFolder,
} from '../../apps/server/src/testing/command';
import { expectWholeWrites, openInstallation, startLoad } from '../../apps/server/src/testing/installation';
import { createRows } from '../../apps/server/src/testing/rows';
import { type Mysql, startMysql } from './daemons';

let mysql: Mysql;
beforeAll(async () => {
  mysql = await startMysql();
});
afterAll(() => mysql?.remove());

/** More writers than the pool has connections, so that some wait for one. */
async function serveUnderLoad(env: Settings) {
  const server = await serveForTest({ ...env, DATABASE_TIMEOUT: '2' });
  const installation = await openInstallation(env);
  const add = createRows(installation, server.url);
  const staff = await Promise.all(Array.from({ length: 16 }, () => add.person('staff')));
  const load = startLoad(staff);
  await load.untilMore(40);
  const untilAllRefused = (): Promise<unknown> =>
    vi.waitUntil(() => load.statuses.slice(-16).every((status) => status === 503), 60_000);
  return { server, installation, load, untilAllRefused, staff: staff[0] };
}

const outages: [name: string, begin: () => unknown, end: () => unknown][] = [
  ['stopped', () => mysql.stop('SIGTERM'), () => mysql.start()],
  ['killed', () => mysql.stop('SIGKILL'), () => mysql.start()],
  ['hung', () => mysql.setFrozen(true), () => mysql.setFrozen(false)],
];

test('with MySQL stopped, killed or hung under load, the server answers 503 and then recovers by itself', async () => {
  const env = await emptyInstallation(mysql.url);
  const { server, load, untilAllRefused } = await serveUnderLoad(env);
  const health = async (): Promise<number> => (await fetch(`${server.url}/healthz`)).status;

  for (const [name, begin, end] of outages) {
    await begin();
    await untilAllRefused();
    expect(await health(), name).toBe(503);
    await end();
    await load.untilMore(40);
    expect(await health(), name).toBe(200);
  }
  await load.stop();
  expect(new Set(load.statuses)).toEqual(new Set([201, 503]));
  await expectWholeWrites((await openInstallation(env)).db, load.acknowledged);
}, 240_000);

test('while another program holds SQLite locked, reads go on and writes get 503', async () => {
  const DATA_DIR = testFolder();
  const { installation, load, untilAllRefused, staff } = await serveUnderLoad({ DATA_DIR });
  const other = new Sqlite(sqlitePath(DATA_DIR));
  onTestFinished(() => void other.close());
  other.pragma('busy_timeout = 0');

  await vi.waitFor(() => other.exec('begin immediate'), { timeout: 30_000, interval: 1 });
  expect((await staff.send('GET /schools')).status).toBe(200);
  await untilAllRefused();
  other.exec('rollback');
  await load.untilMore(20);
  await load.stop();
  await expectWholeWrites(installation.db, load.acknowledged);
});
