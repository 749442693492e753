import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { SetupError } from '../config';
import { migrations } from './migrations/list';
import type { Database } from './tables';

const recordTable = sql.table(DEFAULT_MIGRATION_TABLE);

/** Stands in the record of migrations while a restore runs, so that half of one is never served. */
export const unfinishedRestore = 'unfinished-restore';

/** The names in the database's record of migrations, in order. */
export async function readRecord(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${recordTable} order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export async function addToRecord(db: Database, name: string): Promise<void> {
  const now = new Date().toISOString();
  await sql`insert into ${recordTable} (name, ${sql.id('timestamp')}) values (${name}, ${now})`.execute(db);
}

export async function removeFromRecord(db: Database, name: string): Promise<void> {
  await sql`delete from ${recordTable} where name = ${name}`.execute(db);
}

/** Refuses a database that this release must not touch. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  const applied = await readRecord(db);
  if (applied.includes(unfinishedRestore))
    throw new SetupError('A restore or a move into this database did not finish. Run it again.');
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) {
    throw new SetupError(
      `This data was made by a newer release (it has migration ${unknown}). Install that release or a later one.`,
    );
  }
  return applied;
}

export async function pendingMigrations(db: Database): Promise<string[]> {
  const applied = await appliedMigrations(db);
  return Object.keys(migrations).filter((name) => !applied.includes(name));
}

/** Runs what is pending, or stops after `last`. Gives the names of the migrations that it ran. */
export async function migrate(db: Database, last?: string): Promise<string[]> {
  if ((await pendingMigrations(db)).length === 0) return [];
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error, results = [] } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
