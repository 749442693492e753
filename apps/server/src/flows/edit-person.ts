import type { PersonChanges } from '@finlit/shared/people/inputs';
import type { Role } from '@finlit/shared/people/roles';
import { selectMemberships } from '../belonging/membership';
import { leaveCohort } from '../belonging/membership-changes';
import type { Work } from '../db/transact';
import { lockPerson, reinstate, withdrawIneligible } from '../features/enrollment/public';
import type { UserRow } from '../features/people/public';
import {
  editUser,
  refuseLastStaff,
  refuseUnfitDetails,
  refuseWhileTeaching,
  verifyPeople,
} from '../features/people/public';
import { prepareEmailMove } from '../features/profile/public';
import { badFields } from '../http/problem';
import { graduate } from './graduate';

interface Actor {
  id: string;
  signInHash: string;
}

const detailNames = {
  name: 'name',
  email: 'email',
  phone: 'phone',
  schoolId: 'school',
  gradYear: 'graduation year',
  birthMonth: 'birth month',
  employer: 'employer',
} satisfies Partial<Record<keyof PersonChanges, string>>;

/** Names the fields that change, and of their values only the role. */
function describeChanges(before: UserRow, changes: PersonChanges): string {
  const fields = (Object.keys(detailNames) as (keyof typeof detailNames)[])
    .filter((name) => changes[name] !== undefined && changes[name] !== before[name])
    .map((name) => detailNames[name]);
  const role =
    changes.role && changes.role !== before.role ? [`role from ${before.role} to ${changes.role}`] : [];
  return [...role, ...fields].join(', ');
}

/** A student's place in a cohort comes only from a seat. */
async function leaveUnseatedCohorts(work: Work, userId: string): Promise<void> {
  const places = await selectMemberships(work.tx)
    .select('membership.cohortId')
    .where('membership.userId', '=', userId)
    .where('seatedAt', 'is', null)
    .execute();
  for (const { cohortId } of places) await leaveCohort(work, cohortId, [userId]);
}

async function changeRole(work: Work, user: UserRow, role: Role, actor: Actor): Promise<void> {
  await refuseLastStaff(work, user);
  if (user.id === actor.id) throw badFields({ role: 'Ask another staff member to change your role.' });
  if (role === 'student') await refuseWhileTeaching(work, user.id);
  if (role === 'staff') await verifyPeople(work, [user.id]);
  if (user.role === 'student' && role === 'alumna') await graduate(work, [user.id]);
  else await editUser(work, user, { role });
  if (role !== 'student') return;
  await leaveUnseatedCohorts(work, user.id);
  await reinstate(work, user.id);
}

/** An edit by staff. Gives a note for the audit log. */
export async function editPerson(
  work: Work,
  id: string,
  changes: PersonChanges,
  actor: Actor,
): Promise<string> {
  const before = await lockPerson(work, id);
  const { role = before.role, ...details } = changes;
  if (details.email && details.email !== before.email)
    await prepareEmailMove(work, before, details.email, actor.signInHash);
  await editUser(work, before, details);
  if (role !== before.role) await changeRole(work, before, role, actor);
  await refuseUnfitDetails(work, changes, before);
  if (role !== before.role || details.schoolId !== undefined) await withdrawIneligible(work, [id]);
  return describeChanges(before, changes);
}
