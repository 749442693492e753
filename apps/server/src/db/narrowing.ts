import { type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';

export interface Narrowing {
  condition: Expression<SqlBool>;
  /** It leaves few rows: see `readPage`. */
  isNarrow: boolean;
}

const few = 500;

/** The ids that a query gives, or null if they are many. */
export async function idsIfFew<DB, Table extends keyof DB>(
  query: SelectQueryBuilder<DB, Table, { id: string }>,
): Promise<string[] | null> {
  const rows = await query.limit(few + 1).execute();
  return rows.length > few ? null : rows.map(({ id }) => id);
}

export function isAmong(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return values.length > 0 ? sql`${sql.ref(column)} in (${sql.join(values)})` : sql`1 = 0`;
}

/** Like `exists`, but a scalar, so that both databases ask it row by row and neither first lists a long set. */
export function hasRow<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
): RawBuilder<SqlBool> {
  return sql`${query.limit(sql.lit(1))} is not null`;
}
