import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { type Config, defaultDatabaseTimeout } from '../config';
import { createSqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'finlit.sqlite');
}

/** A thread that answers nobody, such as an import's, may leave out `installDir`. It then does its own flushes. */
export async function openDatabase({
  databaseUrl,
  dataDir,
  databaseTimeout = defaultDatabaseTimeout,
  installDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'> &
  Partial<Pick<Config, 'databaseTimeout' | 'installDir'>>): Promise<Database> {
  if (databaseUrl) {
    const { createMysqlDialect } = await import('./mysql');
    return new Kysely<Tables>({ dialect: createMysqlDialect(databaseUrl, databaseTimeout) });
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const logScript = installDir && join(installDir, 'workers/sqlite-log.js');
  return new Kysely<Tables>({ dialect: createSqliteDialect(sqlitePath(dataDir), logScript) });
}

/** Opens the SQLite database in a folder for as long as the task takes. */
export async function withSqlite<Result>(
  dataDir: string,
  task: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase({ databaseUrl: null, dataDir });
  try {
    return await task(db);
  } finally {
    await db.destroy();
  }
}
