import type { SessionSummary } from '@finlit/shared/schedule/contract';
import { sql } from 'kysely';
import { tiesThatShow } from '../../belonging/sessions';
import { selectSessionIdsOf } from '../../belonging/ties';
import { isAmong } from '../../db/narrowing';
import type { Database } from '../../db/tables';
import type { Viewer } from '../../db/viewers';
import { selectSessionsSeenBy, toSummaries } from './records';

interface Window {
  since: number;
  now: number;
  /** What is coming and what is past have a limit each, so that a busy past cannot crowd out next week. */
  mostEachWay: number;
}

/** Unlike her schedule, this keeps what was cancelled, which is how a calendar learns of it. */
export async function readForCalendar(
  db: Database,
  viewer: Viewer,
  { since, now, mostEachWay }: Window,
): Promise<SessionSummary[]> {
  let hers = selectSessionsSeenBy(db, viewer, now).limit(mostEachWay);
  if (viewer.role !== 'staff') {
    const recent = await selectSessionIdsOf(
      db,
      tiesThatShow,
      viewer,
      sql`sessions.startsAt >= ${since}`,
    ).execute();
    hers = hers.where(
      isAmong(
        'sessions.id',
        recent.map(({ id }) => id),
      ),
    );
  }
  const sides = await Promise.all([
    hers.where('startsAt', '>=', since).where('startsAt', '<', now).orderBy('startsAt', 'desc').execute(),
    hers.where('startsAt', '>=', now).orderBy('startsAt').execute(),
  ]);
  return toSummaries(db, viewer, sides.flat());
}
