import type { SeriesInput, SessionDetails, SessionInput } from '@finlit/shared/schedule/inputs';
import { mostSessionsInSeries, seriesDays } from '@finlit/shared/schedule/rules';
import { momentAt } from '@finlit/shared/time/wall-clock';
import { readOrganization } from '../../db/organization';
import { searchColumn } from '../../db/search';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { badFields } from '../../http/problem';
import { assignVolunteers, checkAudience, checkCohort, checkDuration, checkLesson } from './references';

function newRow({ now }: Work, { title, description, location, videoUrl }: SessionDetails) {
  return {
    id: newId(),
    title,
    description,
    location,
    videoUrl,
    searchText: searchColumn(title),
    scheduledAt: now,
    createdAt: now,
  };
}

async function checkWhoItIsFor(work: Work, { kind, cohortId, audience, timeZone }: SessionInput) {
  if (kind === 'session') {
    await checkCohort(work, cohortId ?? '');
    return { cohortId };
  }
  if (cohortId) throw badFields({ cohortId: 'A career event has an audience, not a cohort.' });
  return {
    audience: checkAudience(audience ?? []),
    timeZone: timeZone ?? (await readOrganization(work.tx)).timeZone,
  };
}

export async function createSession(work: Work, input: SessionInput): Promise<string> {
  const { kind, lessonId, volunteerIds = [] } = input;
  const times = { startsAt: Date.parse(input.startsAt), endsAt: Date.parse(input.endsAt) };
  checkDuration(kind, times);
  await checkLesson(work, lessonId);
  const row = { ...newRow(work, input), ...times, ...(await checkWhoItIsFor(work, input)), kind, lessonId };
  await work.tx.insertInto('sessions').values(row).execute();
  await assignVolunteers(work, [row.id], volunteerIds);
  return row.id;
}

function checkSeriesDays(input: SeriesInput): string[] {
  if (input.lastDate < input.firstDate)
    throw badFields({ lastDate: 'The last date cannot be before the first.' });
  const days = seriesDays(input);
  if (days.length === 0) throw badFields({ skipDates: 'Every date is skipped. Keep at least one.' });
  if (days.length > mostSessionsInSeries)
    throw badFields({ lastDate: `A series can have at most ${mostSessionsInSeries} sessions.` });
  return days;
}

export async function createSeries(
  work: Work,
  input: SeriesInput,
): Promise<{ seriesId: string; sessionIds: string[] }> {
  const { cohortId, startTime, endTime, volunteerIds = [] } = input;
  const days = checkSeriesDays(input);
  const zone = await checkCohort(work, cohortId);
  const seriesId = newId();
  const rows = days.map((day) => {
    const times = { startsAt: momentAt(day, startTime, zone), endsAt: momentAt(day, endTime, zone) };
    checkDuration('session', times, 'endTime');
    return { ...newRow(work, input), ...times, kind: 'session' as const, cohortId, seriesId };
  });
  const sessionIds = rows.map(({ id }) => id);
  await work.tx.insertInto('sessions').values(rows).execute();
  await assignVolunteers(work, sessionIds, volunteerIds);
  return { seriesId, sessionIds };
}
