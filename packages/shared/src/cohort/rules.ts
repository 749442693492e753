import { isMinor } from '../people/age';
import type { Role } from '../people/roles';

export interface Party {
  role: Role;
  /** Has a current background check. */
  cleared: boolean;
  /** A student, or anyone under 18. */
  isProtected: boolean;
}

interface Sharer extends Party {
  email: string;
  phone: string | null;
  birthMonth: string | null;
  shareEmail: boolean;
  sharePhone: boolean;
}

/** Whatever her age, since anyone can claim to be young. */
export function needsClearance({ role, cleared }: Pick<Party, 'role' | 'cleared'>): boolean {
  return (role === 'volunteer' || role === 'alumna') && !cleared;
}

/** The contact details of one member that another may receive. */
export function sharedContact(
  member: Sharer,
  viewer: Party,
  now: number,
): { email: string | null; phone: string | null } {
  const keptApart =
    (member.isProtected && needsClearance(viewer)) || (viewer.isProtected && needsClearance(member));
  if (keptApart) return { email: null, phone: null };
  return {
    email: member.shareEmail ? member.email : null,
    phone: member.sharePhone && !isMinor(member.birthMonth, now) ? member.phone : null,
  };
}

type Aged = Pick<Sharer, 'isProtected' | 'birthMonth'>;

/** A student who has turned 18 is an adult to her younger classmates, and still a student to volunteers. */
export function needsWitness(one: Aged, other: Aged, now: number): boolean {
  const isChild = ({ isProtected, birthMonth }: Aged): boolean => isProtected && isMinor(birthMonth, now);
  return one.isProtected !== other.isProtected || isChild(one) !== isChild(other);
}
