import { toHttpRequest } from '@finlit/shared/api/request';
import type { Role } from '@finlit/shared/people/roles';
import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import { type Compilable, type SqlBool, sql } from 'kysely';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';
import { maskSeenBy } from './visibility';

/** A prepared query for each number of values, since `in (…)` has a marker for each. Classmates ask about the same sessions. */
function preparedForList<Row>(
  build: (db: Database, values: (string | number)[]) => Compilable<Row>,
): (db: Database, values: (string | number)[]) => Promise<Row[]> {
  const byLength: ((db: Database, given: Record<number, string | number>) => Promise<Row[]>)[] = [];
  return (db, values) => {
    const { length } = values;
    byLength[length] ??= preparedQuery(
      (builder, markers: Record<number, string | number>) =>
        build(
          builder,
          Array.from({ length }, (_, index) => markers[index] ?? ''),
        ),
      { isRepeated: true },
    );
    return byLength[length](db, values);
  };
}

const readVolunteers = preparedForList((db, ids) =>
  db
    .selectFrom('sessionVolunteers')
    .innerJoin('users', 'users.id', 'sessionVolunteers.userId')
    .select(['sessionId', 'userId', 'name'])
    .where('sessionId', 'in', ids as string[]),
);

const readResources = preparedForList((db, [roleMask, ...ids]) =>
  db
    .selectFrom('resources')
    .select(['sessionId', 'id', 'title', 'url', 'fileKey', 'fileType', 'topic'])
    .where('sessionId', 'in', ids as string[])
    .where(sql<SqlBool>`(roles & ${roleMask}) <> 0`)
    .orderBy('sessionId')
    .orderBy('createdAt'),
);

function byId(items: readonly ScheduleItem[]): Map<string | null, ScheduleItem> {
  return new Map(items.map((item) => [item.id, item]));
}

export async function attachVolunteers(db: Database, items: readonly ScheduleItem[]): Promise<void> {
  if (items.length === 0) return;
  const owners = byId(items);
  for (const { sessionId, userId, name } of await readVolunteers(
    db,
    items.map(({ id }) => id),
  )) {
    const item = owners.get(sessionId);
    item?.volunteerIds.push(userId);
    item?.volunteerNames.push(name);
  }
}

export async function attachResources(
  db: Database,
  items: readonly ScheduleItem[],
  role: Role,
): Promise<void> {
  if (items.length === 0) return;
  const owners = byId(items);
  for (const row of await readResources(db, [maskSeenBy(role), ...items.map(({ id }) => id)])) {
    const { id, title, fileKey, fileType, topic } = row;
    const url = row.url ?? toHttpRequest('GET /resources/:id/file', { params: { id } }).path;
    owners.get(row.sessionId)?.resources.push({ id, title, url, fileKey, fileType, topic });
  }
}
