import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Config } from '../config';
import { createSqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'finlit.sqlite');
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  if (databaseUrl) {
    const { createMysqlDialect } = await import('./mysql');
    return new Kysely<Tables>({ dialect: createMysqlDialect(databaseUrl) });
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return new Kysely<Tables>({ dialect: createSqliteDialect(sqlitePath(dataDir)) });
}
