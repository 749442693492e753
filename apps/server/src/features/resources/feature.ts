import type { Feature } from '../feature';

export const resourcesFeature: Feature = { routes: [] };
