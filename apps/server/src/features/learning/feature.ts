import type { Feature } from '../feature';

export const learningFeature: Feature = { routes: [] };
