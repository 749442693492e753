import type { SessionSummary } from '@finlit/shared/schedule/contract';
import type { Database } from '../../db/tables';
import type { Viewer } from '../../db/viewers';
import { selectHers, toSummaries } from './records';

interface Window {
  since: number;
  now: number;
  /** What is coming and what is past have a limit each, so that a busy past cannot crowd out next week. */
  mostEachWay: number;
}

/** Reaches by index every session that could be a member's, so that her feed does not walk everyone else's. */
function candidateIds(db: Database, userId: string, since: number) {
  const recent = db.selectFrom('sessions').select('sessions.id').where('startsAt', '>=', since);
  return recent
    .where('cohortId', 'is', null)
    .union(
      recent.where(
        'cohortId',
        'in',
        db.selectFrom('cohortMembers').select('cohortId').where('userId', '=', userId),
      ),
    )
    .union(db.selectFrom('sessionVolunteers').select('sessionId as id').where('userId', '=', userId));
}

/** Unlike her schedule, this keeps what was cancelled, which is how a calendar learns of it. */
export async function readForCalendar(
  db: Database,
  viewer: Viewer,
  { since, now, mostEachWay }: Window,
): Promise<SessionSummary[]> {
  let hers = selectHers(db, viewer).limit(mostEachWay);
  if (viewer.role !== 'staff') {
    const ids = (await candidateIds(db, viewer.id, since).execute()).map(({ id }) => id);
    if (ids.length === 0) return [];
    hers = hers.where('sessions.id', 'in', ids);
  }
  const sides = await Promise.all([
    hers.where('startsAt', '>=', since).where('startsAt', '<', now).orderBy('startsAt', 'desc').execute(),
    hers.where('startsAt', '>=', now).orderBy('startsAt').execute(),
  ]);
  return toSummaries(db, viewer, sides.flat());
}
