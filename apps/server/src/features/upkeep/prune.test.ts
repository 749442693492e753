import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { startTestServer } from '../../testing/test-server';
import { notify } from '../notifications/notify';

test('each kind of row goes when its time is up, and not before', async () => {
  const server = await startTestServer();
  const { db, clock } = server.context;
  const { id, email } = await server.add.person('student');
  await server.signIn(email);
  const keys = Array.from({ length: 1200 }, (_, index) => ({
    keyHash: `${index}`,
    userId: id,
    createdAt: clock.now(),
  }));
  await db.insertInto('idempotencyKeys').values(keys).execute();
  const failed = { queue: 'identity', payload: 'null', runAt: 0, createdAt: 0, failedAt: clock.now() };
  await db
    .insertInto('jobs')
    .values(['clerk.delete-person', 'other'].map((kind) => ({ ...failed, id: kind, kind })))
    .execute();
  await transact(server.context, (work) =>
    notify(work, [id], {
      kind: 'announcement',
      title: 'Hello',
      body: '',
      targetType: 'announcement',
      targetId: 'a',
    }),
  );
  await server.drain();

  const start = clock.now();
  async function leftOnDay(number: number): Promise<string[]> {
    await server.passTime(start + number * day - clock.now());
    const left = [];
    for (const table of ['signInCodes', 'idempotencyKeys', 'signIns', 'notifications'] as const)
      if (await db.selectFrom(table).selectAll().executeTakeFirst()) left.push(table);
    const jobs = await db
      .selectFrom('jobs')
      .select('kind')
      .where('failedAt', 'is not', null)
      .orderBy('kind')
      .execute();
    return [...left, ...jobs.map(({ kind }) => kind)];
  }

  const owed = 'clerk.delete-person';
  expect(await leftOnDay(1)).toEqual([
    'signInCodes',
    'idempotencyKeys',
    'signIns',
    'notifications',
    owed,
    'other',
  ]);
  expect(await leftOnDay(8)).toEqual(['signIns', 'notifications', owed, 'other']);
  expect(await leftOnDay(91)).toEqual(['notifications', owed]);
  expect(await leftOnDay(366)).toEqual([owed]);
});
