import type { Feature } from '../feature';

export const certificatesFeature: Feature = { routes: [] };
