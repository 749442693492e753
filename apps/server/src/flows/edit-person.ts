import type { PersonChanges } from '@finlit/shared/people/inputs';
import type { Role } from '@finlit/shared/people/roles';
import type { Work } from '../db/transact';
import { releaseSeats } from '../features/enrollment/public';
import type { UserRow } from '../features/people/public';
import {
  editUser,
  refuseLastStaff,
  refuseUnfitDetails,
  refuseWhileTeaching,
  verifyPeople,
} from '../features/people/public';
import { prepareEmailMove } from '../features/profile/public';
import { removeMember } from '../features/programs/public';
import { badFields } from '../http/problem';
import { graduate } from './graduate';
import { lockPerson } from './lock-person';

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
  const seats = work.tx
    .selectFrom('enrollments')
    .select('cohortId')
    .where('userId', '=', userId)
    .where('active', '=', 1);
  const seated = (await seats.execute()).map(({ cohortId }) => cohortId);
  const places = await work.tx
    .selectFrom('cohortMembers')
    .select('cohortId')
    .where('userId', '=', userId)
    .execute();
  for (const { cohortId } of places)
    if (!seated.includes(cohortId)) await removeMember(work, cohortId, userId);
}

async function changeRole(work: Work, user: UserRow, role: Role, actor: Actor): Promise<void> {
  await refuseLastStaff(work, user);
  if (user.id === actor.id) throw badFields({ role: 'Ask another staff member to change your role.' });
  if (role === 'student') {
    await refuseWhileTeaching(work, user.id);
    await leaveUnseatedCohorts(work, user.id);
  }
  if (role === 'staff') await verifyPeople(work, [user.id]);
  if (user.role === 'student')
    await (role === 'alumna' ? graduate(work, [user.id]) : releaseSeats(work, user.id));
  await editUser(work, user, { role });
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
  return describeChanges(before, changes);
}
