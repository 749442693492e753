import type { AddressInfo } from 'node:net';
import { features } from './features/list';
import { flows } from './flows/list';
import { createApp } from './http/app';
import { createJobRunner, type JobRunner } from './jobs/runner';
import type { Context } from './ports/context';

export interface Server {
  port: number;
  /** Not yet started, so that tests can drain it step by step. */
  jobs: JobRunner;
  /** Finishes requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(context: Context): Promise<Server> {
  const { config, db } = context;
  const parts = [...features, ...flows];
  const jobs = await createJobRunner(
    context,
    parts.flatMap((part) => part.jobs ?? []),
  );
  const app = await createApp(
    context,
    parts.flatMap((part) => part.routes),
  );
  await app.listen({ port: config.port, host: config.host });

  const { port } = app.server.address() as AddressInfo;
  // PORT=0 asks for any free port, which is known only now.
  config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
  return {
    port,
    jobs,
    async stop() {
      await Promise.all([app.close(), jobs.stop()]);
      await db.destroy();
    },
  };
}
