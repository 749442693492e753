import type { Work } from '../../db/transact';

/** For a merge of two schools. */
export async function movePrograms({ tx }: Work, fromSchoolId: string, toSchoolId: string): Promise<void> {
  await tx
    .updateTable('programs')
    .set((eb) => ({ schoolId: toSchoolId, version: eb('version', '+', 1) }))
    .where('schoolId', '=', fromSchoolId)
    .execute();
}
