import * as field from '@finlit/shared/input/fields';
import type { SessionSummary } from '@finlit/shared/schedule/contract';
import {
  clockFields,
  detailFields,
  kindFields,
  type SessionChanges,
  type SessionInput,
} from '@finlit/shared/schedule/inputs';
import { type SeriesScope, seriesScopes } from '@finlit/shared/schedule/kinds';
import { durationProblem } from '@finlit/shared/schedule/rules';
import { toInstant } from '@finlit/shared/time/units';
import { momentAt, wallClockAt } from '@finlit/shared/time/wall-clock';
import Joi from 'joi';
import { ApiFailure } from '#/api/failure';

/** A session as staff type it: a day and two times on the clock of the place where it is held. */
export interface SessionValues extends Omit<SessionInput, 'startsAt' | 'endsAt'> {
  date: string;
  endDate?: string | null;
  startTime: string;
  endTime: string;
  scope?: SeriesScope;
  version?: number;
}

export const sessionValues = Joi.object<SessionValues>({
  ...detailFields,
  ...kindFields,
  ...clockFields,
  date: field.day('Date').required(),
  endDate: field.clearable(field.day('End date')),
  scope: field.choice('Scope', seriesScopes),
  version: field.version,
});

export function valuesOf(session: SessionSummary): SessionValues {
  const start = wallClockAt(session.startsAt, session.timeZone);
  const end = wallClockAt(session.endsAt, session.timeZone);
  const typed = {
    date: start.day,
    endDate: end.day === start.day ? null : end.day,
    startTime: start.time,
    endTime: end.time,
    scope: 'one',
  };
  // Stripping leaves just the form's fields, even where a stored value would now be refused.
  return sessionValues.validate({ ...session, ...typed }, { stripUnknown: true, abortEarly: false }).value;
}

export function toInput(values: SessionValues, zone: string): SessionInput {
  const { date, endDate, startTime, endTime, scope, version, ...rest } = values;
  const startsAt = momentAt(date, startTime, zone);
  const endsAt = momentAt(endDate ?? date, endTime, zone);
  const detail = durationProblem(rest.kind, startsAt, endsAt);
  if (detail) throw new ApiFailure({ status: 400, detail, fields: { endTime: detail } });
  return { ...rest, startsAt: toInstant(startsAt), endsAt: toInstant(endsAt) };
}

/** Only what she changed, so that the later sessions of a series keep their own titles and rooms. */
export function changesBetween(before: SessionInput, after: SessionInput): SessionChanges {
  const isChanged = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[name as keyof SessionInput]);
  const changes: SessionChanges = Object.fromEntries(Object.entries(after).filter(isChanged));
  // A start sent alone would carry the end along with it.
  return changes.startsAt ? { ...changes, endsAt: after.endsAt } : changes;
}
