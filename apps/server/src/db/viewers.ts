import type { Role } from '@finlit/shared/people/roles';
import type { Selectable } from 'kysely';
import type { UsersTable } from './tables/people';

/** The schools whose records a staff member may read and change. Other people have none. */
export type StaffReach = 'everywhere' | readonly string[];

export function reachOf({ role }: { role: Role }): StaffReach {
  return role === 'staff' ? 'everywhere' : [];
}

/** The person who is making a request, as the database has her at this moment. */
export interface Viewer {
  id: string;
  role: Role;
  schoolId: string | null;
  verified: boolean;
  suspended: boolean;
  reach: StaffReach;
}

export const viewerColumns = [
  'users.id',
  'users.role',
  'users.schoolId',
  'users.verifiedAt',
  'users.suspendedAt',
] as const;

type ViewerRow = {
  [Column in 'id' | 'role' | 'schoolId' | 'verifiedAt' | 'suspendedAt']:
    | Selectable<UsersTable>[Column]
    | null;
};

/** Null where an outer join found no user. */
export function toViewer({ id, role, schoolId, verifiedAt, suspendedAt }: ViewerRow): Viewer | null {
  if (id === null || role === null) return null;
  return {
    id,
    role,
    schoolId,
    verified: verifiedAt !== null,
    suspended: suspendedAt !== null,
    reach: reachOf({ role }),
  };
}
