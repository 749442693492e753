import type { Feature } from '../feature';
import { leaveAllCohorts } from './members';
import { programRoutes } from './routes';

export const programsFeature: Feature = {
  routes: programRoutes,
  erasePerson: (work, { id }) => leaveAllCohorts(work, id),
  exportPerson: async (db, { id }) => ({
    cohorts: await db
      .selectFrom('cohortMembers')
      .innerJoin('cohorts', 'cohorts.id', 'cohortMembers.cohortId')
      .innerJoin('programs', 'programs.id', 'cohorts.programId')
      .select(['cohorts.name', 'programs.title as program', 'programs.term'])
      .where('cohortMembers.userId', '=', id)
      .execute(),
  }),
};
