import { once } from 'node:events';
import { createWriteStream, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../apps/server/src/testing/client';
import { emptyInstallation, finlit, testFolder } from '../../apps/server/src/testing/command';
import {
  expectWholeWrites,
  openInstallation,
  pdfHolding,
  startLoad,
} from '../../apps/server/src/testing/installation';
import { recordDisk } from '../../apps/server/src/testing/recorded-disk';
import { createRows } from '../../apps/server/src/testing/rows';
import { startServerProcess } from '../../apps/server/src/testing/server-process';

const patiently = { timeout: 60_000 };

async function serveUnderLoad(logsTo: 'the same disk' | 'another disk') {
  const { DATA_DIR } = await emptyInstallation('');
  const disk = recordDisk(DATA_DIR);
  const logFile = join(logsTo === 'the same disk' ? DATA_DIR : testFolder(), 'log');
  const log = createWriteStream(logFile);
  await once(log, 'open');
  const server = await startServerProcess({ ...disk.env, LOG_LEVEL: 'info' }, 'serve', log);
  log.close();
  onTestFinished(() => server.stop('SIGKILL'));

  const installation = await openInstallation({ DATA_DIR });
  const staff = await createRows(installation, server.url).person('staff');
  const load = startLoad([staff, staff]);
  await load.untilMore(10);
  return { disk, url: server.url, installation, staff, load, readLog: () => readFileSync(logFile, 'utf8') };
}

test('a full disk is told to whoever saves, to staff and to operators; reads go on, and it recovers by itself', async () => {
  const { disk, url, installation, staff, load, readLog } = await serveUnderLoad('another disk');
  const health = async () => (await fetch(`${url}/healthz`)).status;
  expect(await health()).toBe(200);

  disk.become('full');
  const refusals = [
    await staff.send('PATCH /me', { body: { name: 'Dana Reyes' } }),
    await staff.send('POST /uploads', { file: pdfHolding('Budgets') }),
    await createClient(url, null).send('POST /auth/code', { body: { email: staff.email } }),
  ];
  for (const { body } of refusals)
    expect(body).toMatchObject({
      status: 503,
      code: 'disk-full',
      detail: expect.stringContaining('out of space'),
    });
  expect((await staff.call('GET /me')).name).toBe(staff.name);
  expect((await staff.call('GET /overview')).diskSpace).toBe('full');
  expect(await (await fetch(`${url}/healthz`)).json()).toMatchObject({ status: 503, code: 'disk-full' });
  expect(await finlit(disk.env, 'doctor')).toEqual({
    ok: false,
    output: expect.stringMatching(/FIX +Disk +The disk is full/),
  });

  disk.stopBeing('full');
  await load.untilMore(10);
  await load.stop();
  await expect.poll(health, patiently).toBe(200);
  expect((await staff.call('GET /overview')).diskSpace).toBe('enough');
  expect(readLog().match(/The disk (is full|has room again)/g)).toEqual([
    'The disk is full',
    'The disk has room again',
  ]);
  await expectWholeWrites(installation.db, load.acknowledged);
});

test('a server whose log is on the full disk stays up, and logs again once there is room', async () => {
  const { disk, staff, load, readLog } = await serveUnderLoad('the same disk');
  disk.become('full');
  await expect.poll(() => load.statuses.slice(-4), patiently).toEqual([503, 503, 503, 503]);
  expect((await staff.send('GET /schools')).status).toBe(200);
  disk.stopBeing('full');
  await load.untilMore(10);
  await expect.poll(readLog, patiently).toContain('The disk has room again');
});
