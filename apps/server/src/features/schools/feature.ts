import { upgradeOfSearchText } from '../../db/upgrade';
import type { Feature } from '../feature';
import { schoolRoutes } from './routes';
import { eraseSuggestedSchool } from './service';

export const schoolsFeature: Feature = {
  upgrades: [upgradeOfSearchText('schools', ({ name, city }) => [name, city])],
  routes: schoolRoutes,
  erasePerson: (work, { id }) => eraseSuggestedSchool(work, id),
};
