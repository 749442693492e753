// What volunteers and graduates are told of their cohorts. They have no registration, which is how students hear.

import type { Cohort, Program } from '@finlit/shared/programs/contract';
import { countOf } from '@finlit/shared/text/counts';
import { selectMemberships } from '../../belonging/membership';
import type { Consequence } from '../../db/effects';
import { asPeople } from '../../db/effects';
import type { Work } from '../../db/transact';
import { notify } from '../notifications/public';

const losesCohort: Consequence = {
  code: 'loses-cohort',
  say: (count) =>
    `${countOf(count, 'person no longer sees', 'people no longer see')} the cohort and its list.`,
};

export function stateLossOfCohort({ effects }: Work, userIds: readonly string[]): void {
  effects.state(losesCohort, asPeople(userIds));
}

function tell(
  work: Work,
  userIds: readonly string[],
  cohortId: string,
  title: string,
  body: string,
): Promise<void> {
  return notify(work, userIds, { kind: 'enrollment', title, body, targetType: 'cohort', targetId: cohortId });
}

const describe = ({ name, programTitle, schoolName }: Cohort): string =>
  `${name} of ${programTitle} at ${schoolName}`;

export function tellOfJoining(work: Work, cohort: Cohort, userId: string): Promise<void> {
  return tell(
    work,
    [userId],
    cohort.id,
    "You're in a new cohort",
    `Program staff added you to ${describe(cohort)}.`,
  );
}

export function tellOfLeaving(work: Work, cohort: Cohort, userId: string): Promise<void> {
  stateLossOfCohort(work, [userId]);
  return tell(
    work,
    [userId],
    cohort.id,
    'Your cohorts changed',
    `Program staff took you out of ${describe(cohort)}.`,
  );
}

/** For cohorts that are about to be archived. Tidying away a program that has ended is no news to anyone. */
export async function tellOfClosedCohorts(
  work: Work,
  program: Program,
  cohortIds: readonly string[],
): Promise<void> {
  const members = await selectMemberships(work.tx)
    .select(['membership.userId', 'membership.seatedAt'])
    .where('membership.cohortId', 'in', cohortIds)
    .execute();
  const userIds = members
    .filter(({ seatedAt }) => program.ended || seatedAt === null)
    .map(({ userId }) => userId);
  stateLossOfCohort(work, userIds);
  if (program.ended) return;
  const body = `Program staff closed your cohort of ${program.title} at ${program.schoolName}.`;
  await tell(work, userIds, cohortIds[0] ?? '', 'Your cohort has closed', body);
}
