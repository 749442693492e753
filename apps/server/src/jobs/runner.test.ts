import { hour, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../db/transact';
import { startTestServer } from '../testing/test-server';
import { enqueue } from './job';
import { createJobRunner } from './runner';

async function queueUp(job, payloads) {
  const { context, clock } = await startTestServer();
  await context.db.deleteFrom('jobs').execute();
  await transact(context, async (work) => {
    for (const payload of payloads) await enqueue(work, job, payload);
  });
  return { context, clock };
}

test('two runners do each job once', async () => {
  const done = [];
  const job = { kind: 'count', queue: 'bulk', run: async (_, number) => void done.push(number) };
  const numbers = Array.from({ length: 30 }, (_, index) => index);
  const { context } = await queueUp(job, numbers);
  const runners = [await createJobRunner(context, [job]), await createJobRunner(context, [job])];
  await Promise.all(runners.map((runner) => runner.drain()));
  expect(done.sort((a, b) => a - b)).toEqual(numbers);
});

test('a failing job is retried three times, then kept with a reason that names nobody', async () => {
  let runs = 0;
  const run = async () => {
    runs++;
    throw new Error('550 no mailbox <ana@example.org>');
  };
  const job = { kind: 'fail', queue: 'mail', run };
  const { context, clock } = await queueUp(job, [1]);
  const runner = await createJobRunner(context, [job]);
  for (let round = 0; round < 6; round++) {
    await runner.drain();
    clock.advance(hour);
  }
  expect(runs).toBe(4);
  const row = await context.db.selectFrom('jobs').selectAll().executeTakeFirst();
  expect(row).toMatchObject({ failedAt: expect.any(Number), lastError: '550 no mailbox [address]' });
});

test('a next run, a retry and a new job that were timed eight hours ahead keep only their delays', async () => {
  const runs = [];
  const recurring = {
    kind: 'tick',
    queue: 'schedule',
    every: minute,
    run: async () => void runs.push('tick'),
  };
  const once = {
    kind: 'once',
    queue: 'bulk',
    async run(_, name) {
      if (runs.push(name) === 1) throw new Error('Not now');
    },
  };
  const { context, clock } = await queueUp(once, ['retry']);
  clock.advance(8 * hour);
  await (await createJobRunner(context, [once])).drain();
  const runner = await createJobRunner(context, [recurring, once]);
  await runner.drain();
  await transact(context, (work) => enqueue(work, once, 'new', { runAt: work.now + hour }));

  const runAfter = async (milliseconds) => {
    runs.splice(1);
    clock.advance(milliseconds);
    await runner.drain();
    return runs.slice(1).sort();
  };
  expect(await runAfter(-8 * hour)).toEqual([]);
  expect(await runAfter(minute)).toEqual(['retry', 'tick']);
  expect(await runAfter(hour)).toEqual(['new', 'tick']);
});
