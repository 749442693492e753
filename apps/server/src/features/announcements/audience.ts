import type { Audience } from '@finlit/shared/announcements/inputs';
import { roleGroupNames, roles } from '@finlit/shared/people/roles';
import { selectAudience } from '../../belonging/audience';
import type { Database } from '../../db/tables';
import { badFields } from '../../http/problem';

/** Programs and cohorts share names from school to school, so each is named with its school. */
async function namePlaces(db: Database, { schoolIds, programIds, cohortIds }: Audience): Promise<string[]> {
  const programs = db
    .selectFrom('programs')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .select(['programs.title', 'schools.label as school']);
  const cohorts = programs.innerJoin('cohorts', 'cohorts.programId', 'programs.id').select('cohorts.name');

  async function nameEach<Row>(
    field: keyof Audience,
    ids: string[] | undefined,
    find: (ids: string[]) => { execute(): Promise<Row[]> },
    name: (row: Row) => string,
  ): Promise<string[]> {
    const rows = ids ? await find(ids).execute() : [];
    if (ids && rows.length < ids.length)
      throw badFields({ [`audience.${field}`]: 'One of these no longer exists.' });
    return rows.map(name).sort();
  }

  const names = [
    ...(await nameEach(
      'schoolIds',
      schoolIds,
      (ids) => db.selectFrom('schools').select('label').where('id', 'in', ids),
      (row) => row.label,
    )),
    ...(await nameEach(
      'programIds',
      programIds,
      (ids) => programs.where('programs.id', 'in', ids),
      (row) => `${row.title} at ${row.school}`,
    )),
    ...(await nameEach(
      'cohortIds',
      cohortIds,
      (ids) => cohorts.where('cohorts.id', 'in', ids),
      (row) => `${row.title} (${row.name}) at ${row.school}`,
    )),
  ];
  return names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} more`] : names;
}

/** Its size, and its name, such as "Students, Volunteers · Lincoln High". */
export async function describeAudience(
  db: Database,
  audience: Audience,
): Promise<{ headCount: number; audienceLabel: string }> {
  const chosen = roles.filter((role) => audience.roles?.includes(role) ?? true);
  const who =
    chosen.length === roles.length ? 'Everyone' : chosen.map((role) => roleGroupNames[role]).join(', ');
  const where = (await namePlaces(db, audience)).join(', ');
  const { headCount } = await selectAudience(db, audience)
    .select(({ fn }) => fn.countAll<number>().as('headCount'))
    .executeTakeFirstOrThrow();
  return { headCount, audienceLabel: where ? `${who} · ${where}` : who };
}
