// A staff member's reach. Each staff route says how it applies, with one of the checks at the end of this file.
// A record that belongs to no school is only for those who reach everywhere.

import type { Expression, RawBuilder, SqlBool } from 'kysely';
import { sql } from 'kysely';
import type { Database, Tables } from '../db/tables';
import type { StaffReach, Viewer } from '../db/viewers';
import { reachOf } from '../db/viewers';
import { forbidden } from '../http/access';
import { notFound } from '../http/problem';
import type { ReachCheck } from '../http/route';

/** Each kind of record leads to its school through one column. */
const owners = {
  person: ['users', 'schoolId', 'school'],
  program: ['programs', 'schoolId', 'school'],
  cohort: ['cohorts', 'programId', 'program'],
  registration: ['enrollments', 'programId', 'program'],
  session: ['sessions', 'cohortId', 'cohort'],
  resource: ['resources', 'sessionId', 'session'],
  consent: ['consents', 'userId', 'person'],
  concern: ['concerns', 'reporterId', 'person'],
} as const satisfies Record<string, [keyof Tables, string, string]>;

export type RecordKind = keyof typeof owners | 'school' | 'program or event';

function schoolOf(kind: RecordKind, id: Expression<unknown>): Expression<unknown> {
  if (kind === 'school') return id;
  if (kind === 'program or event')
    return sql`coalesce(${schoolOf('program', id)}, ${schoolOf('session', id)})`;
  const [table, column, owner] = owners[kind];
  const alias = `reached_${kind}`;
  return schoolOf(
    owner,
    sql`(select ${sql.id(alias, column)} from ${sql.table(table)} as ${sql.id(alias)} where ${sql.id(alias, 'id')} = ${id})`,
  );
}

function isWithin(reach: StaffReach, kind: RecordKind, id: Expression<unknown>): RawBuilder<SqlBool> {
  if (reach === 'everywhere') return sql`(1 = 1)`;
  return reach.length > 0 ? sql`(coalesce(${schoolOf(kind, id)}, '') in (${sql.join(reach)}))` : sql`(1 = 0)`;
}

/** A condition for a list: the record whose id is in this column is within her reach. */
export function reaches(
  { reach }: Pick<Viewer, 'reach'>,
  kind: RecordKind,
  column: string,
): RawBuilder<SqlBool> {
  return isWithin(reach, kind, sql.ref(column));
}

export function reachesSchool({ reach }: Pick<Viewer, 'reach'>, schoolId: string | null): boolean {
  return reach === 'everywhere' || (schoolId !== null && reach.includes(schoolId));
}

/** The staff who would be able to open a record, and so may be told of it. */
export async function findStaffWhoReach(db: Database, kind: RecordKind, id: string): Promise<string[]> {
  const { schoolId } = await db
    .selectNoFrom(sql<string | null>`${schoolOf(kind, sql.val(id))}`.as('schoolId'))
    .executeTakeFirstOrThrow();
  const staff = await db.selectFrom('users').select(['id', 'role']).where('role', '=', 'staff').execute();
  return staff
    .filter((member) => reachesSchool({ reach: reachOf(member) }, schoolId))
    .map((member) => member.id);
}

/** Null stands for a record that belongs to no school, and undefined for none at all. */
export type NamedRecords = Partial<Record<RecordKind, string | readonly string[] | null>>;

/** For a request that names records. One beyond her reach is answered as if it did not exist. */
export function overRecords<Request extends { viewer: Viewer }>(
  name: (request: Request) => NamedRecords,
): ReachCheck<Request> {
  return async ({ db }, request) => {
    const { role, reach } = request.viewer;
    if (role !== 'staff' || reach === 'everywhere') return;
    for (const [kind, ids] of Object.entries(name(request))) {
      for (const id of ids === undefined ? [] : [ids].flat()) {
        const test = isWithin(reach, kind as RecordKind, sql.val(id));
        if (!(await db.selectNoFrom(test.as('holds')).executeTakeFirstOrThrow()).holds) throw notFound(kind);
      }
    }
  };
}

/** For a request whose `:id` is all that it names. */
export function overRecord(kind: RecordKind): ReachCheck<{ viewer: Viewer; params: { id: string } }> {
  return overRecords(({ params }) => ({ [kind]: params.id }));
}

/** For what belongs to the whole organization. */
export const everywhereOnly: ReachCheck<{ viewer: Viewer }> = (_, { viewer }) => {
  if (viewer.reach !== 'everywhere') throw forbidden('This is for staff who work with every school.');
};

/** For a list or a count whose own query applies `reaches`. */
export const appliedInQuery: ReachCheck<unknown> = () => {};

/** For what holds nothing of any school's, and is open to all staff. */
export const anyReach: ReachCheck<unknown> = () => {};
