import type { Endpoints } from '../api/endpoint';

export const impactContract = {} as const satisfies Endpoints;
