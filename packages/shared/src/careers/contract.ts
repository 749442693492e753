import type { Endpoints } from '../api/endpoint';

export const careersContract = {} as const satisfies Endpoints;
