import { type SqlBool, sql } from 'kysely';
import type { Work } from '../db/transact';
import { inBatches } from '../db/values';
import type { Feature } from '../features/feature';
import { features } from '../features/list';
import type { UserRow } from '../features/people/public';
import { refuseLastStaff, removeUser } from '../features/people/public';
import { lockPerson } from './lock-person';
import { programsFlows } from './programs';

/** Whatever may hold something about a person. The other flows cannot be listed, as they import this one. */
export const holders: Feature[] = [...features, programsFlows];

/** Answers kept for retries are copies of records, so other people's requests may hold her details too. */
async function eraseStoredAnswers({ tx }: Work, { id, name, email }: UserRow): Promise<void> {
  const holds = (text: string) => sql<SqlBool>`instr(response, ${JSON.stringify(text).slice(1, -1)}) > 0`;
  // Found first and deleted by key, since a delete that scans would lock the whole table on MySQL.
  const keys = await tx
    .selectFrom('idempotencyKeys')
    .select('keyHash')
    .where((eb) => eb.or([eb('userId', '=', id), holds(id), holds(name), holds(email)]))
    .execute();
  for (const batch of inBatches(keys.map(({ keyHash }) => keyHash)))
    await tx.deleteFrom('idempotencyKeys').where('keyHash', 'in', batch).execute();
}

/** It must be the first thing in its transaction. */
export async function eraseAccount(work: Work, userId: string): Promise<void> {
  const user = await lockPerson(work, userId);
  await refuseLastStaff(work, user);
  // Last to first, so that each feature can still read the rows of those that it builds on.
  for (const holder of holders.toReversed()) await holder.erasePerson?.(work, user);
  await eraseStoredAnswers(work, user);
  await removeUser(work, userId);
}
