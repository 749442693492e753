import { hour } from '@finlit/shared/time/units';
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
