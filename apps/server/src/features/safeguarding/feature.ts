import type { Feature } from '../feature';

export const safeguardingFeature: Feature = { routes: [] };
