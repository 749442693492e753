import type { Feature } from '../feature';

export const deliveryFeature: Feature = { routes: [] };
