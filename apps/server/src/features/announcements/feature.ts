import type { Feature } from '../feature';

export const announcementsFeature: Feature = { routes: [] };
