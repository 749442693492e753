import { upgradeOfSearchText } from '../../db/upgrade';
import type { Feature } from '../feature';
import { resourceRoutes } from './routes';
import { uploadJobs } from './uploads';

export const resourcesFeature: Feature = {
  upgrades: [upgradeOfSearchText('resources', ({ title, topic }) => [title, topic])],
  routes: resourceRoutes,
  jobs: uploadJobs,
};
