import { hasReachedAge } from '../people/age';
import type { Role } from '../people/roles';

/** What staff should know before they vouch for someone. */
export const cautionNames = {
  'too-old': 'Over 20',
  'same-mailbox': 'Same mailbox as another account',
  'same-name': 'Same name as another account',
  'declined-before': 'Declined under another account',
  'guardian-said-no': 'Her guardian said no',
};
export type Caution = keyof typeof cautionNames;
export const cautions = Object.keys(cautionNames) as Caution[];

/** Some students are 19 or 20 when they finish high school. */
export function looksTooOld(
  { role, birthMonth }: { role: Role; birthMonth: string | null },
  now: number,
): boolean {
  return role === 'student' && hasReachedAge(birthMonth, 21, now);
}
