import { readNames } from '../belonging/names';
import type { Work } from '../db/transact';
import { lockPerson } from '../features/enrollment/public';
import type { Feature } from '../features/feature';
import { features } from '../features/list';
import { refuseLastStaff, removeUser } from '../features/people/public';
import { eraseStoredAnswers } from '../http/idempotency';
import { programsFlows } from './programs';

/** Whatever may hold something about a person. The other flows cannot be listed, as they import this one. */
export const holders: Feature[] = [...features, programsFlows];

/** It must be the first thing in its transaction. */
export async function eraseAccount(work: Work, userId: string): Promise<void> {
  const user = await lockPerson(work, userId);
  await refuseLastStaff(work, user);
  // Last to first, so that each feature can still read the rows of those that it builds on.
  for (const holder of holders.toReversed()) await holder.erasePerson?.(work, user);
  await eraseStoredAnswers(work, userId, await readNames(work.tx, userId));
  await removeUser(work, userId);
}
