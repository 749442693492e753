import type { Selectable } from 'kysely';
import { sql } from 'kysely';
import { upsert } from './dialect';
import { searchColumn } from './search';
import type { Tables } from './tables';
import type { Work } from './transact';
import { transact } from './transact';
import type { TableWithId } from './update-many';
import { updateMany } from './update-many';

/**
 * A one-time change to rows that an earlier release stored. It cannot be part of a migration, since on PlanetScale
 * no migration code runs on production.
 */
export interface Upgrade {
  /** Never changes once released. */
  id: string;
  /** Does a short batch beyond `position`, which is '' at first. Gives the new position, or null if nothing is left. */
  step(work: Work, position: string): Promise<string | null>;
}

/** Progress commits with the rows, so each batch is done once, however often or many servers start. */
async function takeStep(work: Work, { id, step }: Upgrade): Promise<boolean> {
  const { tx, now } = work;
  await upsert(tx, tx.insertInto('upgrades').values({ id, position: '' }), { id });
  const progress = await tx.selectFrom('upgrades').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  if (progress.finishedAt !== null) return false;
  const position = await step(work, progress.position);
  await tx
    .updateTable('upgrades')
    .set(position === null ? { finishedAt: now } : { position })
    .where('id', '=', id)
    .execute();
  return position !== null;
}

export async function runUpgrades(
  context: Parameters<typeof transact>[0],
  upgrades: readonly Upgrade[],
): Promise<void> {
  const finished = await context.db
    .selectFrom('upgrades')
    .select('id')
    .where('finishedAt', 'is not', null)
    .execute();
  for (const upgrade of upgrades.filter(({ id }) => !finished.some((done) => done.id === id)))
    while (await transact(context, (work) => takeStep(work, upgrade)));
}

/** An upgrade that walks a table by id. */
export function upgradeOfRows<Table extends TableWithId>(
  id: string,
  table: Table,
  change: (work: Work, rows: Selectable<Tables[Table]>[]) => Promise<void>,
  batchSize = 500,
): Upgrade {
  return {
    id,
    async step(work, position) {
      const { rows } = await sql<Selectable<Tables[Table]> & { id: string }>`select * from ${sql.table(table)}
        where id > ${position} order by id limit ${sql.lit(batchSize)}`.execute(work.tx);
      if (rows.length > 0) await change(work, rows);
      return rows[batchSize - 1]?.id ?? null;
    },
  };
}

/** Works a table's `searchText` out again, as text matching has changed. */
export function upgradeOfSearchText<Table extends TableWithId>(
  table: Table,
  partsOf: (row: Selectable<Tables[Table]>) => (string | null)[],
): Upgrade {
  return upgradeOfRows(`search-words-${table}`, table, ({ tx }, rows) =>
    updateMany(
      tx,
      table,
      rows.map(
        (row) => ({ id: (row as { id: string }).id, searchText: searchColumn(...partsOf(row)) }) as never,
      ),
    ),
  );
}
