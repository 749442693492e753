import type { Endpoints } from '../api/endpoint';

export const enrollmentContract = {} as const satisfies Endpoints;
