import type { Feature } from '../feature';

export const programsFeature: Feature = { routes: [] };
