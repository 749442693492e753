import { upgradeOfSearchText } from '../../db/upgrade';
import type { Feature } from '../feature';
import { announceJob } from './jobs';
import { announcementRoutes } from './routes';
import { withdrawFromUnverified } from './upgrades';

export const announcementsFeature: Feature = {
  upgrades: [
    upgradeOfSearchText('announcements', ({ title, audienceLabel, body }) => [title, audienceLabel, body]),
    withdrawFromUnverified,
  ],
  routes: announcementRoutes,
  jobs: [announceJob],
};
