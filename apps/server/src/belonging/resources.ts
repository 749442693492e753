import type { RawBuilder, SqlBool } from 'kysely';
import { sql } from 'kysely';
import { roleBits } from '../db/values';
import type { Viewer } from '../db/viewers';
import { maskSeenBy } from './ties';

/** On `resources`. Anyone can claim a role, so an upload that is closed to students waits until she is verified. */
export function isOpenTo({ role, verified }: Pick<Viewer, 'role' | 'verified'>): RawBuilder<SqlBool> {
  const isFor = (mask: number) => sql<SqlBool>`(resources.roles & ${mask}) <> 0`;
  if (verified) return isFor(maskSeenBy(role));
  return sql`(${isFor(maskSeenBy(role))} and (resources.fileKey is null or ${isFor(roleBits.student)}))`;
}
