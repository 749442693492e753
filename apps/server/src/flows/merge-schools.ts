import type { School } from '@finlit/shared/schools/contract';
import type { MergeInput } from '@finlit/shared/schools/inputs';
import type { Work } from '../db/transact';
import { moveToSchool } from '../features/people/public';
import { movePrograms } from '../features/programs/public';
import { withZoneChange } from '../features/schedule/public';
import { confirmSchool, editSchool, findSchool, readSchool, removeSchool } from '../features/schools/public';
import { moveSurveyTotals } from '../features/surveys/public';
import { badFields } from '../http/problem';

/** Moves a duplicate's people and programs to the school that is kept, and removes it. */
export async function mergeSchool(
  work: Work,
  id: string,
  { intoId, ...choice }: MergeInput,
): Promise<School> {
  // These lock the rows that they move, so they come before any read. A refusal below undoes them.
  await withZoneChange(work, [id], choice, async () => {
    await movePrograms(work, id, intoId);
    await moveToSchool(work, id, intoId);
  });
  const duplicate = await readSchool(work.tx, id);
  const kept = await findSchool(work.tx, intoId);
  if (!kept || id === intoId) throw badFields({ intoId: 'Choose another school from the list.' });
  await moveSurveyTotals(work, id, intoId);
  await removeSchool(work, id);
  await confirmSchool(work, intoId);
  // With the outside id, a later import finds the kept school and does not bring the duplicate back.
  return editSchool(work, intoId, { externalId: kept.externalId ?? duplicate.externalId });
}
