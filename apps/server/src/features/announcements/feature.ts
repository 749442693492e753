import type { Feature } from '../feature';
import { announceJob } from './jobs';
import { announcementRoutes } from './routes';

export const announcementsFeature: Feature = { routes: announcementRoutes, jobs: [announceJob] };
