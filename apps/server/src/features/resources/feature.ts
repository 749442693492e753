import type { Feature } from '../feature';
import { resourceRoutes } from './routes';
import { uploadJobs } from './uploads';

export const resourcesFeature: Feature = { routes: resourceRoutes, jobs: uploadJobs };
