import { type Role, roles } from '@finlit/shared/people/roles';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { roleBits, toRoleMask } from '../../db/values';
import type { Viewer } from '../../db/viewers';

type Who = Pick<Viewer, 'id' | 'role'>;

const everyRole = toRoleMask(roles);

/** The role mask of the events and resources that a role is shown. */
export function maskSeenBy(role: Role): number {
  return role === 'staff' ? everyRole : roleBits[role];
}

/** A condition on `sessions`: it is her cohort's, or for her role, or she teaches it. It holds after a cancellation too. */
export function isMeantFor({ id, role }: Who): RawBuilder<SqlBool> {
  if (role === 'staff') return sql`(1 = 1)`;
  // An assignment that outlives a change of role must not open another cohort to a student.
  const teaches =
    role === 'student'
      ? sql`1 = 0`
      : sql`exists (select 1 from sessionVolunteers as seenVolunteer
    where seenVolunteer.sessionId = sessions.id and seenVolunteer.userId = ${id})`;
  return sql`((sessions.audience & ${roleBits[role]}) <> 0
    or exists (select 1 from cohortMembers as seenMember
      where seenMember.cohortId = sessions.cohortId and seenMember.userId = ${id})
    or ${teaches})`;
}

/** A condition on `sessions`, for what is attached to one. Once it is cancelled, only staff pass. */
export function canSeeSession(viewer: Who): RawBuilder<SqlBool> {
  if (viewer.role === 'staff') return isMeantFor(viewer);
  return sql`(sessions.cancelledAt is null and ${isMeantFor(viewer)})`;
}
