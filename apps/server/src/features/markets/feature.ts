import type { Feature } from '../feature';

export const marketsFeature: Feature = { routes: [] };
