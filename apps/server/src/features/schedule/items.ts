import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import type { SessionKind } from '@finlit/shared/schedule/kinds';
import { toInstant } from '@finlit/shared/time/units';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/tables';
import { fromRoleMask } from '../../db/values';
import type { Viewer } from '../../db/viewers';
import { lacksEventConsent, lacksProgramConsent } from '../consent/public';
import { attachVolunteers } from './attachments';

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
  const items = rows.map((row) => toItem(row, isVerified));
  await attachVolunteers(db, isVerified ? items : items.filter(({ kind }) => kind === 'career_event'));
  return items;
}
