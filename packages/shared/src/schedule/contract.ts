import type { Endpoints } from '../api/endpoint';

export const scheduleContract = {} as const satisfies Endpoints;
