import type { Feature } from '../feature';

export const cohortFeature: Feature = { routes: [] };
