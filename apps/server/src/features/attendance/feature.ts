import type { Feature } from '../feature';

export const attendanceFeature: Feature = { routes: [] };
