import type { ImportOptions } from '@finlit/shared/imports/inputs';
import { groupBy } from '@finlit/shared/lists/group-by';
import type { Role } from '@finlit/shared/people/roles';
import type { Database } from '../../../db/tables';
import { badFields, conflict } from '../../../http/problem';
import type { ProgramRow } from '../../programs/public';
import { selectPrograms } from '../../programs/public';
import { keyOf, type Setting } from '../importer';
import { quote, RowProblem } from '../reading/values';

/** The programs that the options send people to: one, a term's, or none. */
export async function readDestinations(
  db: Database,
  { programId, cohortId, term, programTitle }: ImportOptions,
): Promise<ProgramRow[]> {
  if (term && (programId || cohortId))
    throw badFields({ term: 'Choose a term, or else a program or a cohort.' });
  if (!term && !programId && !cohortId) return [];

  let programs = selectPrograms(db).where('programs.archivedAt', 'is', null);
  if (programId) programs = programs.where('programs.id', '=', programId);
  if (cohortId)
    programs = programs.where(
      'programs.id',
      'in',
      db.selectFrom('cohorts').select('programId').where('id', '=', cohortId).where('archivedAt', 'is', null),
    );
  const isLike = (text: string, asked: string | undefined): boolean => !asked || keyOf(text) === keyOf(asked);
  const found = (await programs.execute()).filter(
    (program) => isLike(program.term, term) && isLike(program.title, programTitle),
  );
  if (found.length > 0) return found;
  if (term) throw badFields({ term: `No program runs in ${quote(term)}. Add the programs first.` });
  throw badFields(
    cohortId
      ? { cohortId: 'Choose a cohort from the list.' }
      : { programId: 'Choose a program from the list.' },
  );
}

export interface Destinations {
  /** The school of the one program that was chosen. */
  onlySchoolId: string | undefined;
  isAt(schoolId: string): boolean;
  programFor(role: Role, schoolId: string | undefined): ProgramRow | undefined;
}

export async function findDestinations({ db, options, lockedPrograms }: Setting): Promise<Destinations> {
  const programs = await readDestinations(db, options);
  const locked = new Set(lockedPrograms);
  if (lockedPrograms && programs.some(({ id }) => !locked.has(id)))
    throw conflict('Someone added a program to this term just now. Nothing was imported, so try again.');
  const bySchool = groupBy(programs, ({ schoolId }) => schoolId);
  const { term } = options;
  const only = term ? undefined : programs[0];

  return {
    onlySchoolId: only?.schoolId,
    isAt: (schoolId) => bySchool.has(schoolId),
    programFor(role, schoolId) {
      if (only && role === 'student' && schoolId !== only.schoolId)
        throw new RowProblem(`This program is at ${only.schoolName}, and she is at another school.`);
      if (!term) return only;
      if (!schoolId) throw new RowProblem('Her school is needed, to find its program.');
      const [program, rival] = bySchool.get(schoolId) ?? [];
      if (!program) throw new RowProblem(`Her school has no program in ${term}. Copy one to it first.`);
      if (rival)
        throw new RowProblem(
          `${program.schoolName} has several programs in ${term}. Choose one by its title.`,
        );
      return program;
    },
  };
}
