import type { Feature } from '../feature';

export const consentFeature: Feature = { routes: [] };
