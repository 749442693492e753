import type { Feature } from '../features/feature';

export const peopleFlows: Feature = { routes: [] };
