import type { SeriesScope } from '@finlit/shared/schedule/kinds';
import { readExpected } from '../../belonging/sessions';
import { forUpdate } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { badFields } from '../../http/problem';
import { tellOfCancellations } from './notices';
import { readFollowing, readZoned, selectZoned, type ZonedSession } from './store';

async function readInScope(db: Database, id: string, scope: SeriesScope = 'one'): Promise<ZonedSession[]> {
  const session = await readZoned(db, id);
  const sessions = [session, ...(scope === 'following' ? await readFollowing(db, session) : [])];
  return sessions.filter(({ cancelledAt }) => cancelledAt === null);
}

/** The rows stay, for attendance already taken and for calendars that must learn of the cancellation. */
async function cancel(work: Work, sessions: readonly ZonedSession[]): Promise<void> {
  const { tx, now } = work;
  const cancelled: ZonedSession[] = [];
  for (const batch of inBatches(sessions)) {
    // Of two requests at once, only the first finds them still standing, so people are told once.
    const standing = tx
      .selectFrom('sessions')
      .select('id')
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .where('cancelledAt', 'is', null);
    const ids = (await forUpdate(tx, standing).execute()).map(({ id }) => id);
    if (ids.length === 0) continue;
    await tx
      .updateTable('sessions')
      .set((eb) => ({ cancelledAt: now, version: eb('version', '+', 1) }))
      .where('id', 'in', ids)
      .execute();
    cancelled.push(...batch.filter(({ id }) => ids.includes(id)));
  }
  await tellOfCancellations(work, cancelled);
}

export async function cancelSession(work: Work, id: string, scope?: SeriesScope): Promise<void> {
  await cancel(work, await readInScope(work.tx, id, scope));
}

export async function cancelSessions(work: Work, ids: string[]): Promise<void> {
  const sessions = await selectZoned(work.tx).where('sessions.id', 'in', ids).execute();
  if (sessions.length < ids.length)
    throw badFields({ ids: "We couldn't find one of those sessions, so none was cancelled." });
  await cancel(work, sessions);
}

/** Cancels what has yet to start, with one notice for each person. Call it while the cohorts still have their members. */
export async function cancelCohortSessions(work: Work, cohortIds: readonly string[]): Promise<void> {
  const sessions: ZonedSession[] = [];
  for (const batch of inBatches(cohortIds)) {
    const coming = selectZoned(work.tx).where('cohortId', 'in', batch).where('startsAt', '>', work.now);
    sessions.push(...(await coming.execute()));
  }
  await cancel(work, sessions);
}

export async function countCancellation(
  db: Database,
  now: number,
  id: string,
  scope?: SeriesScope,
): Promise<{ sessions: number; people: number }> {
  const sessions = await readInScope(db, id, scope);
  const comingIds = sessions.filter(({ endsAt }) => endsAt > now).map((session) => session.id);
  return { sessions: sessions.length, people: (await readExpected(db, comingIds, now)).size };
}
