import type { Feature } from '../features/feature';

export const programsFlows: Feature = { routes: [] };
