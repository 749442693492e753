import { readFileSync, rmSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../apps/server/src/config';
import { createContext } from '../../apps/server/src/context';
import { sqlitePath, withSqlite } from '../../apps/server/src/db/open';
import { createClient } from '../../apps/server/src/testing/client';
import { serveForTest, testFolder } from '../../apps/server/src/testing/command';
import { prepareDatabase } from '../../apps/server/src/testing/database';
import { installDir } from '../../apps/server/src/testing/harness';
import { expectWholeWrites, pdfHolding, startLoad } from '../../apps/server/src/testing/installation';
import { recordDisk } from '../../apps/server/src/testing/recorded-disk';
import { createRows } from '../../apps/server/src/testing/rows';

/** Servers on one recorded disk, and a staff member's client for each, which notes when a school is acknowledged. */
async function serveOnRecordedDisk(serverCount: number, flushMilliseconds: number) {
  const DATA_DIR = testFolder();
  await prepareDatabase(DATA_DIR, '');
  const context = await createContext(readConfig({ DATA_DIR }, installDir));
  const { token } = await createRows(context, '').person('staff');
  await context.db.destroy();

  const disk = recordDisk(DATA_DIR, flushMilliseconds);
  const servers = await Promise.all(Array.from({ length: serverCount }, () => serveForTest(disk.env)));
  const acknowledged: { id: string; at: number }[] = [];
  const clients = servers.map(({ url }) => {
    const client = createClient(url, token);
    const send = async (key, call) => {
      const reply = await client.send(key, call);
      if (reply.status === 201) acknowledged.push({ id: reply.body.id, at: disk.now() });
      return reply;
    };
    return { ...client, send };
  });

  async function expectToSurvive(events, moment: number, isLucky?: () => boolean): Promise<void> {
    const folder = disk.cutPower(
      events.filter(({ at }) => at < moment),
      isLucky,
    );
    await withSqlite(folder, async (db) => {
      expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
      await expectWholeWrites(
        db,
        acknowledged.filter(({ at }) => at <= moment).map(({ id }) => id),
      );
    });
    rmSync(folder, { recursive: true });
  }
  return { path: sqlitePath(DATA_DIR), disk, servers, clients, acknowledged, expectToSurvive };
}

const isLogRestart = ({ kind, file, offset }) => kind === 'write' && file === 'log' && offset === 0;
const aSchool = { name: 'Lincoln High', city: 'Albany', timeZone: 'America/New_York' };

test('two servers share flushes, make none on the threads that answer, and lose nothing to a power cut', async () => {
  const { disk, servers, clients, acknowledged, expectToSurvive } = await serveOnRecordedDisk(2, 20);
  const load = startLoad(clients.flatMap((client) => Array(16).fill(client)));
  await load.untilMore(1000);
  await load.stop();
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  expect(new Set(load.statuses)).toEqual(new Set([201]));

  const events = disk.readEvents();
  const flushes = events.filter(({ kind }) => kind === 'flush');
  expect(flushes.filter(({ isOnMainThread }) => isOnMainThread)).toEqual([]);
  expect(flushes.length).toBeLessThan(acknowledged.length);
  const restarts = events.filter(isLogRestart);
  expect(restarts.length).toBeGreaterThan(2);
  const longestLog = events.reduce((most, one) => Math.max(most, one.kind === 'write' ? one.offset : 0), 0);
  expect(longestLog).toBeLessThan(40e6);

  for (const { at } of acknowledged.filter((_, index) => index % 50 === 0)) await expectToSurvive(events, at);

  // The files are most at risk around a checkpoint, when any of the unflushed writes may have reached the disk.
  const luck = fc.sample(fc.infiniteStream(fc.boolean()), { seed: 1, numRuns: 1 })[0];
  const cuts = [() => false, () => luck.next().value, () => luck.next().value];
  for (const restart of restarts.slice(-2)) {
    // Until its new header is safe, a page written over the old log could bring back the old pages before it.
    const firstPage = events.find(
      ({ at, file, kind }) => at > restart.at && file === 'log' && kind === 'write',
    );
    expect(
      flushes.some(({ file, offset, at }) => file === 'log' && offset > restart.at && at < firstPage.at),
    ).toBe(true);
    const next = flushes.findIndex(({ at }) => at > restart.at);
    for (const { at } of flushes.slice(next - 3, next + 3))
      for (const isLucky of cuts) await expectToSurvive(events, at, isLucky);
  }
}, 240_000);

test('a retry is not answered before the write that it repeats is on the disk', async () => {
  const { disk, clients, acknowledged, expectToSurvive } = await serveOnRecordedDisk(2, 200);
  const attempts = [...clients, ...clients].map((client) =>
    client.send('POST /schools', { body: aSchool, idempotencyKey: 'once' }),
  );
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(new Set(acknowledged.map(({ id }) => id)).size).toBe(1);
  await expectToSurvive(disk.readEvents(), acknowledged[0].at);
});

test("an upload is not acknowledged before its file's name is on the disk", async () => {
  const { disk, clients } = await serveOnRecordedDisk(1, 200);
  await clients[0].call('POST /uploads', { file: pdfHolding('Budgets') });
  expect(disk.readEvents().filter(({ file }) => file === 'files folder')).toMatchObject([{ kind: 'flush' }]);
});

test('while flushes fail nothing is acknowledged, and afterwards the pages that they lost cost nothing', async () => {
  const { disk, clients, expectToSurvive } = await serveOnRecordedDisk(1, 5);
  const load = startLoad(Array(8).fill(clients[0]));
  await load.untilMore(30);
  disk.become('broken');
  await vi.waitUntil(() => load.statuses.slice(-16).every((status) => status === 503), { timeout: 30_000 });
  expect((await clients[0].send('GET /schools')).status).toBe(200);
  disk.stopBeing('broken');
  await load.untilMore(30);
  await load.stop();
  await expectToSurvive(disk.readEvents(), disk.now());
});

test('writes go on during a long read, and afterwards the log shrinks and erased data leaves the files', async () => {
  const { path, clients } = await serveOnRecordedDisk(1, 0);
  const body = { name: 'Quetzalcoatl Adams', email: 'adams@example.org', role: 'volunteer' };
  const { id } = await clients[0].call('POST /users', { body });
  await clients[0].call('DELETE /users/:id', { params: { id } });
  const backup = new Sqlite(path);
  onTestFinished(() => void backup.close());
  backup.exec('begin; select count(*) from schools');
  const logBytes = () => statSync(`${path}-wal`).size;

  const load = startLoad(Array(8).fill(clients[0]));
  await vi.waitUntil(() => logBytes() > 20e6, { timeout: 60_000 });
  backup.close();
  expect(readFileSync(`${path}-wal`).includes('Quetzalcoatl')).toBe(true);
  await vi.waitUntil(() => logBytes() < 16e6, { timeout: 60_000, interval: 5 });
  await load.stop();
  expect(new Set(load.statuses)).toEqual(new Set([201]));
  for (const file of [path, `${path}-wal`]) expect(readFileSync(file).includes('Quetzalcoatl')).toBe(false);
});
