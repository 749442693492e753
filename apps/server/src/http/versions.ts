import { sql, type Updateable } from 'kysely';
import type { Tables } from '../db/tables';
import type { Work } from '../db/transact';
import { conflict, notFound } from './problem';

type VersionedTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; version: unknown } ? Name : never;
}[keyof Tables];

interface Target {
  id: string;
  /** The version that the edit started from, if the caller gave one. */
  version: number | undefined;
  /** What to call the record in a message. */
  thing: string;
}

/** Applies the changes that are not undefined, raises the version and takes the row's lock. Refuses a stale edit. */
export async function updateVersioned<Table extends VersionedTable>(
  { tx }: Work,
  table: Table,
  { id, version, thing }: Target,
  changes: Updateable<Tables[Table]>,
): Promise<void> {
  // Kysely cannot type a table that is only known to have these two columns, so one such table stands in.
  const name = table as 'organization';
  const { numUpdatedRows } = await tx
    .updateTable(name)
    .set({ ...changes, version: sql`version + 1` } as Updateable<Tables['organization']> & { version: never })
    .where('id', '=', id)
    .$if(version !== undefined, (query) => query.where('version', '=', version ?? 0))
    .executeTakeFirst();
  if (numUpdatedRows > 0) return;
  if (!(await tx.selectFrom(name).select('id').where('id', '=', id).executeTakeFirst()))
    throw notFound(thing);
  throw conflict(
    `Someone else changed this ${thing} while you were editing. What you typed is still here, but it was not saved.`,
    'stale',
  );
}
