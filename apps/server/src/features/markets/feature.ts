import type { Feature } from '../feature';
import { refreshSeriesJob } from './jobs';
import { marketRoutes } from './routes';

export const marketsFeature: Feature = { routes: marketRoutes, jobs: [refreshSeriesJob] };
