import type { Cohort } from '@finlit/shared/programs/contract';
import { type CohortInput, mostCohorts } from '@finlit/shared/programs/inputs';
import { countOf } from '@finlit/shared/text/counts';
import { toNameKey } from '@finlit/shared/text/search';
import type { Database } from '../../db/tables';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { badFields, conflict, found } from '../../http/problem';
import { updateVersioned } from '../../http/versions';
import { lockPrograms } from './lock';
import { readLiveProgram } from './store';

export function selectCohorts(db: Database) {
  return db
    .selectFrom('cohorts')
    .innerJoin('programs', 'programs.id', 'cohorts.programId')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .select([
      'cohorts.id',
      'cohorts.name',
      'cohorts.programId',
      'cohorts.version',
      'programs.title as programTitle',
      'programs.term',
      'programs.startDate',
      'programs.endDate',
      'programs.schoolId',
      'schools.label as schoolName',
      'schools.timeZone',
    ])
    .where('cohorts.archivedAt', 'is', null)
    .where('programs.archivedAt', 'is', null);
}

export async function readCohort(db: Database, id: string): Promise<Cohort> {
  return found(await selectCohorts(db).where('cohorts.id', '=', id).executeTakeFirst(), 'cohort');
}

export async function insertCohort({ tx, now }: Work, programId: string, name: string): Promise<string> {
  const id = newId();
  await tx.insertInto('cohorts').values({ id, programId, name, createdAt: now }).execute();
  return id;
}

function checkNameIsFree(others: readonly { name: string }[], name: string): void {
  if (others.some((other) => toNameKey(other.name) === toNameKey(name)))
    throw badFields({ name: 'This program already has a cohort with that name.' });
}

export async function addCohort(work: Work, programId: string, name: string): Promise<Cohort> {
  await lockPrograms(work, [programId]);
  const { cohorts } = await readLiveProgram(work.tx, programId, work.now);
  if (cohorts.length >= mostCohorts) throw conflict(`A program can have at most ${mostCohorts} cohorts.`);
  checkNameIsFree(cohorts, name);
  return readCohort(work.tx, await insertCohort(work, programId, name));
}

export async function renameCohort(
  work: Work,
  { id, programId }: Cohort,
  { name, version }: CohortInput,
): Promise<Cohort> {
  await lockPrograms(work, [programId]);
  const { cohorts } = await readLiveProgram(work.tx, programId, work.now);
  checkNameIsFree(
    cohorts.filter((other) => other.id !== id),
    name,
  );
  await updateVersioned(work, 'cohorts', { id, version, thing: 'cohort' }, { name });
  return readCohort(work.tx, id);
}

/** The caller has locked its program. Students are never moved for it: a delete must not show them another cohort. */
export async function archiveCohort(work: Work, { id, programId }: Cohort): Promise<void> {
  const { cohorts } = await readLiveProgram(work.tx, programId, work.now);
  const { studentCount } = found(
    cohorts.find((cohort) => cohort.id === id),
    'cohort',
  );
  if (cohorts.length === 1) throw conflict('A program needs at least one cohort.');
  if (studentCount > 0)
    throw conflict(`Move its ${countOf(studentCount, 'student')} to another cohort first.`);
  await work.tx.updateTable('cohorts').set({ archivedAt: work.now }).where('id', '=', id).execute();
}
