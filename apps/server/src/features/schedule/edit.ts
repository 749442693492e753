import type { SessionChanges } from '@finlit/shared/schedule/inputs';
import type { SeriesScope } from '@finlit/shared/schedule/kinds';
import { addDays, daysBetween } from '@finlit/shared/time/days';
import { momentAt, wallClockAt } from '@finlit/shared/time/wall-clock';
import { searchColumn } from '../../db/search';
import type { Work } from '../../db/transact';
import { badFields, conflict } from '../../http/problem';
import { updateVersioned } from '../../http/versions';
import { type Edit, tellOfMoves } from './notices';
import { assignVolunteers, checkAudience, checkDuration, checkLesson } from './references';
import { readFollowing, readZoned, type ZonedSession } from './store';

type Times = Pick<ZonedSession, 'startsAt' | 'endsAt'>;

/** A new start alone keeps the length. */
function newTimes(session: ZonedSession, changes: SessionChanges): Times {
  const startsAt = changes.startsAt ? Date.parse(changes.startsAt) : session.startsAt;
  const endsAt = changes.endsAt ? Date.parse(changes.endsAt) : startsAt + session.endsAt - session.startsAt;
  checkDuration(session.kind, { startsAt, endsAt });
  return { startsAt, endsAt };
}

/** A later session moves by as many days as the edited one, and to the same time on the school's clock. */
function timesFollowing(edited: ZonedSession, times: Times, later: ZonedSession): Times {
  if (times.startsAt === edited.startsAt && times.endsAt === edited.endsAt)
    return { startsAt: later.startsAt, endsAt: later.endsAt };
  const { zone } = edited;
  const start = wallClockAt(times.startsAt, zone);
  const shift = daysBetween(wallClockAt(edited.startsAt, zone).day, start.day);
  const startsAt = momentAt(addDays(wallClockAt(later.startsAt, zone).day, shift), start.time, zone);
  return { startsAt, endsAt: startsAt + times.endsAt - times.startsAt };
}

function refuseWhatIsFixed(session: ZonedSession, { kind, cohortId }: SessionChanges): void {
  if (session.cancelledAt !== null) throw conflict('This was cancelled, so it can no longer be edited.');
  if (kind !== undefined && kind !== session.kind)
    throw badFields({ kind: 'The type cannot be changed. Cancel this one and add another.' });
  if (cohortId !== undefined && cohortId !== session.cohortId)
    throw badFields({ cohortId: 'The cohort cannot be changed. Cancel this one and add another.' });
}

/** Gives the ids of the sessions that it changed. A lesson belongs to one session, so it never spreads. */
export async function editSession(
  work: Work,
  id: string,
  changes: SessionChanges,
  scope: SeriesScope = 'one',
): Promise<string[]> {
  const { tx, now } = work;
  await updateVersioned(work, 'sessions', { id, version: changes.version, thing: 'session' }, {});
  const session = await readZoned(tx, id);
  refuseWhatIsFixed(session, changes);
  const { title, description, location, videoUrl, lessonId, audience, timeZone, volunteerIds } = changes;
  if (lessonId !== session.lessonId) await checkLesson(work, lessonId);

  const times = newTimes(session, changes);
  const details = { title, description, location, videoUrl, searchText: title && searchColumn(title) };
  const eventFields = session.kind === 'career_event' && {
    audience: audience && checkAudience(audience),
    timeZone: timeZone ?? undefined,
  };
  const restartReminders = (before: Times, after: Times) =>
    before.startsAt !== after.startsAt && { scheduledAt: now, remindedAt: null };

  await tx
    .updateTable('sessions')
    .set({ ...details, ...eventFields, ...times, ...restartReminders(session, times), lessonId })
    .where('id', '=', id)
    .execute();
  const edits: Edit[] = [{ before: session, after: await readZoned(tx, id) }];

  for (const later of scope === 'following' ? await readFollowing(tx, session) : []) {
    const laterTimes = timesFollowing(session, times, later);
    await updateVersioned(
      work,
      'sessions',
      { id: later.id, version: later.version, thing: 'series' },
      { ...details, ...laterTimes, ...restartReminders(later, laterTimes) },
    );
    edits.push({ before: later, after: await readZoned(tx, later.id) });
  }

  const ids = edits.map(({ after }) => after.id);
  if (volunteerIds) await assignVolunteers(work, ids, volunteerIds);
  await tellOfMoves(work, edits);
  return ids;
}
