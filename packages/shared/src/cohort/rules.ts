import { isMinor } from '../people/age';
import type { Role } from '../people/roles';

export interface Party {
  role: Role;
  /** Has a current background check. */
  cleared: boolean;
}

export interface Sharer extends Party {
  email: string;
  phone: string | null;
  birthMonth: string | null;
  shareEmail: boolean;
  sharePhone: boolean;
}

/** This goes by role, whatever her age. */
export function needsClearance({ role, cleared }: Party): boolean {
  return (role === 'volunteer' || role === 'alumna') && !cleared;
}

/** The contact details of one member that another may receive. */
export function sharedContact(
  member: Sharer,
  viewer: Party,
  now: number,
): { email: string | null; phone: string | null } {
  const keptApart =
    (member.role === 'student' && needsClearance(viewer)) ||
    (viewer.role === 'student' && needsClearance(member));
  if (keptApart) return { email: null, phone: null };
  return {
    email: member.shareEmail ? member.email : null,
    phone: member.sharePhone && !isMinor(member.birthMonth, now) ? member.phone : null,
  };
}
