import { onTestFinished } from 'vitest';
import { type Harness, type HarnessOptions, startHarness } from './harness';

/** A server for one test, stopped when the test ends. */
export async function startTestServer(options?: HarnessOptions): Promise<Harness> {
  const server = await startHarness(options);
  onTestFinished(server.stop);
  return server;
}
