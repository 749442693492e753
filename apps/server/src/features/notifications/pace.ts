import { setTimeout as sleep } from 'node:timers/promises';

/** Runs one short step of a long job, then rests a few times as long, so that requests keep most of the server. */
export async function withRest<Result>(step: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await step();
  await sleep(Math.min(4 * (performance.now() - start), 100));
  return result;
}
