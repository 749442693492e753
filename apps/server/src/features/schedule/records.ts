import type { PageOf } from '@finlit/shared/api/types';
import type { PageQuery } from '@finlit/shared/input/fields';
import type { Session, SessionFilters, SessionSummary } from '@finlit/shared/schedule/contract';
import { longestDuration } from '@finlit/shared/schedule/rules';
import { toInstant } from '@finlit/shared/time/units';
import { type InferResult, sql } from 'kysely';
import { unindexed } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Viewer } from '../../db/viewers';
import { readPage } from '../../http/paging';
import { found } from '../../http/problem';
import { attachResources } from './attachments';
import { findDoubleBookings } from './double-bookings';
import { isGoing, itemColumns, lacksConsent, toItems } from './items';
import { isStillInvited } from './people';
import { searchSessions } from './search';
import { sessionsInPlace } from './store';
import { isMeantFor } from './visibility';

export function selectRecords(db: Database) {
  return sessionsInPlace(db)
    .select([...itemColumns, 'audience', 'seriesId', 'cancelledAt', 'sessions.version', 'cohorts.programId'])
    .select(['programs.title as programTitle', 'cohorts.name as cohortName', 'schools.name as schoolName'])
    .select(
      sql<number>`case when sessions.cohortId is null
        then (select count(*) from rsvps where rsvps.sessionId = sessions.id and ${isStillInvited})
        else 0 end`.as('rsvpCount'),
    );
}

/** The sessions that are meant for her, cancelled ones included, with what depends on who she is. */
export function selectHers(db: Database, viewer: Viewer) {
  return selectRecords(db)
    .select(isGoing(viewer.id).as('going'))
    .select(lacksConsent(viewer.id, sql.ref('cohorts.programId')).as('lacksConsent'))
    .where(isMeantFor(viewer));
}

type RecordRow = InferResult<ReturnType<typeof selectRecords>>[number];

function recordFields(row: RecordRow) {
  const { seriesId, programId, programTitle, cohortName, rsvpCount, version } = row;
  return {
    seriesId,
    programId,
    programTitle,
    cohortName,
    rsvpCount,
    version,
    cancelledAt: toInstant(row.cancelledAt),
  };
}

export async function toSummaries(
  db: Database,
  viewer: Viewer,
  rows: RecordRow[],
): Promise<SessionSummary[]> {
  const items = await toItems(db, viewer, rows);
  return items.map((item, index) => Object.assign(item, recordFields(rows[index] as RecordRow)));
}

/** `changedIds` widens the search for double-bookings to the rest of an edited series. */
export async function readSession(
  db: Database,
  viewer: Viewer,
  id: string,
  changedIds = [id],
): Promise<Session> {
  const row = found(await selectHers(db, viewer).where('sessions.id', '=', id).executeTakeFirst(), 'session');
  const items = await toItems(db, viewer, [row]);
  if (row.cancelledAt === null || viewer.role === 'staff') await attachResources(db, items, viewer.role);
  const warnings = viewer.role === 'staff' ? await findDoubleBookings(db, changedIds) : [];
  return { ...found(items[0], 'session'), ...recordFields(row), warnings };
}

export async function listSessions(
  db: Database,
  viewer: Viewer,
  now: number,
  query: PageQuery & SessionFilters,
): Promise<PageOf<SessionSummary>> {
  const { when = 'coming', search, kind, schoolId, programId, cohortId } = query;
  const named = search ? await searchSessions(db, search) : undefined;
  const isNarrow = Boolean(schoolId || programId || named?.isNarrow) || when === 'cancelled';
  const start = isNarrow ? unindexed('startsAt') : sql.ref('startsAt');
  let sessions = selectRecords(db).where('cancelledAt', when === 'cancelled' ? 'is not' : 'is', null);
  if (when === 'past') sessions = sessions.where(start, '<', now).where('endsAt', '<=', now);
  if (when === 'coming')
    sessions = sessions.where(start, '>=', await earliestUnderWay(db, now)).where('endsAt', '>', now);
  if (kind === 'career_event') sessions = sessions.where('cohortId', 'is', null);
  if (kind === 'session') sessions = sessions.where('kind', '=', kind);
  if (cohortId) sessions = sessions.where('cohortId', '=', cohortId);
  if (programId) sessions = sessions.where('cohorts.programId', '=', programId);
  if (schoolId) {
    const itsCohorts = db
      .selectFrom('cohorts')
      .innerJoin('programs', 'programs.id', 'cohorts.programId')
      .select('cohorts.id')
      .where('programs.schoolId', '=', schoolId);
    sessions = sessions.where('sessions.cohortId', 'in', itsCohorts);
  }
  if (named) sessions = sessions.where(named.condition);
  const order = {
    by: 'startsAt',
    id: 'sessions.id',
    descending: when === 'past' || when === 'cancelled',
    isNarrow,
  } as const;
  const { items, nextCursor } = await readPage(sessions, query, order, (row) => row);
  return { items: await toSummaries(db, viewer, items), nextCursor };
}

/** Only a career event can have begun more than a day ago and still be going on. */
async function earliestUnderWay(db: Database, now: number): Promise<number> {
  const event = await db
    .selectFrom('sessions')
    .select('startsAt')
    .where('cohortId', 'is', null)
    .where('startsAt', '>=', now - longestDuration.career_event)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  return Math.min(event?.startsAt ?? now, now - longestDuration.session);
}
