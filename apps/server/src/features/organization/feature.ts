import type { Feature } from '../feature';

export const organizationFeature: Feature = { routes: [] };
