// Programs with one title, in one term, at one school. Neither a person nor an import can tell them apart.

import { groupBy } from '@finlit/shared/lists/group-by';
import { countOf } from '@finlit/shared/text/counts';
import { joinDetails } from '@finlit/shared/text/details';
import { toNameKey } from '@finlit/shared/text/search';
import { isSameTerm, spellTerm } from '../../belonging/terms';
import type { Consequence } from '../../db/effects';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { type ProgramRow, selectPrograms } from './store';

interface Scope {
  term?: string;
  schoolId?: string;
}

async function readLivePrograms(db: Database, { term, schoolId }: Scope): Promise<ProgramRow[]> {
  let programs = selectPrograms(db).where('programs.archivedAt', 'is', null).orderBy('programs.id');
  if (term) programs = programs.where('programs.term', '=', term);
  if (schoolId) programs = programs.where('programs.schoolId', '=', schoolId);
  return programs.execute();
}

/** The programs that have this title in this term, however either is spelled, at one school or at any. */
export async function findProgramsTitled(
  db: Database,
  { title, term, schoolId }: Scope & { title: string; term: string },
): Promise<ProgramRow[]> {
  // A school has few programs, so there is no need to look the term up first.
  const programs = await readLivePrograms(db, schoolId ? { schoolId } : { term: await spellTerm(db, term) });
  return programs.filter((row) => isSameTerm(row.term, term) && toNameKey(row.title) === toNameKey(title));
}

/** Each set of two or more, oldest first. */
export async function findNamesakes(db: Database, scope: Scope): Promise<ProgramRow[][]> {
  const sets = groupBy(await readLivePrograms(db, scope), ({ schoolId, term, title }) =>
    [schoolId, term, toNameKey(title)].join('\n'),
  );
  return [...sets.values()].filter((set) => set.length > 1);
}

const haveOneTitle: Consequence = {
  code: 'same-title',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'title is', 'titles are')} used twice at one school in one term, which imports can't tell apart. Change a title, or join the programs.`,
};

/** Warns of the namesakes that these programs now have. */
export async function stateNamesakes(work: Work, scope: Scope, programIds: readonly string[]): Promise<void> {
  const sets = await findNamesakes(work.tx, scope);
  work.effects.state(
    haveOneTitle,
    sets
      .flatMap((set) => set.find(({ id }) => programIds.includes(id)) ?? [])
      .map(({ title, term, schoolName }) => ({ detail: joinDetails(title, term, schoolName) })),
  );
}
