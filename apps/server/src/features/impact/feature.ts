import type { Feature } from '../feature';

export const impactFeature: Feature = { routes: [] };
