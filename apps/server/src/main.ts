#!/usr/bin/env node
import { Command } from 'commander';
import { serve } from './commands/serve';
import { addStaff } from './commands/staff-add';
import { readConfig, SetupError } from './config';
import { createContext } from './context';
import { migrate } from './db/migrate';
import type { Context } from './ports/context';

const installDir = import.meta.dirname;

async function withContext(task: (context: Context) => Promise<void>): Promise<void> {
  const context = await createContext(readConfig(process.env, installDir));
  try {
    await task(context);
  } finally {
    await context.db.destroy();
  }
}

const program = new Command('finlit').description(
  'Financial Literacy Program. Settings are environment variables.',
);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => withContext(serve));

program
  .command('demo')
  .description('serve sample data from a throw-away folder')
  .action(async () => (await import('./demo/run')).runDemo(installDir));

program
  .command('staff')
  .description('manage staff')
  .command('add <email>')
  .description('add a staff member, or give an existing person the role')
  .requiredOption('--name <name>', 'her name')
  .action((email: string, { name }: { name: string }) =>
    withContext((context) => addStaff(context, email, name)),
  );

program
  .command('migrate')
  .description("bring the database's tables up to this release")
  .action(() =>
    withContext(async ({ db, print }) => {
      const ran = await migrate(db);
      print(ran.length > 0 ? `Ran ${ran.join(', ')}.` : 'The database is up to date.');
    }),
  );

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
