import type { Endpoints } from '../api/endpoint';

export const marketsContract = {} as const satisfies Endpoints;
