// The most frequent read of all. Each way that a session can be hers is one short indexed query, compiled once;
// together they select what `isMeantFor` allows, and a test holds the two to each other.
import type { PageOf } from '@finlit/shared/api/types';
import type { PageQuery } from '@finlit/shared/input/fields';
import { limits } from '@finlit/shared/limits';
import type { Role } from '@finlit/shared/people/roles';
import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import { longestDuration } from '@finlit/shared/schedule/rules';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';

import type { Viewer } from '../../db/viewers';
import { decodeCursor, encodeCursor } from '../../http/paging';
import { attachResources } from './attachments';
import { type ItemRow, isGoing, itemColumns, lacksConsentForLink, toItems } from './items';
import { sessionsInPlace } from './store';
import { maskSeenBy } from './visibility';

type When = 'coming' | 'past';

interface Given {
  userId: string;
  roleMask: number;
  now: number;
  /** The page begins just beyond this start and id. */
  fromStart: number;
  fromId: string;
  limit: number;
}

interface Source {
  /** How long before now something of this source can have started and still be under way. */
  lookBack: number;
  read: Record<When, (db: Database, given: Given) => Promise<ItemRow[]>>;
}

function source<DB, Table extends keyof DB>(
  lookBack: number,
  select: (db: Database, given: Given) => SelectQueryBuilder<DB, Table, ItemRow>,
): Source {
  const prepare = (when: When) =>
    preparedQuery((db, given: Given) => {
      const direction = when === 'coming' ? 'asc' : 'desc';
      const beyond = sql.raw(when === 'coming' ? '>' : '<');
      return select(db, given)
        .where(
          sql<SqlBool>`sessions.startsAt ${beyond}= ${given.fromStart}
            and sessions.endsAt ${sql.raw(when === 'coming' ? '>' : '<=')} ${given.now}
            and (sessions.startsAt ${beyond} ${given.fromStart} or sessions.id ${beyond} ${given.fromId})
            and sessions.cancelledAt is null`,
        )
        .orderBy(sql.ref('sessions.startsAt'), direction)
        .orderBy(sql.ref('sessions.id'), direction)
        .limit(given.limit);
    });
  return { lookBack, read: { coming: prepare('coming'), past: prepare('past') } };
}

const ofHerCohorts = source(longestDuration.session, (db, { userId }) =>
  db
    .selectFrom('cohortMembers')
    .innerJoin('cohorts', 'cohorts.id', 'cohortMembers.cohortId')
    .innerJoin('programs', 'programs.id', 'cohorts.programId')
    .innerJoin('schools', 'schools.id', 'programs.schoolId')
    .innerJoin('sessions', 'sessions.cohortId', 'cohortMembers.cohortId')
    .select([...itemColumns, 'schools.timeZone as zone', 'schools.name as schoolName'])
    .select(lacksConsentForLink(userId, sql.ref('programs.id')).as('lacksConsent'))
    .where('cohortMembers.userId', '=', userId),
);

const forHerRole = source(longestDuration.career_event, (db, { userId, roleMask }) =>
  db
    .selectFrom('sessions')
    .select([...itemColumns, 'audience', sql<string>`timeZone`.as('zone'), isGoing(userId).as('going')])
    .select(lacksConsentForLink(userId, sql`null`).as('lacksConsent'))
    .where('cohortId', 'is', null)
    .where(sql<SqlBool>`(audience & ${roleMask}) <> 0`),
);

const thatSheTeaches = source(longestDuration.career_event, (db, { userId }) =>
  sessionsInPlace(db)
    .innerJoin('sessionVolunteers', 'sessionVolunteers.sessionId', 'sessions.id')
    .select([...itemColumns, 'audience', 'schools.name as schoolName', isGoing(userId).as('going')])
    .where('sessionVolunteers.userId', '=', userId),
);

const ofEveryCohort = source(longestDuration.session, (db) =>
  sessionsInPlace(db)
    .select([...itemColumns, 'schools.name as schoolName'])
    .where('sessions.kind', '=', 'session'),
);

const sources: Record<Role, Source[]> = {
  student: [ofHerCohorts, forHerRole],
  volunteer: [ofHerCohorts, forHerRole, thatSheTeaches],
  alumna: [ofHerCohorts, forHerRole, thatSheTeaches],
  staff: [ofEveryCohort, forHerRole],
};

/** Coming items run from the soonest, and past ones from the latest. One that is under way counts as coming. */
export async function readSchedule(
  db: Database,
  viewer: Viewer,
  now: number,
  { when = 'coming', limit = limits.defaultPageSize, cursor }: PageQuery & { when?: When },
): Promise<PageOf<ScheduleItem>> {
  const [lastStart, fromId = ''] = cursor ? decodeCursor(cursor) : [];
  const roleMask = maskSeenBy(viewer.role);
  const found = await Promise.all(
    sources[viewer.role].map(({ lookBack, read }) => {
      const firstStart = when === 'coming' ? now - lookBack : now;
      const fromStart = typeof lastStart === 'number' ? lastStart : firstStart;
      return read[when](db, { userId: viewer.id, roleMask, now, fromStart, fromId, limit: limit + 1 });
    }),
  );

  const sign = when === 'coming' ? 1 : -1;
  const rows = ([] as ItemRow[])
    .concat(...found)
    .sort((a, b) => sign * (a.startsAt - b.startsAt || Number(a.id > b.id) - Number(a.id < b.id)))
    .filter((row, index, all) => row.id !== all[index - 1]?.id);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const items = await toItems(db, viewer, rows.slice(0, limit));
  await attachResources(db, items, viewer.role);
  return { items, nextCursor: last ? encodeCursor([last.startsAt, last.id]) : null };
}
