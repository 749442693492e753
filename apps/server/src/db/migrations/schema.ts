import { type ColumnDataType, type ColumnDefinitionBuilder, type Expression, type Kysely, sql } from 'kysely';
import { indexName, isMysql, tableOptions } from '../dialect';

/** Migrations do not use the table types, which describe only the newest schema. */
export type AnyDatabase = Kysely<unknown>;

interface Column {
  type: ColumnDataType | Expression<unknown>;
  nullable?: true;
  initial?: number | string;
}

export const text = (length: number): Column => ({ type: `varchar(${length})` });
export const optional = (column: Column): Column => ({ ...column, nullable: true });
export const id = text(64);
export const day = text(10);
export const longText: Column = { type: sql`mediumtext` };
export const integer: Column = { type: 'integer' };
/** Milliseconds since 1970, UTC. */
export const moment: Column = { type: 'bigint' };
export const bit = (initial: 0 | 1): Column => ({ type: 'integer', initial });
export const counter: Column = { type: 'integer', initial: 0 };
export const searchText = text(500);

interface Keys<Name> {
  /** `id` unless given. PlanetScale needs one on every table. */
  primary?: Name[];
  unique?: Name[][];
  indexes?: Name[][];
  /** Columns that few rows fill. On SQLite the index holds only those rows, so that no query for the rest takes it. */
  sparse?: Name[];
}

function constrain({
  nullable,
  initial,
}: Column): (builder: ColumnDefinitionBuilder) => ColumnDefinitionBuilder {
  return (builder) => {
    const column = nullable ? builder : builder.notNull();
    return initial === undefined ? column : column.defaultTo(initial);
  };
}

/** There are no foreign keys, as PlanetScale leaves them off: code deletes dependent rows. */
export async function createTable<Name extends string>(
  db: AnyDatabase,
  table: string,
  columns: Record<Name, Column>,
  keys: Keys<NoInfer<Name>> = {},
): Promise<void> {
  let builder = db.schema.createTable(table);
  for (const [name, column] of Object.entries<Column>(columns))
    builder = builder.addColumn(name, column.type, constrain(column));
  await builder
    .addPrimaryKeyConstraint(`${table}_key`, (keys.primary ?? ['id']) as never[])
    .modifyEnd(tableOptions(db))
    .execute();

  const index = (names: string[]) => db.schema.createIndex(indexName(table, names)).on(table).columns(names);
  for (const names of keys.unique ?? []) await index(names).unique().execute();
  for (const names of keys.indexes ?? []) await index(names).execute();
  for (const name of keys.sparse ?? [])
    await (isMysql(db) ? index([name]) : index([name]).where(sql.ref(name), 'is not', null)).execute();
}

export async function addColumn(db: AnyDatabase, table: string, name: string, column: Column): Promise<void> {
  await db.schema.alterTable(table).addColumn(name, column.type, constrain(column)).execute();
}

export async function addIndex(db: AnyDatabase, table: string, columns: string[]): Promise<void> {
  await db.schema.createIndex(indexName(table, columns)).on(table).columns(columns).execute();
}

export async function dropIndex(db: AnyDatabase, table: string, columns: string[]): Promise<void> {
  const drop = db.schema.dropIndex(indexName(table, columns));
  await (isMysql(db) ? drop.on(table) : drop).execute();
}
