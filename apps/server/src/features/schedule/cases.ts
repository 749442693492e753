import { joinDetails } from '@finlit/shared/text/details';
import { dayAt } from '@finlit/shared/time/days';
import { formatDay } from '@finlit/shared/time/format';
import type { Affected } from '../../db/effects';
import type { ZonedSession } from './store';

type Dated = Pick<ZonedSession, 'startsAt' | 'zone'>;

/** The calendar day on which it starts, where it is held. */
export function dayOf({ startsAt, zone }: Dated): string {
  return dayAt(startsAt, zone);
}

/** "Tue, Jan 12, 2027" */
export function describeDate(session: Dated): string {
  return `${formatDay(dayOf(session), 'weekdayOnly')}, ${formatDay(dayOf(session), 'medium')}`;
}

/** Sessions as the cases of a consequence, each named by its date. */
export function toCases<Session extends Dated & { id: string; title: string }>(
  sessions: readonly Session[],
  note: (session: Session) => string = ({ title }) => title,
): Affected[] {
  return [...sessions]
    .sort((one, other) => one.startsAt - other.startsAt)
    .map((session) => ({ id: session.id, detail: joinDetails(describeDate(session), note(session)) }));
}
