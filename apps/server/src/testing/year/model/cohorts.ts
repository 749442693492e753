import { lacksConsent } from './conditions';
import type { Cohort, Model, Person, Program, Stay } from './records';

export function cohortsOf(model: Model, program: Program): Cohort[] {
  return model.cohorts.filter((cohort) => cohort.program === program && !cohort.archivedAt);
}

export function staysIn(model: Model, cohort: Cohort | null): Stay[] {
  return model.stays.filter((stay) => stay.cohort === cohort);
}

export function membersOf(model: Model, cohort: Cohort | null): Person[] {
  return staysIn(model, cohort)
    .filter(({ to }) => to === Infinity)
    .map(({ person }) => person);
}

/** Those who appear in a cohort's list, who are also the only ones besides staff who may read it. */
export function listedIn(model: Model, cohort: Cohort): Person[] {
  return membersOf(model, cohort).filter(
    (person) =>
      !cohort.archivedAt &&
      person.verified &&
      !person.suspended &&
      !lacksConsent(model, person, cohort.program),
  );
}

export function leaveCohort(model: Model, person: Person, cohort: Cohort | null): void {
  for (const stay of staysIn(model, cohort))
    if (stay.person === person && stay.to === Infinity) stay.to = model.now;
}

export function joinCohort(model: Model, person: Person, cohort: Cohort, { hasSeat = false } = {}): void {
  if (hasSeat) leaveCohort(model, person, cohort);
  if (!membersOf(model, cohort).includes(person))
    model.stays.push({ person, cohort, hasSeat, from: model.now, to: Infinity });
}
