import type { RawBuilder, SqlBool } from 'kysely';
import { sql } from 'kysely';
import { isAmong } from '../db/narrowing';
import type { Database } from '../db/tables';
import { mentionsOf } from './mentions';
import { readNames } from './names';

/**
 * Gives a test of whether a column holds the id of a concern that is, or may be, about her. It goes by her names at
 * the time of asking, so it also holds for someone who was renamed or made staff after the report.
 */
export async function readConcernsAbout(
  db: Database,
  userId: string,
): Promise<(column: string) => RawBuilder<SqlBool>> {
  const person = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  const mentions = mentionsOf({ email: person?.email ?? '', names: await readNames(db, userId) });
  const hers = db
    .selectFrom('concernMentions')
    .select('concernId')
    .where(isAmong('mention', mentions))
    .union(db.selectFrom('concerns').select('id as concernId').where('aboutUserId', '=', userId));
  return (column) =>
    sql`(${sql.ref(column)} is not null and ${sql.ref(column)} in (select concernId from ${hers.as('hers')}))`;
}
