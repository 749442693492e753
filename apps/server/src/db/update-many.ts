import { sql, type Updateable } from 'kysely';
import type { Database, Tables } from './tables';
import { inBatches } from './values';

export type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never;
}[keyof Tables];

/** Gives each row its own values, with one statement for each batch. A value that is undefined stays as it is. */
export async function updateMany<Table extends TableWithId>(
  db: Database,
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  for (const batch of inBatches(rows, 200)) {
    const cells = batch.flatMap(({ id, ...values }) =>
      Object.entries(values).flatMap(([column, value]) => (value === undefined ? [] : { id, column, value })),
    );
    const assignments = [...new Set(cells.map(({ column }) => column))].map((name) => {
      const cases = cells
        .filter(({ column }) => column === name)
        .map(({ id, value }) => sql`when ${id} then ${value}`);
      return sql`${sql.ref(name)} = case id ${sql.join(cases, sql` `)} else ${sql.ref(name)} end`;
    });
    if (assignments.length === 0) continue;
    const ids = sql.join(batch.map(({ id }) => id));
    await sql`update ${sql.table(table)} set ${sql.join(assignments)} where id in (${ids})`.execute(db);
  }
}
