import type { Audience } from '@finlit/shared/announcements/inputs';
import { roleGroupNames, roles } from '@finlit/shared/people/roles';
import type { Database } from '../../db/tables';
import { badFields } from '../../http/problem';

/** What is said to a cohort can hold its place or its video link, so only verified members count. */
function selectMembers(db: Database) {
  return db
    .selectFrom('cohortMembers')
    .innerJoin('cohorts', 'cohorts.id', 'cohortMembers.cohortId')
    .innerJoin('programs', 'programs.id', 'cohorts.programId')
    .innerJoin('users as member', 'member.id', 'cohortMembers.userId')
    .select('cohortMembers.userId')
    .where('member.verifiedAt', 'is not', null);
}

/** A school's people are those who go there, and those in its current cohorts, such as its volunteers. */
export function selectAudience(db: Database, { roles: chosen, schoolIds, programIds, cohortIds }: Audience) {
  const members = selectMembers(db);
  const current = members.where('cohorts.archivedAt', 'is', null);
  const people = db.selectFrom('users').where('suspendedAt', 'is', null);
  return (chosen ? people.where('role', 'in', chosen) : people).where((eb) => {
    const places = [
      schoolIds && eb('schoolId', 'in', schoolIds),
      schoolIds &&
        eb(
          'id',
          'in',
          current.where('programs.schoolId', 'in', schoolIds).where('programs.archivedAt', 'is', null),
        ),
      programIds && eb('id', 'in', current.where('programs.id', 'in', programIds)),
      cohortIds && eb('id', 'in', members.where('cohorts.id', 'in', cohortIds)),
    ].filter((place) => place !== undefined);
    return places.length > 0 ? eb.or(places) : eb.and([]);
  });
}

const places = [
  { field: 'schoolIds', table: 'schools', name: 'name' },
  { field: 'programIds', table: 'programs', name: 'title' },
  { field: 'cohortIds', table: 'cohorts', name: 'name' },
] as const;

async function namePlaces(db: Database, audience: Audience): Promise<string[]> {
  const names: string[] = [];
  for (const { field, table, name } of places) {
    const ids = audience[field];
    if (!ids) continue;
    const rows = await db
      .selectFrom(table)
      .select(`${name} as name`)
      .where('id', 'in', ids)
      .orderBy('id')
      .execute();
    if (rows.length < ids.length)
      throw badFields({ [`audience.${field}`]: `One of these ${table} no longer exists.` });
    names.push(...rows.map((row) => row.name));
  }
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
