import type { Feature } from '../feature';
import { deliveryRoutes } from './routes';

export const deliveryFeature: Feature = { routes: deliveryRoutes };
