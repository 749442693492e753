import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { roleBits } from '../../db/values';
import type { Viewer } from '../../db/viewers';

type Who = Pick<Viewer, 'id' | 'role'>;

/** A condition on `sessions`: it is her cohort's, or for her role, or she teaches it. It holds after a cancellation too. */
export function isMeantFor({ id, role }: Who): RawBuilder<SqlBool> {
  if (role === 'staff') return sql`(1 = 1)`;
  return sql`((sessions.audience & ${roleBits[role]}) <> 0
    or exists (select 1 from cohortMembers as seenMember
      where seenMember.cohortId = sessions.cohortId and seenMember.userId = ${id})
    or exists (select 1 from sessionVolunteers as seenVolunteer
      where seenVolunteer.sessionId = sessions.id and seenVolunteer.userId = ${id}))`;
}

/** A condition on `sessions`, for what is attached to one. Once it is cancelled, only staff pass. */
export function canSeeSession(viewer: Who): RawBuilder<SqlBool> {
  if (viewer.role === 'staff') return isMeantFor(viewer);
  return sql`(sessions.cancelledAt is null and ${isMeantFor(viewer)})`;
}
