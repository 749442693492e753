import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

/**
 * Builds and compiles a query once, for paths where Kysely's builder would cost more than the database.
 * `build` gets markers in place of values, so it can pass them to the query but cannot branch on them.
 */
export function preparedQuery<Given extends Record<keyof Given, string | number | null>, Row>(
  build: (db: Database, given: Given) => Compilable<Row>,
): (db: Database, given: Given) => Promise<Row[]> {
  const marker = '\0';
  const markers = new Proxy({}, { get: (_, name: string) => marker + name }) as Given;

  const compiled = new WeakMap<object, CompiledQuery<Row>>();

  return async (db, given) => {
    const { adapter } = db.getExecutor();
    const query = compiled.get(adapter) ?? build(db, markers).compile();
    compiled.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(marker) ? given[value.slice(1) as keyof Given] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
