import type { PageOf } from '@finlit/shared/api/types';
import type { CohortMember, MyCohort } from '@finlit/shared/cohort/contract';
import { needsClearance, type Party, sharedContact } from '@finlit/shared/cohort/rules';
import type { PageQuery } from '@finlit/shared/input/fields';
import { limits } from '@finlit/shared/limits';
import { hasEnded } from '@finlit/shared/programs/rules';
import { type InferResult, sql } from 'kysely';
import { readToday } from '../../db/organization';
import type { Database } from '../../db/tables';
import type { Viewer } from '../../db/viewers';
import { encodeCursor, readPage } from '../../http/paging';
import { lacksProgramConsent } from '../consent/public';
import { isCleared } from '../safeguarding/public';

/** Who is looking, and when. */
export interface Outlook extends Party {
  id: string;
  now: number;
  /** In the organization's zone. */
  today: string;
}

export async function readOutlook(db: Database, { id, role }: Viewer, now: number): Promise<Outlook> {
  const today = await readToday(db, now);
  const check = needsClearance({ role, cleared: false })
    ? await db.selectNoFrom(isCleared(id, today).as('cleared')).executeTakeFirst()
    : undefined;
  return { id, role, now, today, cleared: Boolean(check?.cleared) };
}

function selectPlaces(db: Database) {
  return db
    .selectFrom('cohortMembers')
    .innerJoin('cohorts', 'cohorts.id', 'cohortMembers.cohortId')
    .innerJoin('programs', 'programs.id', 'cohorts.programId')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .where('cohorts.archivedAt', 'is', null);
}

const lacksConsent = lacksProgramConsent(sql.ref('cohortMembers.userId'), sql.ref('programs.id'));

/** The members who appear in a list. They are also the only ones, staff aside, who may read it. */
function selectListed(db: Database) {
  return selectPlaces(db)
    .innerJoin('users', 'users.id', 'cohortMembers.userId')
    .where('users.verifiedAt', 'is not', null)
    .where('users.suspendedAt', 'is', null)
    .where((eb) => eb.not(lacksConsent));
}

export async function isListedIn(db: Database, cohortId: string, userId: string): Promise<boolean> {
  const place = await selectListed(db)
    .select('users.id')
    .where('cohortMembers.cohortId', '=', cohortId)
    .where('cohortMembers.userId', '=', userId)
    .executeTakeFirst();
  return place !== undefined;
}

function selectMembers(db: Database, cohortIds: string[], today: string) {
  return selectListed(db)
    .select([
      'users.id',
      'users.name',
      'users.role',
      'users.email',
      'users.phone',
      'users.birthMonth',
      'users.shareEmail',
      'users.sharePhone',
      'cohortMembers.cohortId',
      'schools.name as schoolName',
      isCleared(sql.ref('users.id'), today).as('cleared'),
    ])
    .where('cohortMembers.cohortId', 'in', cohortIds);
}

function toMember(row: InferResult<ReturnType<typeof selectMembers>>[number], viewer: Outlook): CohortMember {
  const { id, name, role, schoolName } = row;
  const sharer = {
    ...row,
    cleared: Boolean(row.cleared),
    shareEmail: row.shareEmail === 1,
    sharePhone: row.sharePhone === 1,
  };
  return { id, name, role, schoolName, ...sharedContact(sharer, viewer, viewer.now) };
}

export function listMembers(
  db: Database,
  cohortId: string,
  viewer: Outlook,
  query: PageQuery,
): Promise<PageOf<CohortMember>> {
  // Not by searchText: it holds her email, which the cursor would give away.
  const order = { by: 'users.name', id: 'users.id' } as const;
  return readPage(selectMembers(db, [cohortId], viewer.today), query, order, (row) => toMember(row, viewer));
}

/** The first page of each cohort's members, in one query. */
async function readFirstPages(db: Database, cohortIds: string[], today: string) {
  if (cohortIds.length === 0) return [];
  const ranked = selectMembers(db, cohortIds, today).select([
    sql<number>`row_number() over (partition by cohortMembers.cohortId order by users.name, users.id)`.as(
      'place',
    ),
    sql<number>`count(*) over (partition by cohortMembers.cohortId)`.as('total'),
  ]);
  return db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('place', '<=', limits.defaultPageSize)
    .orderBy('place')
    .execute();
}

export async function listOwnCohorts(
  db: Database,
  viewer: Outlook,
  query: PageQuery,
): Promise<PageOf<MyCohort>> {
  const places = selectPlaces(db)
    .select([
      'cohorts.id',
      'cohorts.name',
      'cohorts.programId',
      'programs.title as programTitle',
      'programs.term',
      'programs.endDate',
      'programs.archivedAt',
      'schools.name as schoolName',
      'schools.timeZone',
      lacksConsent.as('needsConsent'),
    ])
    .where('cohortMembers.userId', '=', viewer.id);
  const order = { by: 'programs.endDate', id: 'cohorts.id', descending: true } as const;
  const { items, nextCursor } = await readPage(places, query, order, (row) => row);
  const open = items.filter(({ needsConsent }) => !needsConsent).map(({ id }) => id);
  const everyone = await readFirstPages(db, open, viewer.today);

  const cohorts = items.map((cohort) => {
    const rows = everyone.filter(({ cohortId }) => cohortId === cohort.id);
    const last = rows.at(-1);
    return {
      ...cohort,
      past: cohort.archivedAt !== null || hasEnded(cohort, viewer.now),
      needsConsent: Boolean(cohort.needsConsent),
      needsClearance: needsClearance(viewer) && rows.some(({ role }) => role === 'student'),
      memberCount: last?.total ?? 0,
      members: {
        items: rows.map((row) => toMember(row, viewer)),
        nextCursor: last && last.total > rows.length ? encodeCursor([last.name, last.id]) : null,
      },
    };
  });
  return { items: cohorts, nextCursor };
}
