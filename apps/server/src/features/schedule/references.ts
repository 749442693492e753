import type { Role } from '@finlit/shared/people/roles';
import type { SessionKind } from '@finlit/shared/schedule/kinds';
import { durationProblem } from '@finlit/shared/schedule/rules';
import { findAbleToTeach } from '../../belonging/teaching';
import { forUpdate } from '../../db/dialect';
import type { Work } from '../../db/transact';
import { toRoleMask } from '../../db/values';
import { badFields } from '../../http/problem';
import { liveLessons } from '../learning/public';
import { vouchByAssigning } from '../people/public';
import { selectCohortPlace } from './store';

export function checkDuration(
  kind: SessionKind,
  { startsAt, endsAt }: { startsAt: number; endsAt: number },
  field = 'endsAt',
): void {
  const problem = durationProblem(kind, startsAt, endsAt);
  if (problem) throw badFields({ [field]: problem });
}

/** Gives the role mask. */
export function checkAudience(audience: Role[]): number {
  if (audience.length === 0) throw badFields({ audience: 'Choose who this event is for.' });
  return toRoleMask(audience);
}

/** Gives the zone of the cohort's school. It holds the rows, so that an archiving cannot miss the new sessions. */
export async function checkCohort({ tx }: Work, cohortId: string): Promise<string> {
  const live = selectCohortPlace(tx, cohortId)
    .where('cohorts.archivedAt', 'is', null)
    .where('programs.archivedAt', 'is', null);
  const place = await forUpdate(tx, live).executeTakeFirst();
  if (!place) throw badFields({ cohortId: "We couldn't find that cohort. It may have been removed." });
  return place.timeZone;
}

export async function checkLesson({ tx }: Work, lessonId: string | null | undefined): Promise<void> {
  if (!lessonId) return;
  const lesson = await liveLessons(tx).select('id').where('id', '=', lessonId).executeTakeFirst();
  if (!lesson) throw badFields({ lessonId: "We couldn't find that lesson. It may have been removed." });
}

export async function vouchForVolunteers(work: Work, userIds: readonly string[]): Promise<void> {
  if (userIds.length === 0) return;
  if ((await findAbleToTeach(work.tx, userIds, work.now)).size < userIds.length)
    throw badFields({
      volunteerIds: 'Choose volunteers, alumnae or staff who are 18 or over, and whose accounts are active.',
    });
  await vouchByAssigning(work, userIds);
}
