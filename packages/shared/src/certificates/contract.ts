import type { Endpoints } from '../api/endpoint';

export const certificatesContract = {} as const satisfies Endpoints;
