import type { School } from '@finlit/shared/schools/contract';
import type { SchoolInput } from '@finlit/shared/schools/inputs';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { searchColumn, toBit } from '../../db/values';
import { readSchool } from './store';

export async function createSchool(
  { tx, now }: Work,
  input: SchoolInput,
  { active } = { active: true },
): Promise<School> {
  const id = newId();
  await tx
    .insertInto('schools')
    .values({
      ...input,
      id,
      active: toBit(active),
      searchText: searchColumn(input.name, input.city),
      createdAt: now,
    })
    .execute();
  return readSchool(tx, id);
}

/** Puts a school that someone typed in on the list for everyone. */
export async function confirmSchool({ tx }: Work, id: string): Promise<void> {
  await tx.updateTable('schools').set({ active: 1 }).where('id', '=', id).where('active', '=', 0).execute();
}
