import type { School } from '@finlit/shared/schools/contract';
import type { Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import type { Database, Tables } from '../../db/tables';
import type { Work } from '../../db/transact';

/** Each was merged away by hand, so they are few. */
export function readFormerSchools(db: Database): Promise<Tables['formerSchools'][]> {
  return db.selectFrom('formerSchools').selectAll().orderBy('id').execute();
}

/** Has the kept school answer to a merged one's name and outside id, and to any that this one answered to. */
export async function keepFormerDetails(
  { tx }: Work,
  { id, name, city, externalId }: School,
  schoolId: string,
): Promise<void> {
  await tx.updateTable('formerSchools').set({ schoolId }).where('schoolId', '=', id).execute();
  await tx.insertInto('formerSchools').values({ id, schoolId, name, city, externalId }).execute();
}

/** On `schools`. An id has to be typed whole, or else "PS 12" would find every school whose id starts with 12. */
export function hasOutsideId(typed: string): Expression<SqlBool> {
  return sql`(schools.externalId = ${typed}
    or schools.id in (select schoolId from formerSchools where formerSchools.externalId = ${typed}))`;
}
