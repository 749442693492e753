import { once } from 'node:events';
import { SetupError } from '../config';
import { migrate, pendingMigrations } from '../db/migrate';
import { printSetupLink } from '../features/sign-in/first-staff';
import type { Context } from '../ports/context';
import { startServer } from '../server';

/** SQLite is migrated on the spot. On MySQL that is a step of its own, since PlanetScale refuses direct changes. */
export async function readyDatabase({ db, config }: Context): Promise<void> {
  if (!config.databaseUrl) await migrate(db);
  else if ((await pendingMigrations(db)).length > 0)
    throw new SetupError('The database is behind this release. Run "finlit migrate" first.');
}

export async function untilStopped(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

export async function serve(context: Context): Promise<void> {
  await readyDatabase(context);
  const server = await startServer(context);
  server.jobs.start();
  context.print(`Ready at ${context.config.publicUrl}`);
  await printSetupLink(context);
  await untilStopped();
  await server.stop();
}
