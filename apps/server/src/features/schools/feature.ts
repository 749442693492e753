import type { Feature } from '../feature';
import { schoolRoutes } from './routes';
import { eraseSuggestedSchool } from './service';

export const schoolsFeature: Feature = {
  routes: schoolRoutes,
  erasePerson: (work, { id }) => eraseSuggestedSchool(work, id),
};
