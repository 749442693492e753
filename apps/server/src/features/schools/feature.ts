import type { Feature } from '../feature';
import { schoolRoutes } from './routes';

export const schoolsFeature: Feature = { routes: schoolRoutes };
