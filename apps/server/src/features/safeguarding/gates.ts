import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';

type Operand = string | Expression<unknown>;

/** True where the person has a background check that covers `today`, a day in the organization's zone. */
export function isCleared(userId: Operand, today: Operand): RawBuilder<SqlBool> {
  return sql`exists (select 1 from backgroundChecks as gateCheck
    where gateCheck.userId = ${userId} and gateCheck.expiresOn >= ${today})`;
}
