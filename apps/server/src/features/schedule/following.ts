// "This and following": a later session takes what was changed, and keeps whatever else is its own.

import { durationProblem } from '@finlit/shared/schedule/rules';
import { addDays, daysBetween } from '@finlit/shared/time/days';
import { momentAt, wallClockAt } from '@finlit/shared/time/wall-clock';
import type { ZonedSession } from './store';

export type Times = Pick<ZonedSession, 'startsAt' | 'endsAt'>;

export interface Edit {
  before: ZonedSession;
  after: ZonedSession;
}

const lengthOf = ({ startsAt, endsAt }: Times): number => endsAt - startsAt;
const startOf = ({ startsAt, zone }: ZonedSession) => wallClockAt(startsAt, zone);
const endOf = ({ endsAt, zone }: ZonedSession) => wallClockAt(endsAt, zone);

/**
 * It moves by as many days, and takes a new start on the school's clock. It takes a new end if it starts at the same
 * time, and otherwise grows or shrinks by as much.
 */
export function timesFollowing({ before, after }: Edit, later: ZonedSession): Times {
  const [was, is, own] = [startOf(before), startOf(after), startOf(later)];
  const time = is.time === was.time ? own.time : is.time;
  const startsAt =
    after.startsAt === before.startsAt
      ? later.startsAt
      : momentAt(addDays(own.day, daysBetween(was.day, is.day)), time, later.zone);
  const growth = lengthOf(after) - lengthOf(before);
  const takesEnd = growth !== 0 && time === is.time && endOf(after).time !== endOf(before).time;
  const endsAt = startsAt + (takesEnd ? lengthOf(after) : lengthOf(later) + growth);
  return durationProblem(later.kind, startsAt, endsAt)
    ? { startsAt, endsAt: startsAt + lengthOf(later) }
    : { startsAt, endsAt };
}

const traits: Record<string, (session: ZonedSession) => string | null> = {
  title: ({ title }) => title,
  start: (session) => startOf(session).time,
  place: ({ location }) => location,
  'video link': ({ videoUrl }) => videoUrl,
  description: ({ description }) => description,
};

/** The names of what a later session had of its own, and has lost to the edit. */
export function findReplaced(edited: Edit, later: Edit): string[] {
  return Object.entries(traits)
    .filter(([, of]) => ![null, of(edited.before), of(later.after)].includes(of(later.before)))
    .map(([name]) => name);
}
