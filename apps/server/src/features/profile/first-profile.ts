import { isMinor } from '@finlit/shared/people/age';
import type { FirstProfileInput } from '@finlit/shared/profile/inputs';
import type { Work } from '../../db/transact';
import { badFields, conflict, type Problem } from '../../http/problem';
import type { Caller } from '../../ports/identity';
import { createUser } from '../people/service';
import { createSchool } from '../schools/service';
import { isListed } from '../schools/store';

export function alreadySetUp(): Problem {
  return conflict('Your profile is already set up.');
}

async function chooseSchool(
  work: Work,
  { role, schoolId, newSchool }: FirstProfileInput,
): Promise<string | null> {
  if (newSchool) return (await createSchool(work, newSchool, { active: false })).id;
  if (!schoolId && role !== 'student') return null;
  if (!schoolId || !(await isListed(work.tx, schoolId)))
    throw badFields({ schoolId: 'Choose your school from the list.' });
  return schoolId;
}

/** Gives her id. An imported person keeps what staff entered, and adds only her birth month. */
export async function saveFirstProfile(
  work: Work,
  { email, externalId, viewer }: Caller,
  input: FirstProfileInput,
): Promise<string> {
  const { name, role, gradYear, birthMonth } = input;
  if ((viewer?.role ?? role) === 'volunteer' && isMinor(birthMonth, work.now)) {
    throw badFields({ role: 'Volunteers need to be 18 or over.' });
  }
  if (viewer) {
    const { numUpdatedRows } = await work.tx
      .updateTable('users')
      .set({ birthMonth })
      .where('id', '=', viewer.id)
      .where('birthMonth', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw alreadySetUp();
    return viewer.id;
  }
  if (role !== 'volunteer' && !gradYear) throw badFields({ gradYear: 'Graduation year is needed.' });
  return createUser(work, {
    email,
    clerkId: externalId,
    name,
    role,
    gradYear,
    birthMonth,
    schoolId: await chooseSchool(work, input),
  });
}
