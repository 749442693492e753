import type { Feature } from '../feature';

export const surveysFeature: Feature = { routes: [] };
