import type { Endpoints } from '../api/endpoint';

export const resourcesContract = {} as const satisfies Endpoints;
