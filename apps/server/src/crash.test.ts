import { once } from 'node:events';
import { minute } from '@finlit/shared/time/units';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { transact } from './db/transact';
import { createUsers } from './features/people/service';
import { createClient } from './testing/client';
import { emptyInstallation, serveForTest } from './testing/command';
import { expectWholeWrites, openInstallation, startLoad } from './testing/installation';
import { createRows } from './testing/rows';
import { startTestServer } from './testing/test-server';

test('killed in mid-write, again and again, the server loses nothing that it acknowledged', async () => {
  const env = await emptyInstallation();
  const installation = await openInstallation(env);
  const acknowledged: string[] = [];
  for (let round = 0; round < 3; round++) {
    const server = await serveForTest(env);
    const staff = await createRows(installation, server.url).person('staff');
    const load = startLoad(Array(8).fill(staff));
    await load.untilMore(30);
    await server.stop('SIGKILL');
    await load.stop();
    expect(load.statuses).toContain(0);
    acknowledged.push(...load.acknowledged);
  }
  await expectWholeWrites(installation.db, acknowledged);
});

test('killed in mid-send, the server still tells everyone, with one row each', async () => {
  const mailed: string[] = [];
  let onMail = async (): Promise<void> => {};
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      mailed.push(envelope.rcptTo[0].address);
      stream.resume().on('end', () => onMail().then(() => done()));
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  // This server runs jobs only when told to, and stands for the one that starts after the crash.
  const next = await startTestServer({
    now: Date.now(),
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, SMTP_CONNECTIONS: '2' },
  });
  const { db } = next.context;
  const students = Array.from({ length: 600 }, (_, index) => ({
    name: `Student ${index}`,
    email: `student${index}@example.org`,
    role: 'student' as const,
    birthMonth: '2010-05',
    notifyByEmail: index < 6 ? (1 as const) : (0 as const),
  }));
  await transact(next.context, (work) => createUsers(work, students));
  const { token } = await next.add.person('staff');
  const readNotices = () => db.selectFrom('notifications').select('userId').execute();

  const first = await serveForTest(next.env);
  await createClient(first.url, token).call('POST /announcements', {
    body: { title: 'Snow day', body: 'No class today.', audience: { roles: ['student'] } },
  });
  await vi.waitUntil(async () => (await readNotices()).length > 0, { timeout: 30_000, interval: 2 });
  await first.stop('SIGKILL');

  // The second dies with an email handed over, but not yet ticked off.
  await db.updateTable('jobs').set({ runAt: Date.now() }).execute();
  const second = await serveForTest(next.env);
  onMail = async () => (mailed.length >= 3 ? second.stop('SIGKILL') : undefined);
  await once(second.process, 'exit');

  next.clock.set(Date.now());
  await next.passTime(minute);
  await next.passTime(minute);
  const told = (await readNotices()).map(({ userId }) => userId);
  expect([told.length, new Set(told).size]).toEqual([600, 600]);
  expect(new Set(mailed)).toEqual(new Set(students.slice(0, 6).map(({ email }) => email)));
  // Only those under way at the crash can arrive twice, and there is one for each connection.
  expect(mailed.length).toBeLessThanOrEqual(6 + 2 * 2);
});
