import type { Feature } from '../feature';

export const careersFeature: Feature = { routes: [] };
