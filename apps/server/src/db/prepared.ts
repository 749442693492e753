import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

export interface PreparedQuery<Row = unknown> extends CompiledQuery<Row> {
  /** Names a query that many people ask with the same values. Its rows may be shared, so they must not be changed. */
  repeatKey?: string;
}

let repeatedCount = 0;

/**
 * Builds and compiles a query once, for paths where Kysely's builder would cost more than the database.
 * `build` gets markers in place of values, so it can pass them to the query but cannot branch on them.
 */
export function preparedQuery<Given extends Record<keyof Given, string | number | null>, Row>(
  build: (db: Database, given: Given) => Compilable<Row>,
  { isRepeated } = { isRepeated: false },
): (db: Database, given: Given) => Promise<Row[]> {
  const marker = '\0';
  const markers = new Proxy({}, { get: (_, name: string) => marker + name }) as Given;
  const repeatKey = isRepeated ? String(repeatedCount++) : undefined;
  const compiled = new WeakMap<object, CompiledQuery<Row>>();

  return async (db, given) => {
    const { adapter } = db.getExecutor();
    const query = compiled.get(adapter) ?? build(db, markers).compile();
    compiled.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(marker) ? given[value.slice(1) as keyof Given] : value,
    );
    const ready: PreparedQuery<Row> = { ...query, parameters, repeatKey };
    return (await db.executeQuery<Row>(ready)).rows;
  };
}
