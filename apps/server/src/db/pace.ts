import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

/** SQLite answers without giving up the thread, so a loop of queries calls this between them. */
export async function letOthersIn(): Promise<void> {
  await setImmediate();
}

/** Runs one short step of a long job, then rests a few times as long, so that requests keep most of the server. */
export async function withRest<Result>(step: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await step();
  await sleep(Math.min(4 * (performance.now() - start), 100));
  return result;
}
