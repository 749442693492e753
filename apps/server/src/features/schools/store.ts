import type { School } from '@finlit/shared/schools/contract';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/tables';
import type { SchoolsTable } from '../../db/tables/people';
import { found } from '../../http/problem';

export function selectSchools(db: Database) {
  return db.selectFrom('schools').selectAll().where('archivedAt', 'is', null);
}

export function toSchool(row: Selectable<SchoolsTable>): School {
  return { ...row, active: row.active === 1 };
}

export async function readSchool(db: Database, id: string): Promise<School> {
  return toSchool(found(await selectSchools(db).where('id', '=', id).executeTakeFirst(), 'school'));
}
