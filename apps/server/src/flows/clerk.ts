import type { Feature } from '../features/feature';

export const clerkFlows: Feature = { routes: [] };
