// Copies rows between two databases with the same tables, whichever engine each is on.
import { type RawBuilder, sql } from 'kysely';
import type { Database } from './tables';

type AnyRow = Record<string, unknown>;

interface TableShape {
  name: string;
  columns: string[];
  primaryKey: string[];
}

// A page stays far below both engines' limits on parameters and on the size of a statement.
const pageSize = 250;

/** Every copy has SQLite at one end, so that end is asked what there is to copy. */
export async function describeSqliteTables(db: Database): Promise<TableShape[]> {
  const shapes: TableShape[] = [];
  for (const { name, columns } of await db.introspection.getTables()) {
    const key = await sql<{
      name: string;
    }>`select name from pragma_table_info(${name}) where pk order by pk`.execute(db);
    shapes.push({
      name,
      columns: columns.map((column) => column.name),
      primaryKey: key.rows.map((column) => column.name),
    });
  }
  return shapes;
}

/** Spelled out, since MySQL does not seek on a comparison of row values. */
function after(row: AnyRow, [first = '', ...rest]: string[]): RawBuilder<unknown> {
  const column = sql.id(first);
  if (rest.length === 0) return sql`${column} > ${row[first]}`;
  return sql`${column} >= ${row[first]} and (${column} > ${row[first]} or ${after(row, rest)})`;
}

const nameList = (names: string[]): RawBuilder<unknown> => sql.join(names.map((name) => sql.id(name)));

async function* readPages(db: Database, table: TableShape): AsyncGenerator<AnyRow[]> {
  let last: AnyRow | undefined;
  do {
    const { rows } = await sql<AnyRow>`
      select ${nameList(table.columns)} from ${sql.id(table.name)}
      where ${last ? after(last, table.primaryKey) : sql`true`}
      order by ${nameList(table.primaryKey)} limit ${sql.lit(pageSize)}`.execute(db);
    if (rows.length > 0) yield rows;
    last = rows[pageSize - 1];
  } while (last);
}

export async function hasRows(db: Database, table: string): Promise<boolean> {
  return (await sql`select 1 from ${sql.id(table)} limit 1`.execute(db)).rows.length > 0;
}

/** In steps, since PlanetScale limits the rows that one statement may change. */
async function empty(db: Database, table: string): Promise<void> {
  while (await hasRows(db, table)) await sql`delete from ${sql.id(table)} limit 10000`.execute(db);
}

/** Replaces the rows of each table in `to`. Gives the number that it copied. */
export async function copyRows(from: Database, to: Database, tables: TableShape[]): Promise<number> {
  let count = 0;
  for (const table of tables) {
    await empty(to, table.name);
    for await (const rows of readPages(from, table)) {
      await to
        .insertInto(table.name as never)
        .values(rows as never)
        .execute();
      count += rows.length;
    }
  }
  return count;
}
