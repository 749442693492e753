import type { Endpoints } from '../api/endpoint';

export const safeguardingContract = {} as const satisfies Endpoints;
