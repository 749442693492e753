import { upgradeOfSearchText } from '../../db/upgrade';
import type { Feature } from '../feature';
import { eraseProgress, exportProgress } from './progress';
import { learningRoutes } from './routes';
import { staffRoutes } from './staff-routes';

export const learningFeature: Feature = {
  upgrades: [upgradeOfSearchText('lessons', ({ title }) => [title])],
  routes: [...learningRoutes, ...staffRoutes],
  erasePerson: eraseProgress,
  exportPerson: exportProgress,
};
