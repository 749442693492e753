import type { Endpoints } from '../api/endpoint';

export const cohortContract = {} as const satisfies Endpoints;
