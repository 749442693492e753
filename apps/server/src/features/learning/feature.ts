import type { Feature } from '../feature';
import { eraseProgress, exportProgress } from './progress';
import { learningRoutes } from './routes';
import { staffRoutes } from './staff-routes';

export const learningFeature: Feature = {
  routes: [...learningRoutes, ...staffRoutes],
  erasePerson: eraseProgress,
  exportPerson: exportProgress,
};
