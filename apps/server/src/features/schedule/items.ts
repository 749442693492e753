import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import type { SessionKind } from '@finlit/shared/schedule/kinds';
import { toInstant } from '@finlit/shared/time/units';
import { type Compilable, type RawBuilder, sql } from 'kysely';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';
import { fromRoleMask, roleBits } from '../../db/values';
import type { Viewer } from '../../db/viewers';
import { lacksEventConsent, lacksProgramConsent } from '../consent/gates';
import { resourceColumns, toResource } from '../resources/to-resource';

export const itemColumns = [
  'sessions.id',
  'sessions.cohortId',
  'sessions.lessonId',
  'sessions.title',
  'sessions.description',
  'sessions.startsAt',
  'sessions.endsAt',
  'sessions.location',
  'sessions.videoUrl',
] as const;

/** A row leaves out what its query already rules out, as each column read costs time. */
export interface ItemRow {
  id: string;
  cohortId: string | null;
  lessonId: string | null;
  title: string;
  description: string | null;
  startsAt: number;
  endsAt: number;
  location: string | null;
  videoUrl: string | null;
  zone: string;
  schoolName?: string | null;
  audience?: number;
  going?: number;
  lacksConsent?: number;
}

export function isGoing(userId: string): RawBuilder<number> {
  return sql`exists (select 1 from rsvps where rsvps.sessionId = sessions.id and rsvps.userId = ${userId})`;
}

export function lacksConsent(userId: string, programId: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(${lacksProgramConsent(userId, programId)} or ${lacksEventConsent(userId, sql.ref('sessions.id'))})`;
}

/** In a list, consent holds back only the link, so a session without one is not asked about. */
export function lacksConsentForLink(userId: string, programId: RawBuilder<unknown>): RawBuilder<number> {
  return sql`case when sessions.videoUrl is null then 0 else ${lacksConsent(userId, programId)} end`;
}

/** A prepared query for each number of ids, since `in (…)` has a marker for each. */
export function preparedForIds<Row>(
  build: (db: Database, ids: string[]) => Compilable<Row>,
): (db: Database, ids: readonly string[]) => Promise<Row[]> {
  const byCount: ((db: Database, given: Record<number, string>) => Promise<Row[]>)[] = [];
  return async (db, ids) => {
    const { length } = ids;
    if (length === 0) return [];
    byCount[length] ??= preparedQuery((builder, markers: Record<number, string>) =>
      build(
        builder,
        Array.from({ length }, (_, index) => markers[index] ?? ''),
      ),
    );
    return byCount[length](db, ids);
  };
}

const readVolunteers = preparedForIds((db, ids) =>
  db
    .selectFrom('sessionVolunteers')
    .innerJoin('users', 'users.id', 'sessionVolunteers.userId')
    .select(['sessionId', 'userId', 'name'])
    .where('sessionId', 'in', ids),
);

const readResources = preparedForIds((db, ids) =>
  db
    .selectFrom('resources')
    .select(resourceColumns)
    .where('sessionId', 'in', ids)
    .orderBy('sessionId')
    .orderBy('createdAt'),
);

function toItem(row: ItemRow, isVerified: boolean): ScheduleItem {
  const kind: SessionKind = row.cohortId === null ? 'career_event' : 'session';
  const item: ScheduleItem = {
    id: row.id,
    kind,
    cohortId: row.cohortId,
    lessonId: row.lessonId,
    title: row.title,
    description: row.description,
    startsAt: toInstant(row.startsAt),
    endsAt: toInstant(row.endsAt),
    timeZone: row.zone,
    schoolName: row.schoolName ?? null,
    location: row.location,
    videoUrl: row.lacksConsent ? null : row.videoUrl,
    volunteerIds: [],
    volunteerNames: [],
    audience: row.audience ? fromRoleMask(row.audience) : [],
    resources: [],
    going: row.going === 1,
    withheld: row.lacksConsent ? 'consent' : null,
  };
  if (isVerified) return item;
  if (kind === 'session')
    return { ...item, schoolName: null, location: null, videoUrl: null, withheld: 'unverified' };
  return row.videoUrl === null ? item : { ...item, videoUrl: null, withheld: 'unverified' };
}

/** Rows as this viewer may have them, with their volunteers. What is withheld from her is dropped here. */
export async function toItems(
  db: Database,
  viewer: Viewer,
  rows: readonly ItemRow[],
): Promise<ScheduleItem[]> {
  const isVerified = viewer.verified || viewer.role === 'staff';
  const items = new Map(rows.map((row) => [row.id, toItem(row, isVerified)]));
  for (const { sessionId, userId, name } of await readVolunteers(db, [...items.keys()])) {
    const item = items.get(sessionId);
    if (!item || (item.kind === 'session' && !isVerified)) continue;
    item.volunteerIds.push(userId);
    item.volunteerNames.push(name);
  }
  return [...items.values()];
}

/** The same, with the resources that are for her role. */
export async function toScheduleItems(
  db: Database,
  viewer: Viewer,
  rows: readonly ItemRow[],
): Promise<ScheduleItem[]> {
  const [items, resources] = await Promise.all([
    toItems(db, viewer, rows),
    readResources(
      db,
      rows.map(({ id }) => id),
    ),
  ]);
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const resource of resources) {
    if (viewer.role === 'staff' || resource.roles & roleBits[viewer.role])
      byId.get(resource.sessionId ?? '')?.resources.push(toResource(resource));
  }
  return items;
}
