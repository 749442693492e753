import { groupBy } from '@finlit/shared/lists/group-by';
import { toNameKey } from '@finlit/shared/text/search';
import type { Selectable } from 'kysely';
import type { Database } from '../../../db/tables';
import type { SchoolsTable } from '../../../db/tables/people';
import { idKey, quote, RowProblem } from '../reading/values';

export type KnownSchool = Selectable<SchoolsTable>;

/** PlanetScale gives at most 100,000 rows in one answer. */
const pageSize = 20_000;

export async function readSchools(
  db: Database,
): Promise<{ all: KnownSchool[]; byExternalId: Map<string, KnownSchool> }> {
  const all: KnownSchool[] = [];
  let page: KnownSchool[];
  do {
    page = await db
      .selectFrom('schools')
      .selectAll()
      .where('id', '>', all.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(pageSize)
      .execute();
    all.push(...page);
  } while (page.length === pageSize);
  return {
    all,
    byExternalId: new Map(
      all.flatMap((school) => (school.externalId ? [[idKey(school.externalId), school]] : [])),
    ),
  };
}

export interface SchoolClues {
  school?: string;
  schoolCity?: string;
  schoolExternalId?: string;
}

/** Gives the function that finds the school that a row names. Among namesakes, a `likely` one wins. */
export async function schoolFinder(
  db: Database,
  likely: (id: string) => boolean,
): Promise<(clues: SchoolClues) => string | undefined> {
  const { all, byExternalId } = await readSchools(db);
  const byName = groupBy(
    all.filter(({ archivedAt, active }) => archivedAt === null && active),
    ({ name }) => toNameKey(name),
  );

  return ({ school, schoolCity, schoolExternalId }) => {
    const holder = byExternalId.get(idKey(schoolExternalId ?? school ?? ''));
    if (holder?.archivedAt === null) return holder.id;
    if (schoolExternalId && !school)
      throw new RowProblem(
        `No school has the outside id ${quote(schoolExternalId)}. Import the schools first.`,
      );
    if (!school) return undefined;

    const namesakes = (byName.get(toNameKey(school)) ?? []).filter(
      ({ city }) => !schoolCity || toNameKey(city) === toNameKey(schoolCity),
    );
    if (namesakes.length === 0)
      throw new RowProblem(
        `No school is named ${quote(school)}${schoolCity ? ` in ${quote(schoolCity)}` : ''}. Check the spelling, or add the school first.`,
      );
    const [match, rival] = namesakes.length > 1 ? namesakes.filter(({ id }) => likely(id)) : namesakes;
    if (!match || rival)
      throw new RowProblem(
        `${namesakes.length} schools are named ${quote(school)}. Add a “School city” or “School id” column.`,
      );
    return match.id;
  };
}
