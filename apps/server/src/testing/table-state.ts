import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { inBatches } from '../db/values';

/** Each table's rows, as sorted lines of JSON. Empty tables are left out. */
type TableState = Record<string, string[]>;

interface TableWatch {
  read(): Promise<TableState>;
  restore(state: TableState): Promise<void>;
}

/** Reads a whole small database in one query, and can put it back as it was. */
export async function watchTables(db: Database): Promise<TableWatch> {
  // A sign-in's last use is saved in the background, and is no part of what a request changes.
  const tables = (await db.introspection.getTables()).map(({ name, columns }) => ({
    name,
    columns: sql.join(
      columns.filter((column) => column.name !== 'lastUsedAt').map((column) => sql.id(column.name)),
    ),
  }));
  const selects = tables.map(
    ({ name, columns }) =>
      sql`select ${sql.lit(name)} as name, cast(json_array(${columns}) as char) as line from ${sql.id(name)}`,
  );
  const everyRow = sql<{ name: string; line: string }>`${sql.join(selects, sql` union all `)}`.compile(db);

  async function read(): Promise<TableState> {
    const { rows } = await db.executeQuery(everyRow);
    const state: TableState = {};
    for (const { name, line } of rows) state[name] = [...(state[name] ?? []), line].sort();
    return state;
  }

  async function restore(state: TableState): Promise<void> {
    const now = await read();
    const changed = tables.filter(({ name }) => String(now[name]) !== String(state[name]));
    await db.transaction().execute(async (tx) => {
      for (const { name, columns } of changed) {
        await sql`delete from ${sql.id(name)}`.execute(tx);
        for (const lines of inBatches(state[name] ?? [])) {
          const values = sql.join(lines.map((line) => sql`(${sql.join(JSON.parse(line))})`));
          await sql`insert into ${sql.id(name)} (${columns}) values ${values}`.execute(tx);
        }
      }
    });
  }

  return { read, restore };
}
