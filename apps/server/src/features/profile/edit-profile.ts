import { isMinor } from '@finlit/shared/people/age';
import type { User } from '@finlit/shared/profile/contract';
import type { ProfileChanges } from '@finlit/shared/profile/inputs';
import type { Work } from '../../db/transact';
import { toBit } from '../../db/values';
import type { Member } from '../../http/access';
import { badFields } from '../../http/problem';
import { registerDevice } from '../delivery/public';
import { lockPerson, withdrawIneligible } from '../enrollment/public';
import type { UserRow } from '../people/public';
import { editUser, lockUser, readUser } from '../people/public';
import { eraseSuggestedSchool, requireListedSchool } from '../schools/public';

async function refuseWhatIsNotHers(work: Work, user: UserRow, changes: ProfileChanges): Promise<void> {
  if (changes.sharePhone && isMinor(user.birthMonth, work.now))
    throw badFields({ sharePhone: 'You can share your phone number once you are 18.' });
  const { schoolId = user.schoolId, gradYear = user.gradYear } = changes;
  if (user.verifiedAt !== null && gradYear !== user.gradYear)
    throw badFields({ gradYear: 'Ask program staff to change your graduation year.' });
  if (schoolId === user.schoolId) return;
  if (user.verifiedAt !== null) throw badFields({ schoolId: 'Ask program staff to change your school.' });
  await requireListedSchool(work, schoolId);
}

export async function editProfile(
  work: Work,
  member: Member,
  { pushToken, ...changes }: ProfileChanges,
): Promise<User> {
  const user = await (changes.schoolId === undefined ? lockUser : lockPerson)(work, member.viewer.id);
  await refuseWhatIsNotHers(work, user, changes);
  if (changes.schoolId && changes.schoolId !== user.schoolId) await eraseSuggestedSchool(work, user.id);
  if (pushToken) await registerDevice(work, member, pushToken);
  await editUser(work, user, {
    ...changes,
    sharePhone: toBit(changes.sharePhone),
    shareEmail: toBit(changes.shareEmail),
    notifyReminders: toBit(changes.notifyReminders),
    notifyEnrollment: toBit(changes.notifyEnrollment),
    notifyByEmail: toBit(changes.notifyByEmail),
  });
  if (changes.schoolId !== undefined) await withdrawIneligible(work, [user.id]);
  return readUser(work.tx, user.id, work.now);
}
