import type { Feature } from '../feature';

export const enrollmentFeature: Feature = { routes: [] };
