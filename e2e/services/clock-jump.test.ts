import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { hour, second } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClient } from '../../apps/server/src/testing/client';
import { serveForTest, testFolder } from '../../apps/server/src/testing/command';
import { createClass } from '../../apps/server/src/testing/schedule';
import { startTestServer } from '../../apps/server/src/testing/test-server';

/** Each signal sets the process's clock eight hours ahead, or back again. */
const jumpingClock = `
  const now = Date.now;
  let ahead = 0;
  Date.now = () => now() + ahead;
  process.on('SIGUSR2', () => (ahead = ${8 * hour} - ahead));`;

test('a clock that runs eight hours fast for three seconds ends no sign-in, sends nothing early, and stops nothing', async () => {
  const { server, ana, addSession, noticesOf } = await createClass(
    await startTestServer({ now: Date.now() }),
  );
  const { db } = server.context;
  await addSession(8.5 * hour);
  await db
    .updateTable('signIns')
    .set({ expiresAt: Date.now() + hour })
    .execute();
  const script = join(testFolder(), 'clock.mjs');
  writeFileSync(script, jumpingClock);
  const running = await serveForTest({ ...server.env, NODE_OPTIONS: `--import ${pathToFileURL(script)}` });

  running.process.kill('SIGUSR2');
  await sleep(3 * second);
  expect((await createClient(running.url, ana.token).send('GET /me')).status).toBe(200);
  running.process.kill('SIGUSR2');

  server.clock.set(Date.now());
  const { id } = await addSession(hour + second);
  const readDelivered = () =>
    db
      .selectFrom('notifications')
      .select('targetId')
      .distinct()
      .where('kind', '=', 'reminder')
      .where('dispatchedAt', 'is not', null)
      .execute();
  await expect.poll(readDelivered, { timeout: 60_000 }).toEqual([{ targetId: id }]);
  expect(await noticesOf(ana)).toHaveLength(1);
});
