import { SetupError } from '../config';
import { addToRecord, migrate, pendingMigrations } from '../db/migrate';
import { withSqlite } from '../db/open';
import type { Database } from '../db/tables';
import type { Context } from '../ports/context';
import { withScratchFolder } from './scratch';

async function listColumns(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  return tables.flatMap((table) => table.columns.map((column) => `${table.name}.${column.name}`));
}

/** A PlanetScale deploy request brings a branch's tables to production, but not the rows that record them. */
async function recordDeployed(db: Database): Promise<string[]> {
  const pending = await pendingMigrations(db);
  const needed = await withScratchFolder((folder) =>
    withSqlite(folder, (model) => migrate(model).then(() => listColumns(model))),
  );
  const present = new Set(await listColumns(db));
  const missing = needed.find((column) => !present.has(column));
  if (missing) {
    throw new SetupError(
      `This database has no column ${missing}, so nothing was recorded. Migrate a branch and deploy it first.`,
    );
  }
  for (const name of pending) await addToRecord(db, name);
  return pending;
}

export async function runMigrations({ db, print }: Context, { record }: { record?: boolean }): Promise<void> {
  const names = await (record ? recordDeployed(db) : migrate(db));
  print(
    names.length > 0 ? `${record ? 'Recorded' : 'Ran'} ${names.join(', ')}.` : 'The database is up to date.',
  );
}
