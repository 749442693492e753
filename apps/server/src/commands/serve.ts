import { second } from '@finlit/shared/time/units';
import { SetupError } from '../config';
import { migrate, pendingMigrations } from '../db/migrate';
import { printSetupLink } from '../features/sign-in/public';
import type { Context } from '../ports/context';
import { startServer } from '../server';

const longestShutdown = 25 * second;

/** SQLite is migrated on the spot. On MySQL that is a step of its own, since PlanetScale refuses direct changes. */
export async function readyDatabase({ db, config }: Context): Promise<void> {
  if (!config.databaseUrl) await migrate(db);
  else if ((await pendingMigrations(db)).length > 0)
    throw new SetupError('The database is behind this release. Run "finlit migrate" first.');
}

export async function untilStopped(): Promise<void> {
  // The listeners stay, since npm passes on a Ctrl-C that the terminal has already sent.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  // A job that is cut off here runs again once its lease ends.
  setTimeout(() => process.exit(1), longestShutdown).unref();
}

export async function serve(context: Context): Promise<void> {
  await readyDatabase(context);
  const server = await startServer(context);
  const stopped = untilStopped();
  try {
    server.jobs.start();
    context.print(`Ready at ${context.config.publicUrl}`);
    await printSetupLink(context);
    await stopped;
    context.log.info('stopping');
  } finally {
    await server.stop();
  }
}
