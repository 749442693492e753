import { dayAt } from '@finlit/shared/time/days';
import { formatDay, formatZonedTime } from '@finlit/shared/time/format';
import { readExpected } from '../../belonging/sessions';
import type { Work } from '../../db/transact';
import { notify } from '../notifications/public';
import type { ZonedSession } from './store';

/** "Tuesday, January 12 at 3:30 PM ET" */
export function describeStart({ startsAt, zone }: Pick<ZonedSession, 'startsAt' | 'zone'>): string {
  return `${formatDay(dayAt(startsAt, zone), 'weekday')} at ${formatZonedTime(startsAt, zone)}`;
}

type Wording = (first: ZonedSession, others: number) => { title: string; body: string };

/**
 * Gives each person one notice, however many of the sessions are hers. It leads to the first of them.
 * The words name no place or link, since some of its readers may not be shown those.
 */
async function tellOnce(work: Work, sessions: readonly ZonedSession[], word: Wording): Promise<void> {
  const inOrder = [...sessions].sort((a, b) => a.startsAt - b.startsAt);
  const people = await readExpected(
    work.tx,
    inOrder.map(({ id }) => id),
    work.now,
  );
  work.effects.touch(people.keys());
  const ranks = new Map(inOrder.map(({ id }, rank) => [id, rank]));
  const groups = new Map<string, { first: ZonedSession; others: number; userIds: string[] }>();
  for (const [userId, hers] of people) {
    const first = inOrder[[...hers].reduce((least, id) => Math.min(least, ranks.get(id) ?? least), Infinity)];
    if (!first) continue;
    const key = `${first.id} ${hers.size}`;
    const group = groups.get(key) ?? { first, others: hers.size - 1, userIds: [] };
    group.userIds.push(userId);
    groups.set(key, group);
  }
  for (const { first, others, userIds } of groups.values()) {
    await notify(work, userIds, {
      ...word(first, others),
      kind: 'essential',
      targetType: 'session',
      targetId: first.id,
    });
  }
}

function andLater(others: number, what: string): string {
  if (others === 0) return '';
  return others === 1 ? ` One later session has ${what} too.` : ` ${others} later sessions have ${what} too.`;
}

export interface Edit {
  before: ZonedSession;
  after: ZonedSession;
}

/** Tells of a new time, place or link. Other edits, and edits to what is over, pass in silence. */
export function tellOfMoves(work: Work, edits: readonly Edit[]): Promise<void> {
  const retimed = new Set<ZonedSession>();
  const moved: ZonedSession[] = [];
  for (const { before, after } of edits) {
    if (Math.max(before.endsAt, after.endsAt) <= work.now) continue;
    if (before.startsAt !== after.startsAt || before.endsAt !== after.endsAt) retimed.add(after);
    if (retimed.has(after) || before.location !== after.location || before.videoUrl !== after.videoUrl)
      moved.push(after);
  }
  return tellOnce(work, moved, (first, others) => ({
    title: `Moved: ${first.title}`,
    body: retimed.has(first)
      ? `It is now on ${describeStart(first)}.${andLater(others, 'changed')} Open it for the details.`
      : `The place or link has changed for ${describeStart(first)}.${andLater(others, 'changed')} Open it for the details.`,
  }));
}

export function tellOfCancellations(work: Work, sessions: readonly ZonedSession[]): Promise<void> {
  const coming = sessions.filter(({ endsAt }) => endsAt > work.now);
  return tellOnce(work, coming, (first, others) => ({
    title: `Cancelled: ${first.title}`,
    body: `It will not take place on ${describeStart(first)}.${andLater(others, 'been cancelled')}`,
  }));
}

export function tellOfNewZone(work: Work, sessions: readonly ZonedSession[]): Promise<void> {
  return tellOnce(work, sessions, (first, others) => ({
    title: `New time zone: ${first.title}`,
    body: `The school's time zone has changed. It is now on ${describeStart(first)}.${andLater(others, 'changed')}`,
  }));
}
